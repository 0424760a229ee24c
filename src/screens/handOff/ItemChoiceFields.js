import { useState } from 'react';
import {
  LabelValue,
  LinkButton,
  PillFooter,
  Row,
  Sheet,
} from '../../components';
import { describeChoice } from '../../domain/custody/checkOff/choosing';
import { t } from '../../domain/language';
import ItemChooser from './ItemChooser';
import StayReasons from './StayReasons';

// Which of the giver's items go, and why the rest stays.
const ItemChoiceFields = ({ job, giver, form, asksWhy }) => {
  const { event, itemIds } = form.values;
  const [draftIds, setDraftIds] = useState(null);
  const close = () => setDraftIds(null);
  const choose = ids => {
    const isAll = ids.length === giver.items.length;
    form.setValue('itemIds', isAll ? null : ids);
    close();
  };

  return (
    <>
      <Row spread>
        <LabelValue
          label={t('What goes?')}
          value={describeChoice(giver.items, itemIds)}
        />
        <LinkButton
          label={t('Choose items')}
          icon="format-list-checks"
          onPress={() => setDraftIds(itemIds ?? [])}
        />
      </Row>
      {itemIds && asksWhy && (
        <StayReasons
          event={event}
          label={t('Why does the rest stay?')}
          {...form.field('stayReason')}
        />
      )}
      {draftIds && (
        <Sheet
          visible
          title={t('What goes?')}
          unsaved={false}
          onClose={close}
          footer={
            <PillFooter
              secondary={{
                label: t('Everything'),
                onPress: () => choose(giver.items),
              }}
              primary={{
                label: t('Take {count}', { count: draftIds.length }),
                disabled: draftIds.length === 0,
                onPress: () => choose(draftIds),
              }}
            />
          }
        >
          <ItemChooser
            job={job}
            holder={giver}
            itemIds={draftIds}
            onChange={setDraftIds}
          />
        </Sheet>
      )}
    </>
  );
};

export default ItemChoiceFields;
