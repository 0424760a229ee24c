import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  List,
  PillButton,
  Screen,
  SearchField,
  showToast,
} from '../../components';
import { plural, t } from '../../domain/language';
import { listDeletedOrders } from '../../domain/notices/deletedOrders';
import { restoreOrder } from '../../store/actions/orders';
import { useDirectory, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import { formatDate, formatDateTime } from '../../utils/dates';

const MOST_WITHOUT_SEARCH = 6;

const describeEmptyList = query =>
  query
    ? { icon: 'magnify', title: t('No deleted order matches') }
    : {
        icon: 'delete-restore',
        title: t('No deleted orders'),
        message: t(
          'An order that someone deletes is kept here, with its items.',
        ),
      };

const DeletedOrdersScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const [query, setQuery] = useState('');
  const orders = listDeletedOrders(useDirectory(), query);

  const restore = async ({ id, number }) => {
    await restoreOrder(workspace, id);
    showToast(t('Order {number} restored', { number }));
  };

  return (
    <Screen
      title={t('Deleted orders')}
      onBack={navigation.goBack}
      scroll={false}
    >
      <List
        spaced
        data={orders}
        keyExtractor={({ order }) => order.id}
        empty={<EmptyState {...describeEmptyList(query)} />}
        header={
          (query !== '' || orders.length > MOST_WITHOUT_SEARCH) && (
            <SearchField
              label={t('Number or customer')}
              value={query}
              onChange={setQuery}
              style={styles.search}
            />
          )
        }
        renderItem={({ item: { order, deleter, at } }) => (
          <Card training={order.source === 'training'}>
            <AppText variant="title">{order.customerName}</AppText>
            <AppText>
              {`${order.number} · ${formatDate(order.moveDate)} · ${plural(order.itemCount, '{count} item', '{count} items')}`}
            </AppText>
            <AppText variant="label">
              {t('Deleted by {name} · {time}', {
                name: deleter,
                time: formatDateTime(at),
              })}
            </AppText>
            <PillButton
              variant="outline"
              label={t('Restore {number}', { number: order.number })}
              onPress={() => restore(order)}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ search: { marginBottom: space.sm } });

export default DeletedOrdersScreen;
