import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  LinkButton,
  Row,
  SearchField,
  TabStrip,
} from '../../components';
import { t } from '../../domain/language';
import { statuses } from '../../domain/orders/statuses';
import { useShipmentTable } from '../../store/office';
import { colors, size, space, statusLooks } from '../../theme';
import ShipmentTable from './ShipmentTable';

const TablePane = ({ attention, openId, onOpen, onNewOrder }) => {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [sort, setSort] = useState(null);
  const asked = useDeferredValue(query);
  const { shipments, counts, isCut, showMore } = useShipmentTable({
    query: asked,
    status,
    sort,
  });
  const tabs = ['all', ...statuses].map(value => ({
    value,
    label: value === 'all' ? t('All') : t(statusLooks[value].label),
    count: counts[value],
  }));

  return (
    <View style={styles.pane}>
      <Row spread style={styles.title}>
        <AppText role="heading" variant="title" color={colors.onDark}>
          {t('Shipments')}
        </AppText>
        <LinkButton
          icon="plus"
          label={t('New order')}
          color={colors.onDark}
          onPress={onNewOrder}
        />
      </Row>
      <View style={styles.search}>
        <SearchField
          label={t('Number, customer or city')}
          value={query}
          onChange={setQuery}
          onSubmit={() => shipments.length > 0 && onOpen(shipments[0])}
        />
      </View>
      <TabStrip
        snug
        label={t('Status')}
        options={tabs}
        value={status}
        onChange={setStatus}
      />
      <ScrollView key={`${asked}/${status}`} aria-busy={asked !== query}>
        <ShipmentTable
          shipments={shipments}
          attentionByShipment={attention.byShipment}
          openId={openId}
          sort={sort}
          onSort={setSort}
          onOpen={onOpen}
        />
        {shipments.length === 0 && (
          <EmptyState
            icon="truck-outline"
            title={
              asked || status !== 'all'
                ? t('No shipment matches')
                : t('No shipments yet')
            }
            message={
              asked || status !== 'all'
                ? t('Try another word or status.')
                : t('Import your orders, or create one.')
            }
          />
        )}
        <Row style={styles.end}>
          {showMore && <LinkButton label={t('Show more')} onPress={showMore} />}
          {isCut && (
            <AppText variant="label">
              {t('These are the best {count}. Add a word to narrow them.', {
                count: shipments.length,
              })}
            </AppText>
          )}
        </Row>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.card },
  title: {
    minHeight: size.footer,
    paddingHorizontal: space.lg,
    backgroundColor: colors.slate,
  },
  search: { padding: space.md, paddingBottom: 0 },
  end: { justifyContent: 'center', padding: space.sm },
});

export default TablePane;
