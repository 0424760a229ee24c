import { useEffect, useState } from 'react';
import { EmptyState, Screen } from '../../components';
import { isClosed } from '../../domain/orders/statuses';
import { restoreItems } from '../../store/actions/items';
import { useItemEditor } from '../../store/itemEditor';
import { useWorkspace } from '../../store/workspace';
import ItemHistoryScreen from '../history/ItemHistoryScreen';
import withJob from '../withJob';
import ItemForm from './ItemForm';

const ItemEditor = ({ job, navigation, route }) => {
  const workspace = useWorkspace();
  const { shipmentId, itemId, scanned } = route.params;
  const item = itemId ? job.contents.get('items', itemId) : null;
  const [editor, state] = useItemEditor(shipmentId, item?.id);
  const isGone = Boolean(itemId) && (!item || item.deleted);

  useEffect(
    () => navigation.addListener('focus', editor.refresh),
    [navigation, editor],
  );

  if (isGone || !state.form) {
    return (
      <Screen title={itemId ? 'Item' : 'New item'} onBack={navigation.goBack}>
        {isGone && (
          <EmptyState
            icon="delete-outline"
            title={
              item
                ? `${item.tagLabel} ${item.name} was deleted`
                : 'This item has not reached this phone'
            }
            action={
              item && {
                label: 'Restore it',
                onPress: () => restoreItems(workspace, shipmentId, [itemId]),
              }
            }
          />
        )}
      </Screen>
    );
  }
  return (
    <ItemForm
      key={itemId ?? 'new'}
      job={job}
      item={item}
      scanned={scanned}
      editor={editor}
      state={state}
    />
  );
};

// Someone who is typing when the shipment is closed may still save.
const ItemEditorScreen = props => {
  const { job, navigation, route } = props;
  const [wasClosed] = useState(isClosed(job.shipment));
  if (!wasClosed) {
    return <ItemEditor {...props} />;
  }
  return route.params.itemId ? (
    <ItemHistoryScreen {...props} />
  ) : (
    <Screen title="New item" onBack={navigation.goBack}>
      <EmptyState
        icon="archive-check-outline"
        title="This shipment is closed"
      />
    </Screen>
  );
};

export default withJob(ItemEditorScreen);
