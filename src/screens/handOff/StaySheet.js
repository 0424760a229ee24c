import { useState } from 'react';
import { AppText, PillFooter, Row, Sheet, Stepper } from '../../components';
import { pieceName } from '../../domain/custody/checkOff/wording';
import { listMarkIds } from '../../domain/custody/line';
import { counted } from '../../domain/plural';
import { checkItem, leaveTheRest } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';
import StayReasons from './StayReasons';

// Says why an item, or some of its units, stays. With no `itemId`, it is every
// item that is not checked.
const StaySheet = ({ itemId, onClose }) => {
  const { workspace, handOff, line, place } = useCheckOff();
  const unchecked = useChecked(({ summary }) => summary().counts.unchecked);
  const [entry] = useState(() => line(itemId));
  const most = entry && (entry.due - entry.lost || entry.due);
  const [staying, setStaying] = useState(entry?.staying || most);
  const [stayReason, setStayReason] = useState(entry?.stayReason ?? null);

  const mark = fields =>
    checkItem(workspace, handOff, {
      itemId,
      seenIds: listMarkIds(entry),
      place: place(),
      ...fields,
    }).then(onClose);
  const save = () =>
    entry
      ? mark({ staying, stayReason })
      : leaveTheRest(workspace, handOff, { stayReason }).then(onClose);

  return (
    <Sheet
      visible
      title={
        entry
          ? `${entry.item.tagLabel} ${pieceName(entry.item)}`
          : `${counted(unchecked, 'item')} not checked`
      }
      onClose={onClose}
      footer={
        <PillFooter
          secondary={
            entry?.staying > 0 && {
              label: 'It all goes',
              onPress: () => mark({ staying: 0 }),
            }
          }
          primary={{ label: 'Save', disabled: !stayReason, onPress: save }}
        />
      }
    >
      <StayReasons
        event={handOff.event}
        label={entry ? 'Why does it stay?' : 'Why does the rest stay?'}
        value={stayReason}
        onChange={setStayReason}
      />
      {most > 1 && (
        <Row spread>
          <AppText>{`How many of the ${entry.due} stay?`}</AppText>
          <Stepper
            label="Pieces that stay"
            value={staying}
            max={most}
            onChange={setStaying}
          />
        </Row>
      )}
      <AppText variant="label">
        What stays is listed on the receipt with this reason, and is not counted
        as missing.
      </AppText>
    </Sheet>
  );
};

export default StaySheet;
