import { Row, StatusChip } from '../../components';
import { listCustodyLabels } from '../../domain/custody';

// The chips that stand beside a shipment's status.
const CustodyLabels = ({ shipment }) => {
  const labels = listCustodyLabels(shipment);
  return (
    labels.length > 0 && (
      <Row wrap gap={6}>
        {labels.map(({ code, label, tone }) => (
          <StatusChip key={code} label={label} tone={tone} />
        ))}
      </Row>
    )
  );
};

export default CustodyLabels;
