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
import { listDeletedOrders } from '../../domain/notices/deletedOrders';
import { counted } from '../../domain/plural';
import { restoreOrder } from '../../store/actions/orders';
import { useDirectory, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import { formatDate, formatDateTime } from '../../utils/dates';

const MOST_WITHOUT_SEARCH = 6;

const NONE = {
  icon: 'delete-restore',
  title: 'No deleted orders',
  message: 'An order that someone deletes is kept here, with its items.',
};
const NO_MATCH = { icon: 'magnify', title: 'No deleted order matches' };

const DeletedOrdersScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const [query, setQuery] = useState('');
  const orders = listDeletedOrders(useDirectory(), query);

  const restore = async ({ id, number }) => {
    await restoreOrder(workspace, id);
    showToast(`Order ${number} restored`);
  };

  return (
    <Screen title="Deleted orders" onBack={navigation.goBack} scroll={false}>
      <List
        spaced
        data={orders}
        keyExtractor={({ order }) => order.id}
        empty={<EmptyState {...(query ? NO_MATCH : NONE)} />}
        header={
          (query !== '' || orders.length > MOST_WITHOUT_SEARCH) && (
            <SearchField
              label="Number or customer"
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
              {`${order.number} · ${formatDate(order.moveDate)} · ${counted(order.itemCount, 'item')}`}
            </AppText>
            <AppText variant="label">
              {`Deleted by ${deleter} · ${formatDateTime(at)}`}
            </AppText>
            <PillButton
              variant="outline"
              label={`Restore ${order.number}`}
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
