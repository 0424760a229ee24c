import { useState } from 'react';
import { AppText, PillFooter, Row, Sheet, Stepper } from '../../components';
import { pieceName } from '../../domain/custody/checkOff/wording';
import { checkPiece } from '../../store/actions/handOffs';
import { useCheckOff } from '../../store/handOffs';

const ShortSheet = ({ itemId, onClose }) => {
  const { workspace, handOff, line } = useCheckOff();
  const [{ item, shortBy: shortAtFirst }] = useState(() => line(itemId));
  const [here, setHere] = useState(item.quantity - (shortAtFirst || 1));
  const shortBy = item.quantity - here;
  const save = () =>
    checkPiece(workspace, handOff, { itemId, shortBy }).then(onClose);

  return (
    <Sheet
      visible
      title={`${item.tagLabel} ${pieceName(item)}`}
      onClose={onClose}
      footer={
        <PillFooter
          primary={{
            label: shortBy > 0 ? `Save ${shortBy} short` : 'All are here',
            onPress: save,
          }}
        />
      }
    >
      <Row spread>
        <AppText>{`How many of the ${item.quantity} are here?`}</AppText>
        <Stepper
          label="Pieces here"
          value={here}
          max={item.quantity}
          onChange={setHere}
        />
      </Row>
    </Sheet>
  );
};

export default ShortSheet;
