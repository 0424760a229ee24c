import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Row,
  ScannerModal,
  Screen,
  SearchField,
} from '../../components';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { shipmentOfCode } from '../../domain/orders/barcode';
import { selectDirectory } from '../../store/selectors';
import { useRecentSearches } from '../../store/shipmentSearch';
import { useUser, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import ActiveFilters from './ActiveFilters';
import FilterSheet from './FilterSheet';
import RecentSearches from './RecentSearches';
import StatusLists from './StatusLists';
import UpdateNotice from './UpdateNotice';
import useFilters from './useFilters';

const ShipmentsScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [query, setQuery] = useState('');
  const [panel, setPanel] = useState(null);
  const [recent, remember] = useRecentSearches();
  // A key shows at once, and its results follow.
  const asked = useDeferredValue(query);
  const filtering = useFilters(asked.trim() !== '');

  const closePanel = () => setPanel(null);

  const open = useCallback(
    shipment => {
      if (asked.trim() !== '' && asked.length <= limits.code) {
        remember(asked.trim());
      }
      setPanel(null);
      navigation.navigate('Shipment', { shipmentId: shipment.id });
    },
    [asked, remember, navigation],
  );

  // A code that names no shipment exactly may still be part of a number.
  const openScanned = code => {
    const shipment = shipmentOfCode(selectDirectory(workspace), code);
    return shipment ? open(shipment) : setQuery(code);
  };

  return (
    <Screen
      // Results need the room above the keyboard.
      brand={query === ''}
      userName={user.name}
      title={t('Shipments')}
      scroll={false}
      actions={[
        {
          icon: 'plus',
          label: t('New order'),
          showLabel: true,
          onPress: () => navigation.navigate('OrderForm'),
        },
      ]}
    >
      <View style={styles.search}>
        <Row gap={space.xs}>
          <SearchField
            label={t('Number, customer or city')}
            value={query}
            onChange={setQuery}
            onFocus={() => setPanel('recent')}
            onScan={() => setPanel('scanner')}
            style={styles.field}
          />
          <IconButton
            icon="filter-variant"
            label={t('Filters')}
            onPress={() => setPanel('filters')}
          />
        </Row>
        {panel === 'recent' && query.trim() === '' && (
          <RecentSearches queries={recent} onPick={setQuery} />
        )}
        <ActiveFilters {...filtering} />
        {query === '' && <UpdateNotice />}
      </View>
      <View aria-busy={asked !== query} style={styles.lists}>
        <StatusLists query={asked} filtering={filtering} onOpen={open} />
      </View>
      <FilterSheet
        visible={panel === 'filters'}
        {...filtering}
        onClose={closePanel}
      />
      <ScannerModal
        visible={panel === 'scanner'}
        title={t('Find a shipment')}
        caption={t('Point at the barcode on the paperwork')}
        manualLabel={t('Shipment number')}
        onCode={openScanned}
        onClose={closePanel}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  field: { flex: 1 },
  lists: { flex: 1 },
});

export default ShipmentsScreen;
