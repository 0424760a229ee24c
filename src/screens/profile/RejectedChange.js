import { AppText, Card, Notice } from '../../components';
import { describeServerError } from '../../domain/errors';
import { describeChange } from '../../domain/merge/describeChange';
import { useJob } from '../../store/job';
import { useDirectory } from '../../store/workspace';
import { formatDateTime } from '../../utils/dates';

const RejectedChange = ({ change, shipmentId, rejection }) => {
  const directory = useDirectory();
  const job = useJob(shipmentId);
  const { title, details } = describeChange(job ?? { directory }, change);
  const shipment = directory.get('shipments', shipmentId);

  return (
    <Card training={shipment?.source === 'training'}>
      <AppText variant="title">{title}</AppText>
      <AppText variant="label">
        {[
          change.type !== 'shipments' && shipment?.number,
          formatDateTime(change.updatedAt),
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <Notice tone="warning" message={describeServerError(rejection)} />
      {details.length > 0 && <AppText selectable>{details.join('\n')}</AppText>}
    </Card>
  );
};

export default RejectedChange;
