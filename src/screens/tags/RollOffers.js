import { useState } from 'react';
import { View } from 'react-native';
import {
  LinkButton,
  ListRow,
  SectionHeading,
  TagSticker,
} from '../../components';
import { t } from '../../domain/language';
import { formatTag } from '../../domain/tags/labels';
import { mayHoldTag, rollsToTake } from '../../domain/tags/picker';
import { rollName, findNextOnAnotherJob } from '../../domain/tags/rolls';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 20;

const whereabouts = ({ directory, shipment }, user, roll) => {
  const holder = directory.get('crew', roll.holderUserId);
  const other =
    roll.shipmentId !== shipment.id &&
    directory.get('shipments', roll.shipmentId);
  return [
    t('{count} left', { count: roll.endNo - findNextOnAnotherJob(roll) + 1 }),
    holder &&
      (holder.id === user.id
        ? t('yours')
        : t('{name} has it', { name: holder.name })),
    other && t('last on {number}', { number: other.number }),
  ]
    .filter(Boolean)
    .join(' · ');
};

const RollOffers = ({ job, user, forTag, onTake }) => {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const rolls = rollsToTake(job, user).filter(
    roll => !forTag || mayHoldTag(roll, forTag),
  );
  if (rolls.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={t('Take a roll')} />
      {rolls.slice(0, shown).map(roll => (
        <ListRow
          key={roll.id}
          plain
          chevron
          title={rollName(roll)}
          subtitle={whereabouts(job, user, roll)}
          left={
            <TagSticker
              label={formatTag(roll, findNextOnAnotherJob(roll))}
              colour={roll.colour}
            />
          }
          onPress={() => onTake(roll)}
        />
      ))}
      {rolls.length > shown && (
        <LinkButton
          label={t('More rolls ({count})', { count: rolls.length - shown })}
          icon="chevron-down"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
};

export default RollOffers;
