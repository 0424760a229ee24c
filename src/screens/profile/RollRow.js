import { ListRow, TagSticker } from '../../components';
import { t } from '../../domain/language';
import { formatTag } from '../../domain/tags/labels';
import { stickersLeft } from '../../domain/tags/manage';
import { rollName, rollRange, storedNextNo } from '../../domain/tags/rolls';

const RollRow = ({ roll, directory, user, ...rest }) => {
  const left = stickersLeft(roll);
  const holder = directory.get('crew', roll.holderUserId);
  const shipment = directory.get('shipments', roll.shipmentId);
  const stock = `${rollRange(roll)} · ${left > 0 ? t('{count} left', { count: left }) : t('used up')}`;
  const whereabouts = [
    holder && holder.id !== user.id && holder.name,
    shipment &&
      !shipment.deleted &&
      t('on {number}', { number: shipment.number }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={rollName(roll)}
      subtitle={whereabouts ? `${stock}\n${whereabouts}` : stock}
      left={
        <TagSticker
          label={formatTag(roll, Math.min(storedNextNo(roll), roll.endNo))}
          colour={roll.colour}
          voided={left === 0}
        />
      }
      chevron={Boolean(rest.onPress)}
      {...rest}
    />
  );
};

export default RollRow;
