import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, EmptyState, Loading } from '../../components';
import { counted } from '../../domain/plural';
import { useItemSearch } from '../../store/itemSearch';
import { space } from '../../theme';
import FoundItems from './FoundItems';
import ShipmentList from './ShipmentList';

const SearchResults = ({ query, search, onOpen, onClearFilters }) => {
  const { results, nearNumbers, isCut, isComplete } = search;
  const [nearQuery, setNearQuery] = useState(null);
  const { items, lacksSignal } = useItemSearch(query);
  const rows =
    results.length === 0 && nearQuery === query ? nearNumbers : results;

  if (rows.length > 0 || items.length > 0) {
    return (
      <ShipmentList
        rows={rows}
        view={query}
        query={query}
        onOpen={onOpen}
        header={items.length > 0 ? <FoundItems items={items} /> : null}
        footer={
          isCut ? (
            <AppText variant="label" center style={styles.cut}>
              These are the best {results.length}. Add a word to narrow them.
            </AppText>
          ) : null
        }
      />
    );
  }
  if (!isComplete) {
    return <Loading label="Searching…" />;
  }

  const showNear = nearNumbers.length > 0 && {
    label: `Show ${counted(nearNumbers.length, 'similar number')}`,
    onPress: () => setNearQuery(query),
  };
  const clear = onClearFilters && {
    label: 'Clear filters',
    onPress: onClearFilters,
  };
  return (
    <EmptyState
      scroll
      icon="magnify"
      title="No shipment matches"
      message={
        lacksSignal
          ? 'Try the last name, the city or any four digits of the number. Finding a piece in a shipment that is not on this phone needs a signal.'
          : 'Try the last name, the city or any four digits of the number. A sticker’s lot and number find its piece.'
      }
      action={showNear || clear || undefined}
    />
  );
};

const styles = StyleSheet.create({
  cut: { paddingTop: space.md },
});

export default SearchResults;
