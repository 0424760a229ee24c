import { showError } from '../../components';
import { checkPiece } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';

// One piece in a list. A tap checks it, or only brings it to the card if it has
// a mark already, so a double tap undoes nothing.
const usePiece = itemId => {
  const { workspace, handOff, touch } = useCheckOff();
  const line = useChecked(checkOff => checkOff.line(itemId));
  const isTouched = useChecked(checkOff => checkOff.touchedId() === itemId);
  return {
    line,
    isTouched,
    onLongPress: () => touch(itemId),
    // It gives no promise: a recycled cell must not stay busy for another piece.
    onPress: () => {
      touch(itemId);
      if (line.result === null) {
        checkPiece(workspace, handOff, { itemId }).catch(showError);
      }
    },
  };
};

export default usePiece;
