import { memo, useEffect, useRef } from 'react';
import { List } from '../../components';
import { useUnsentWork } from '../../store/syncStatus';
import { useRevision, useWorkspace } from '../../store/workspace';
import ShipmentCard from './ShipmentCard';

// The list is drawn again after any change to any shipment.
const StillCard = memo(ShipmentCard);

// Rows are shipments or search results. A new `view` starts at the top.
const ShipmentList = ({ rows, view, query, onOpen, ...list }) => {
  const { holdings } = useWorkspace().replica;
  const { isUnsent } = useUnsentWork();
  useRevision('holdings');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  return (
    <List
      ref={listRef}
      spaced
      data={rows}
      keyExtractor={row => (row.shipment ?? row).id}
      renderItem={({ item: row }) => {
        const shipment = row.shipment ?? row;
        return (
          <StillCard
            shipment={shipment}
            query={query}
            field={row.field}
            near={row.near}
            unsent={isUnsent(shipment.id)}
            onPhone={holdings.isDownloaded(shipment.id) || !shipment.contentsAt}
            onOpen={onOpen}
          />
        );
      }}
      {...list}
    />
  );
};

export default ShipmentList;
