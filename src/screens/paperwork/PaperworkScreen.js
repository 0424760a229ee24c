import { EmptyState, List, Screen } from '../../components';
import { t } from '../../domain/language';
import { useRememberedShipmentId } from '../../store/currentShipment';
import { usePaperworkShipments } from '../../store/paperwork';
import { useUser } from '../../store/workspace';
import ShipmentPaperworkCard from './ShipmentPaperworkCard';

const renderCard = ({ item }) => <ShipmentPaperworkCard shipment={item} />;

const PaperworkScreen = ({ navigation }) => {
  const user = useUser();
  const [currentId] = useRememberedShipmentId();
  const shipments = usePaperworkShipments(currentId);

  return (
    <Screen brand userName={user.name} title={t('Paperwork')} scroll={false}>
      <List
        spaced
        data={shipments}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon="file-sign"
            title={t('No paperwork yet')}
            message={t(
              'Open a shipment and add its items. Its inventory, receipts and reports appear here.',
            )}
            action={{
              label: t('Find a shipment'),
              onPress: () => navigation.navigate('Shipments'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default PaperworkScreen;
