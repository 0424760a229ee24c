import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionMenu,
  ChipGroup,
  ConfirmDialog,
  showToast,
  TextField,
} from '../../components';
import { restoreItems } from '../../store/actions/items';
import { useWorkspace } from '../../store/workspace';

const reasons = ['Listed twice', 'Listed by mistake', 'Not being moved'].map(
  label => ({ value: label, label }),
);

const ItemMenu = ({ item, editor, visible, onClose }) => {
  const { id: itemId, shipmentId, tagLabel, name } = item;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [asking, setAsking] = useState(false);

  const [reason, setReason] = useState('');

  const remove = async () => {
    await editor.remove(reason.trim());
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
        message={
          reason.trim()
            ? 'Its number is listed as void, with this reason.'
            : 'Say why. With no reason, its number shows as unaccounted for.'
        }
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={() => setAsking(false)}
      >
        <ChipGroup options={reasons} value={reason} onChange={setReason} />
        <TextField label="Reason" value={reason} onChange={setReason} />
      </ConfirmDialog>
    </>
  );
};

export default ItemMenu;
