import { EmptyState, Screen } from '../../components';
import { restoreItems } from '../../store/actions/items';
import { useItemEditor } from '../../store/itemEditor';
import { useWorkspace } from '../../store/workspace';
import withJob from '../withJob';
import ItemForm from './ItemForm';

const ItemEditorScreen = ({ job, navigation, route }) => {
  const workspace = useWorkspace();
  const { shipmentId, itemId, scanned } = route.params;
  const item = itemId ? job.contents.get('items', itemId) : null;
  const [editor, state] = useItemEditor(shipmentId, item?.id);
  const isGone = Boolean(itemId) && (!item || item.deleted);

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

export default withJob(ItemEditorScreen);
