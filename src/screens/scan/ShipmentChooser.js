import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ListRow,
  SearchField,
  Sheet,
  StatusChip,
  TrainingContext,
} from '../../components';
import { t } from '../../domain/language';
import { noFilters } from '../../domain/orders/listing';
import { useShipmentList, useShipmentSearch } from '../../store/shipmentSearch';
import { colors } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { shipmentTitle } from '../shipment/shipmentTitle';

const MOST_SHOWN = 8;
const EVERYONES = { ...noFilters, everyone: true };

const ShipmentChooser = ({ code, onChoose, onClose }) => {
  const [query, setQuery] = useState('');
  const own = useShipmentList('all', noFilters).shipments;
  const found = useShipmentSearch(query, 'all', EVERYONES);
  const shipments = found ? found.results.map(one => one.shipment) : own;

  return (
    // It lists every order, whichever the tab is on.
    <TrainingContext value={false}>
      <Sheet
        visible
        title={
          code
            ? t('Which shipment is {code} on?', { code })
            : t('Which shipment?')
        }
        onClose={onClose}
      >
        <SearchField
          label={t('Find a shipment')}
          value={query}
          onChange={setQuery}
        />
        <View>
          {shipments.slice(0, MOST_SHOWN).map(shipment => (
            <ListRow
              key={shipment.id}
              plain
              title={shipmentTitle(shipment)}
              subtitle={[
                shipment.source === 'training' && t('TRAINING'),
                formatShortDate(shipment.moveDate),
              ]
                .filter(Boolean)
                .join(' · ')}
              right={<StatusChip status={shipment.status} />}
              onPress={() => onChoose(shipment)}
            />
          ))}
        </View>
        {shipments.length === 0 && (
          <AppText color={colors.muted} center>
            {found
              ? t('No shipment matches.')
              : t(
                  'You have no shipments yet. Search for one by number or customer.',
                )}
          </AppText>
        )}
      </Sheet>
    </TrainingContext>
  );
};

export default ShipmentChooser;
