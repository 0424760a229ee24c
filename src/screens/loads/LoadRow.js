import { ListRow } from '../../components';
import { t } from '../../domain/language';
import { cityOf } from '../../domain/orders/addresses';
import { formatShortDate } from '../../utils/dates';

const LoadRow = ({ load, driverName, ...press }) => {
  const [from, to] = [load.origin, load.destination].map(
    address => address && (cityOf(address) || address),
  );
  const route = from && to ? t('{from} to {to}', { from, to }) : from || to;
  const pickup = load.pickupDate && formatShortDate(load.pickupDate);
  return (
    <ListRow
      icon="truck-outline"
      title={load.loadNumber}
      subtitle={[route, pickup, driverName].filter(Boolean).join(' · ')}
      {...press}
    />
  );
};

export default LoadRow;
