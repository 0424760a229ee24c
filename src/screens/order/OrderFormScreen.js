import { Screen } from '../../components';
import { t } from '../../domain/language';
import { readOrderDraft } from '../../store/actions/orderDrafts';
import { useAsync } from '../../store/useAsync';
import { useDirectory } from '../../store/workspace';
import OrderForm from './OrderForm';

const OrderFormScreen = ({ navigation, route }) => {
  const shipmentId = route.params?.shipmentId;
  const directory = useDirectory();
  const { data: draft, error } = useAsync(readOrderDraft, [shipmentId]);

  return draft === undefined && !error ? (
    <Screen
      title={shipmentId ? t('Edit order') : t('New order')}
      onBack={navigation.goBack}
    />
  ) : (
    <OrderForm
      navigation={navigation}
      shipment={shipmentId ? directory.get('shipments', shipmentId) : undefined}
      draft={draft}
    />
  );
};

export default OrderFormScreen;
