import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu, ConfirmDialog, showToast } from '../../components';
import { restoreItems } from '../../store/actions/items';
import { useWorkspace } from '../../store/workspace';

const ItemMenu = ({ item, editor, visible, onClose }) => {
  const { id: itemId, shipmentId, tagLabel, name } = item;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [asking, setAsking] = useState(false);

  const remove = async () => {
    await editor.remove();
    navigation.goBack();
    showToast(`${tagLabel} is deleted`, {
      action: {
        label: 'Undo',
        onPress: () => restoreItems(workspace, shipmentId, [itemId]),
      },
    });
  };

  return (
    <>
      <ActionMenu
        visible={visible}
        title={`${tagLabel} ${name}`}
        onClose={onClose}
        actions={[
          {
            label: 'History',
            icon: 'history',
            onPress: () =>
              navigation.navigate('ItemHistory', { shipmentId, itemId }),
          },
          {
            label: 'Earlier values',
            icon: 'undo-variant',
            onPress: () =>
              navigation.navigate('EditHistory', { shipmentId, itemId }),
          },
          {
            label: 'Delete item',
            icon: 'delete-outline',
            danger: true,
            onPress: () => setAsking(true),
          },
        ]}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={`Delete ${tagLabel} ${name}?`}
        message="Its number shows as unaccounted for until it is used again or voided."
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default ItemMenu;
