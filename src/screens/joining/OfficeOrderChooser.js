import { useState } from 'react';
import { AppText, Card, ListRow, SearchField } from '../../components';
import { t } from '../../domain/language';
import { isJoinableOfficeOrder } from '../../domain/orders/likelyPairs';
import { useSelected } from '../../store/workspace';
import { formatDate } from '../../utils/dates';
import { shipmentTitle } from '../shipment/shipmentTitle';

const SHOWN = 8;

const OfficeOrderChooser = ({ local, onChoose }) => {
  const [query, setQuery] = useState(local.customerName);
  const search = useSelected(workspace => workspace.shipmentSearch);
  const orders = (search?.index.search(query) ?? [])
    .map(({ shipment }) => shipment)
    .filter(isJoinableOfficeOrder)
    .slice(0, SHOWN);

  return (
    <>
      <SearchField
        label={t('The office’s number or customer')}
        value={query}
        onChange={setQuery}
      />
      {orders.length === 0 ? (
        <AppText>
          {t(
            'None of the office’s orders matches. Try its number, or import it first.',
          )}
        </AppText>
      ) : (
        <Card flush>
          {orders.map(order => (
            <ListRow
              chevron
              key={order.id}
              title={shipmentTitle(order)}
              subtitle={`${formatDate(order.moveDate)} · ${order.originAddress}`}
              onPress={() => onChoose(order.id)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

export default OfficeOrderChooser;
