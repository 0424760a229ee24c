import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionMenu,
  ChipGroup,
  ConfirmDialog,
  showToast,
  TextField,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import {
  deleteReasons,
  translateVoidReason,
} from '../../domain/tags/translate';
import { restoreItems } from '../../store/actions/items';
import { useWorkspace } from '../../store/workspace';

const ItemMenu = ({ item, editor, visible, onClose }) => {
  const { id: itemId, shipmentId, tagLabel } = item;
  const name = translateItemName(item.name);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [asking, setAsking] = useState(false);

  const [reason, setReason] = useState('');

  const remove = async () => {
    await editor.remove(reason.trim());
    navigation.goBack();
    showToast(t('{tag} is deleted', { tag: tagLabel }), {
      action: {
        label: t('Undo'),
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
            label: t('History'),
            icon: 'history',
            onPress: () =>
              navigation.navigate('ItemHistory', { shipmentId, itemId }),
          },
          {
            label: t('Earlier values'),
            icon: 'undo-variant',
            onPress: () =>
              navigation.navigate('EditHistory', { shipmentId, itemId }),
          },
          {
            label: t('Delete item'),
            icon: 'delete-outline',
            danger: true,
            onPress: () => setAsking(true),
          },
        ]}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('Delete {tag} {name}?', { tag: tagLabel, name })}
        message={
          reason.trim()
            ? t('Its number is listed as void, with this reason.')
            : t('Say why. With no reason, its number shows as unaccounted for.')
        }
        confirmLabel={t('Delete')}
        onConfirm={remove}
        onClose={() => setAsking(false)}
      >
        <ChipGroup
          options={deleteReasons.map(value => ({
            value,
            label: translateVoidReason(value),
          }))}
          value={reason}
          onChange={setReason}
        />
        <TextField
          label={t('Reason')}
          value={translateVoidReason(reason)}
          onChange={setReason}
        />
      </ConfirmDialog>
    </>
  );
};

export default ItemMenu;
