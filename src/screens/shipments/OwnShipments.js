import { useNavigation } from '@react-navigation/native';
import { EmptyState, LinkButton, Loading } from '../../components';
import { t } from '../../domain/language';
import { createPracticeOrder } from '../../store/actions/orders';
import { selectDirectory, selectSyncStatus } from '../../store/selectors';
import { useSelected, useWorkspace } from '../../store/workspace';
import { todayIso } from '../../utils/dates';
import ShipmentList from './ShipmentList';

const selectIsFetching = workspace => {
  const { running, error, lastSyncedAt } = selectSyncStatus(workspace);
  return (
    !lastSyncedAt &&
    !error &&
    (running || !selectDirectory(workspace).hasAny('crew'))
  );
};

const OwnShipments = ({
  shipments,
  onClearFilters,
  onShowEveryone,
  ...list
}) => {
  const isFetching = useSelected(selectIsFetching);
  const workspace = useWorkspace();
  const navigation = useNavigation();

  const practice = async () => {
    const shipmentId = await createPracticeOrder(workspace, todayIso());
    navigation.navigate('Shipment', { shipmentId });
  };

  if (shipments.length > 0) {
    return <ShipmentList rows={shipments} {...list} />;
  }
  if (onClearFilters) {
    return (
      <EmptyState
        scroll
        icon="filter-variant"
        title={t('No shipment fits these filters')}
        action={{ label: t('Clear filters'), onPress: onClearFilters }}
      />
    );
  }
  if (isFetching) {
    return <Loading label={t('Fetching your carrier’s shipments…')} />;
  }
  return (
    <EmptyState
      scroll
      icon="truck-outline"
      message={t('No shipments yet. Search or create an order.')}
      action={
        onShowEveryone && {
          label: t('Show everyone’s'),
          variant: 'outline',
          onPress: onShowEveryone,
        }
      }
    >
      <LinkButton
        icon="school-outline"
        label={t('Try a practice order')}
        onPress={practice}
      />
    </EmptyState>
  );
};

export default OwnShipments;
