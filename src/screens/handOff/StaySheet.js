import { useState } from 'react';
import { AppText, PillFooter, Row, Sheet, Stepper } from '../../components';
import { nameWithTag } from '../../domain/custody/checkOff/wording';
import { listMarkIds } from '../../domain/custody/line';
import { plural, t } from '../../domain/language';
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
          ? nameWithTag(entry.item)
          : plural(
              unchecked,
              '{count} item not checked',
              '{count} items not checked',
            )
      }
      onClose={onClose}
      footer={
        <PillFooter
          secondary={
            entry?.staying > 0 && {
              label: t('It all goes'),
              onPress: () => mark({ staying: 0 }),
            }
          }
          primary={{ label: t('Save'), disabled: !stayReason, onPress: save }}
        />
      }
    >
      <StayReasons
        event={handOff.event}
        label={entry ? t('Why does it stay?') : t('Why does the rest stay?')}
        value={stayReason}
        onChange={setStayReason}
      />
      {most > 1 && (
        <Row spread>
          <AppText>
            {t('How many of the {count} stay?', { count: entry.due })}
          </AppText>
          <Stepper
            label={t('Pieces that stay')}
            value={staying}
            max={most}
            onChange={setStaying}
          />
        </Row>
      )}
      <AppText variant="label">
        {t(
          'What stays is listed on the receipt with this reason, and is not counted as missing.',
        )}
      </AppText>
    </Sheet>
  );
};

export default StaySheet;
