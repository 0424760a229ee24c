import { useState } from 'react';
import { AppText, PillFooter, Row, Sheet, Stepper } from '../../components';
import { nameWithTag } from '../../domain/custody/checkOff/wording';
import { listMarkIds } from '../../domain/custody/line';
import { plural, t } from '../../domain/language';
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
      title={nameWithTag(item)}
      onClose={onClose}
      footer={
        <PillFooter
          primary={{
            label:
              shortBy > 0
                ? plural(shortBy, 'Save 1 short', 'Save {count} short')
                : t('All are here'),
            onPress: save,
          }}
        />
      }
    >
      <Row spread>
        <AppText>
          {t('How many of the {count} are here?', { count: most })}
        </AppText>
        <Stepper
          label={t('Pieces here')}
          value={here}
          max={most}
          onChange={setHere}
        />
      </Row>
    </Sheet>
  );
};

export default ShortSheet;
