import { memo, useEffect, useRef } from 'react';
import { List } from '../../components';
import { selectHasUnsentChanges, selectIsOnPhone } from '../../store/selectors';
import { useUnsentFiles } from '../../store/syncStatus';
import { useSelected } from '../../store/workspace';
import ShipmentCard from './ShipmentCard';

const ShipmentRow = ({ hasUnsentFiles, ...card }) => {
  const { shipment } = card;
  const sync = useSelected(workspace => ({
    unsent: hasUnsentFiles || selectHasUnsentChanges(workspace, shipment.id),
    onPhone: selectIsOnPhone(workspace, shipment),
  }));
  return <ShipmentCard {...card} {...sync} />;
};

// The list is drawn again after any change to any shipment.
const StillRow = memo(ShipmentRow);

// Rows are shipments or search results. A new `view` starts at the top.
const ShipmentList = ({ rows, view, query, onOpen, ...list }) => {
  const files = useUnsentFiles();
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
          <StillRow
            shipment={shipment}
            query={query}
            field={row.field}
            near={row.near}
            hasUnsentFiles={files.some(file => file.shipmentId === shipment.id)}
            onOpen={onOpen}
          />
        );
      }}
      {...list}
    />
  );
};

export default ShipmentList;
