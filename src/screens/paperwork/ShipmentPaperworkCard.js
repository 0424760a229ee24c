import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components';
import { useJob } from '../../store/job';
import { usePaperwork } from '../../store/paperwork';
import { colors, statusLooks } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { shipmentTitle } from '../shipment/shipmentTitle';
import DocumentRows from './DocumentRows';

const ShipmentPaperworkCard = ({ shipment }) => {
  const navigation = useNavigation();
  const job = useJob(shipment.id);
  const paperwork = usePaperwork(job);
  const title = shipmentTitle(shipment);
  const facts = [
    statusLooks[shipment.status].label,
    formatShortDate(shipment.moveDate),
    job?.downloaded === false && 'Not downloaded yet',
    paperwork?.error?.message,
  ];

  return (
    <Card flush training={shipment.source === 'training'}>
      <ListRow
        chevron
        color={colors.navy}
        title={title}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() =>
          navigation.navigate('ShipmentPaperwork', { shipmentId: shipment.id })
        }
      />
      {paperwork?.documents && (
        <DocumentRows shipmentId={shipment.id} paperwork={paperwork} />
      )}
    </Card>
  );
};

export default ShipmentPaperworkCard;
