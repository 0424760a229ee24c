import { ListRow } from '../../components';
import { cityOf } from '../../domain/orders/addresses';
import { formatShortDate } from '../../utils/dates';

const LoadRow = ({ load, driverName, ...press }) => {
  const route = [load.origin, load.destination]
    .filter(Boolean)
    .map(address => cityOf(address) || address)
    .join(' to ');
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
