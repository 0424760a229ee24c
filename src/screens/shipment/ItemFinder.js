import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScannerModal, SearchField, TabStrip } from '../../components';
import { itemFilters } from '../../domain/rooms/listing';
import { findByCode } from '../../domain/tags/lookup';
import { colors, space } from '../../theme';

const FILTER_NAMES = {
  all: 'All',
  damaged: 'Damaged',
  highValue: 'High value',
  missing: 'Missing',
};

const optionsOf = job => {
  const items = job.contents.all('items');
  return Object.entries(itemFilters)
    .map(([value, keeps]) => ({
      value,
      label: FILTER_NAMES[value],
      count: items.filter(item => keeps(job, item)).length,
    }))
    .filter(({ value, count }) => value !== 'missing' || count > 0);
};

const ItemFinder = ({ job, value, onChange }) => {
  const [scanning, setScanning] = useState(false);
  const options = useMemo(() => optionsOf(job), [job]);
  const findScanned = code =>
    onChange({
      filter: 'all',
      query: findByCode(job, code).item?.tagLabel ?? code,
    });

  return (
    <View style={styles.finder}>
      <SearchField
        autoFocus
        label="Tag, name or serial"
        value={value.query}
        onChange={query => onChange({ ...value, query })}
        onScan={() => setScanning(true)}
        style={styles.field}
      />
      <TabStrip
        label="Show"
        options={options}
        value={value.filter}
        onChange={filter => onChange({ ...value, filter })}
      />
      <ScannerModal
        visible={scanning}
        caption="Point at a tag or serial"
        onCode={findScanned}
        onClose={() => setScanning(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  finder: { backgroundColor: colors.card },
  field: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});

export default ItemFinder;
