import { useState, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScannerModal, SearchField, TabStrip } from '../../components';
import { english, t } from '../../domain/language';
import { itemFilters } from '../../domain/rooms/listing';
import { findByCode } from '../../domain/tags/lookup';
import { colors, space } from '../../theme';

const FILTER_NAMES = {
  all: english('All'),
  damaged: english('Damaged'),
  highValue: english('High value'),
  missing: english('Missing'),
};

const listOptions = job => {
  const items = job.contents.all('items');
  return Object.entries(itemFilters)
    .map(([value, keeps]) => ({
      value,
      label: t(FILTER_NAMES[value]),
      count: items.filter(item => keeps(job, item)).length,
    }))
    .filter(({ value, count }) => value !== 'missing' || count > 0);
};

const ItemFinder = ({ job, value, onChange }) => {
  const [scanning, setScanning] = useState(false);
  const options = listOptions(job);
  // A key shows at once, and the list follows.
  const [shown, setShown] = useState(value);
  const [isFinding, startFinding] = useTransition();
  const find = wanted => {
    setShown(wanted);
    startFinding(() => onChange(wanted));
  };
  const findScanned = code =>
    find({
      filter: 'all',
      query: findByCode(job, code).item?.tagLabel ?? code,
    });

  return (
    <View aria-busy={isFinding} style={styles.finder}>
      <SearchField
        autoFocus
        label={t('Tag, name or serial')}
        value={shown.query}
        onChange={query => find({ ...shown, query })}
        onScan={() => setScanning(true)}
        style={styles.field}
      />
      <TabStrip
        label={t('Show')}
        options={options}
        value={shown.filter}
        onChange={filter => find({ ...shown, filter })}
      />
      <ScannerModal
        visible={scanning}
        caption={t('Point at a tag or serial')}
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
