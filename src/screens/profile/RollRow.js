import { ListRow, TagSticker } from '../../components';
import { labelOf } from '../../domain/tags/labels';
import { stickersLeft } from '../../domain/tags/manage';
import { rollName, rollRange, storedNextNo } from '../../domain/tags/rolls';

const RollRow = ({ roll, directory, user, ...rest }) => {
  const left = stickersLeft(roll);
  const holder = directory.get('crew', roll.holderUserId);
  const shipment = directory.get('shipments', roll.shipmentId);
  const facts = [
    rollRange(roll),
    left > 0 ? `${left} left` : 'used up',
    holder && holder.id !== user.id && holder.name,
    shipment && !shipment.deleted && `on ${shipment.number}`,
  ];
  return (
    <ListRow
      title={rollName(roll)}
      subtitle={facts.filter(Boolean).join(' · ')}
      left={
        <TagSticker
          label={labelOf(roll, Math.min(storedNextNo(roll), roll.endNo))}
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
