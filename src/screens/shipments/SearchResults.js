import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, EmptyState, Loading } from '../../components';
import { plural, t } from '../../domain/language';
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
              {t('These are the best {count}. Add a word to narrow them.', {
                count: results.length,
              })}
            </AppText>
          ) : null
        }
      />
    );
  }
  if (!isComplete) {
    return <Loading label={t('Searching…')} />;
  }

  const showNear = nearNumbers.length > 0 && {
    label: plural(
      nearNumbers.length,
      'Show {count} similar number',
      'Show {count} similar numbers',
    ),
    onPress: () => setNearQuery(query),
  };
  const clear = onClearFilters && {
    label: t('Clear filters'),
    onPress: onClearFilters,
  };
  return (
    <EmptyState
      scroll
      icon="magnify"
      title={t('No shipment matches')}
      message={
        lacksSignal
          ? t(
              'Try the last name, the city or any four digits of the number. Finding a piece in a shipment that is not on this phone needs a signal.',
            )
          : t(
              'Try the last name, the city or any four digits of the number. A sticker’s lot and number find its piece.',
            )
      }
      action={showNear || clear || undefined}
    />
  );
};

const styles = StyleSheet.create({
  cut: { paddingTop: space.md },
});

export default SearchResults;
