import { showError } from '../../components';
import { isOpenToTap } from '../../domain/custody/line';
import { checkItem } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';

// One item in a list. A tap checks it, or only brings it to the card if it has
// a mark already, so a double tap undoes nothing.
const useShownItem = (itemId, onOpen) => {
  const { workspace, handOff, touch, place } = useCheckOff();
  const line = useChecked(checkOff => checkOff.line(itemId));
  const isTouched = useChecked(checkOff => checkOff.touchedId() === itemId);
  return {
    line,
    isTouched,
    onLongPress: () => touch(itemId),
    // It gives no promise: a recycled cell must not stay busy for another item.
    onPress: () => {
      touch(itemId);
      if (line.isDisputed) {
        onOpen({ name: 'settle', itemId });
      } else if (isOpenToTap(line)) {
        checkItem(workspace, handOff, { itemId, place: place() }).catch(
          showError,
        );
      }
    },
  };
};

export default useShownItem;
