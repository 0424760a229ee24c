import { AppText, Card } from '../../components';
import { t } from '../../domain/language';
import { listOtherItemNotes } from '../../domain/notices/otherNotes';
import OtherNote from './OtherNote';

// An item's notes, for a page that does not edit it.
const ItemNotes = ({ job, item }) => {
  const others = listOtherItemNotes(job, item);
  return (
    (item.notes !== '' || others.length > 0) && (
      <Card title={t('Notes')}>
        {item.notes ? <AppText>{item.notes}</AppText> : null}
        {others.map(other => (
          <OtherNote
            key={other.key}
            shipmentId={item.shipmentId}
            note={item.notes}
            other={other}
          />
        ))}
      </Card>
    )
  );
};

export default ItemNotes;
