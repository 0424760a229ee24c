import { useEffect, useState } from 'react';
import { EmptyState, Screen } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { hasItemMoved } from '../../domain/custody';
import { t } from '../../domain/language';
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
      <Screen
        title={itemId ? t('Item') : t('New item')}
        onBack={navigation.goBack}
      >
        {isGone && (
          <EmptyState
            icon="delete-outline"
            title={
              item
                ? t('{tag} {name} was deleted', {
                    tag: item.tagLabel,
                    name: translateItemName(item.name),
                  })
                : t('This item has not reached this phone')
            }
            action={
              item && {
                label: t('Restore it'),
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

// An item that was picked up opens on its story. Someone who is typing when it
// is, or when the shipment is closed, may still save.
const ItemEditorScreen = props => {
  const { job, navigation, route } = props;
  const { itemId } = route.params;
  const [showsForm, setShowsForm] = useState(
    () => !isClosed(job.shipment) && !hasItemMoved(job, itemId),
  );
  if (showsForm) {
    return <ItemEditor {...props} />;
  }
  return itemId ? (
    <ItemHistoryScreen
      {...props}
      onEdit={!isClosed(job.shipment) && (() => setShowsForm(true))}
    />
  ) : (
    <Screen title={t('New item')} onBack={navigation.goBack}>
      <EmptyState
        icon="archive-check-outline"
        title={t('This shipment is closed')}
      />
    </Screen>
  );
};

export default withJob(ItemEditorScreen);
