import { EmptyState, Loading } from '../../components';
import { selectDirectory, selectSyncStatus } from '../../store/selectors';
import { useSelected } from '../../store/workspace';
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

  if (shipments.length > 0) {
    return <ShipmentList rows={shipments} {...list} />;
  }
  if (onClearFilters) {
    return (
      <EmptyState
        scroll
        icon="filter-variant"
        title="No shipment fits these filters"
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (isFetching) {
    return <Loading label="Fetching your carrier’s shipments…" />;
  }
  return (
    <EmptyState
      scroll
      icon="truck-outline"
      message="No shipments yet. Search or create an order."
      action={
        onShowEveryone && {
          label: 'Show everyone’s',
          variant: 'outline',
          onPress: onShowEveryone,
        }
      }
    />
  );
};

export default OwnShipments;
