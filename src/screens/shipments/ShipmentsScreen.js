import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Row,
  ScannerModal,
  Screen,
  SearchField,
  TabStrip,
} from '../../components';
import { statuses } from '../../domain/custody/summary';
import { limits } from '../../domain/limits';
import { shipmentOfCode } from '../../domain/orders/barcode';
import { noFilters } from '../../domain/orders/listing';
import {
  useRecentSearches,
  useShipmentList,
  useShipmentSearch,
} from '../../store/shipmentSearch';
import { useUser, useWorkspace } from '../../store/workspace';
import { space, statusLooks } from '../../theme';
import ActiveFilters from './ActiveFilters';
import FilterSheet from './FilterSheet';
import OwnShipments from './OwnShipments';
import RecentSearches from './RecentSearches';
import SearchResults from './SearchResults';

const statusTabs = counts =>
  ['all', ...statuses].map(value => ({
    value,
    label: statusLooks[value]?.label ?? 'All',
    count: counts[value],
  }));

const ShipmentsScreen = ({ navigation }) => {
  const { directory } = useWorkspace();
  const user = useUser();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [filters, setFilters] = useState(noFilters);
  const [panel, setPanel] = useState(null);
  const [recent, remember] = useRecentSearches();
  const list = useShipmentList(status, filters);
  const search = useShipmentSearch(query, status, filters);

  const closePanel = () => setPanel(null);
  const isFiltered =
    status !== 'all' || filters.source !== 'any' || filters.when !== 'any';
  const clearFilters = () => {
    setStatus('all');
    setFilters({ ...noFilters, everyone: filters.everyone });
  };

  const open = shipment => {
    if (search && query.length <= limits.code) {
      remember(query.trim());
    }
    closePanel();
    navigation.navigate('Shipment', { shipmentId: shipment.id });
  };

  // A code that names no shipment exactly may still be part of a number.
  const openScanned = code => {
    const shipment = shipmentOfCode(directory, code);
    return shipment ? open(shipment) : setQuery(code);
  };

  return (
    <Screen
      brand
      userName={user.name}
      title="Shipments"
      scroll={false}
      actions={[
        {
          icon: 'plus',
          label: 'New order',
          showLabel: true,
          onPress: () => navigation.navigate('OrderForm'),
        },
      ]}
    >
      <View style={styles.search}>
        <Row gap={space.xs}>
          <SearchField
            label="Number, customer or city"
            value={query}
            onChange={setQuery}
            onFocus={() => setPanel('recent')}
            onScan={() => setPanel('scanner')}
            style={styles.field}
          />
          <IconButton
            icon="filter-variant"
            label="Filters"
            onPress={() => setPanel('filters')}
          />
        </Row>
        {panel === 'recent' && !search && (
          <RecentSearches queries={recent} onPick={setQuery} />
        )}
        <ActiveFilters filters={filters} onChange={setFilters} />
      </View>
      <TabStrip
        label="Status"
        options={statusTabs((search ?? list).counts)}
        value={status}
        onChange={setStatus}
      />
      {search ? (
        <SearchResults
          query={query}
          search={search}
          onOpen={open}
          onClearFilters={isFiltered ? clearFilters : undefined}
        />
      ) : (
        <OwnShipments
          shipments={list.shipments}
          view={`${status} ${JSON.stringify(filters)}`}
          onOpen={open}
          onClearFilters={isFiltered ? clearFilters : undefined}
          onShowEveryone={
            !filters.everyone && directory.count('shipments') > 0
              ? () => setFilters({ ...filters, everyone: true })
              : undefined
          }
        />
      )}
      <FilterSheet
        visible={panel === 'filters'}
        filters={filters}
        onChange={setFilters}
        onClose={closePanel}
      />
      <ScannerModal
        visible={panel === 'scanner'}
        title="Find a shipment"
        caption="Point at the barcode on the paperwork"
        manualLabel="Shipment number"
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
});

export default ShipmentsScreen;
