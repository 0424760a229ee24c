import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components';
import { t } from '../../domain/language';
import { useJob } from '../../store/job';
import { usePaperwork, useServerDocuments } from '../../store/paperwork';
import { colors, statusLooks } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { shipmentTitle } from '../shipment/shipmentTitle';
import DocumentRows from './DocumentRows';

const ShipmentPaperworkCard = ({ shipment }) => {
  const navigation = useNavigation();
  const job = useJob(shipment.id);
  const onPhone = usePaperwork(job);
  const documents = useServerDocuments(job);
  const paperwork = documents ? { documents, drafts: [] } : onPhone;
  const title = shipmentTitle(shipment);
  const facts = [
    t(statusLooks[shipment.status].label),
    formatShortDate(shipment.moveDate),
    job?.downloaded === false && !documents && t('Not downloaded yet'),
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
