import { EmptyState, Loading } from '../../components';
import { useSyncStatus } from '../../store/syncStatus';
import { useWorkspace } from '../../store/workspace';
import ShipmentList from './ShipmentList';

const OwnShipments = ({
  shipments,
  onClearFilters,
  onShowEveryone,
  ...list
}) => {
  const { directory } = useWorkspace();
  const { running, error, lastSyncedAt } = useSyncStatus();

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
  // A large carrier's first sync has many pages, and the user's jobs may come last.
  if (!lastSyncedAt && !error && (running || !directory.hasAny('crew'))) {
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
