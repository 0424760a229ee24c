import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../domain/language';
import TableHeadings from './TableHeadings';
import TableRow from './TableRow';

const ROWS_PER_PAGE_KEY = 10;

const stepByKey = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: ROWS_PER_PAGE_KEY,
  PageUp: -ROWS_PER_PAGE_KEY,
  End: Infinity,
  Home: -Infinity,
};

// The rows are one stop for Tab, and these keys move within them.
const moveFocus = event => {
  const step = stepByKey[event.key];
  if (step) {
    event.preventDefault();
    const rows = Array.from(event.currentTarget.children);
    const to = rows.indexOf(event.target) + step;
    const row = rows[Math.max(0, Math.min(to, rows.length - 1))];
    row.focus({ preventScroll: true });
    row.scrollIntoView({ block: 'nearest' });
  }
};

// Drawn only in a browser.
const ShipmentTable = ({
  shipments,
  attentionByShipment,
  openId,
  sort,
  onSort,
  onOpen,
}) => {
  const [focusedId, setFocusedId] = useState(null);
  const tabStop =
    shipments.find(({ id }) => id === focusedId) ??
    shipments.find(({ id }) => id === openId) ??
    shipments[0];
  return (
    <View role="grid" aria-label={t('Shipments')}>
      <TableHeadings sort={sort} onSort={onSort} />
      <View role="rowgroup" onKeyDown={moveFocus}>
        {shipments.map(shipment => (
          <TableRow
            key={shipment.id}
            shipment={shipment}
            attention={attentionByShipment.get(shipment.id)}
            isOpen={shipment.id === openId}
            isTabStop={shipment === tabStop}
            onFocus={setFocusedId}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
};

export default ShipmentTable;
