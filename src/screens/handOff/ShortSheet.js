import { useState } from 'react';
import { AppText, PillFooter, Row, Sheet, Stepper } from '../../components';
import { pieceName } from '../../domain/custody/checkOff/wording';
import { listMarkIds } from '../../domain/custody/line';
import { checkItem } from '../../store/actions/handOffs';
import { useCheckOff } from '../../store/handOffs';

const ShortSheet = ({ itemId, onClose }) => {
  const { workspace, handOff, line, place } = useCheckOff();
  const [entry] = useState(() => line(itemId));
  const { item, due, shortBefore, handed } = entry;
  const staying = entry.result === 'staying' ? 0 : entry.staying;
  const most = due + shortBefore - staying;
  const [here, setHere] = useState(
    Math.max(handed > 0 && handed < most ? handed : most - 1, 1),
  );
  const shortBy = most - here;
  const save = () =>
    checkItem(workspace, handOff, {
      itemId,
      shortBy,
      seenIds: listMarkIds(entry),
      place: place(),
    }).then(onClose);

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
        <AppText>{`How many of the ${most} are here?`}</AppText>
        <Stepper
          label="Pieces here"
          value={here}
          max={most}
          onChange={setHere}
        />
      </Row>
    </Sheet>
  );
};

export default ShortSheet;
