import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu, ConfirmDialog, showToast } from '../../components';
import { plural, t } from '../../domain/language';
import { canEditOrder, isClosed } from '../../domain/orders/statuses';
import { isJoinableLocalOrder } from '../../domain/orders/likelyPairs';
import { canDeleteOrder, isAdmin } from '../../domain/roles';
import { closeShipment } from '../../store/actions/closeShipment';
import { deleteOrder } from '../../store/actions/orders';
import { useUser, useWorkspace } from '../../store/workspace';
import RoomsSheet from './RoomsSheet';
import { shipmentTitle } from './shipmentTitle';

const ShipmentMenu = ({ job, visible, onClose, onChooseItems, onShowRoom }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const user = useUser();
  const [over, setOver] = useState(null);
  const { shipment, downloaded } = job;
  const { id: shipmentId, number, itemCount } = shipment;
  const open = route => () => navigation.navigate(route, { shipmentId });
  const dismiss = () => setOver(null);
  const needsItems = !downloaded && {
    disabled: true,
    detail: t('Once its items are on this phone'),
  };
  const isOpen = !isClosed(shipment);
  const administers = isAdmin(user) && isOpen;

  const remove = async () => {
    await deleteOrder(workspace, shipmentId);
    showToast(t('Order {number} deleted', { number }));
    navigation.popToTop();
  };

  const actions = [
    isOpen && {
      label: t('Rooms'),
      icon: 'floor-plan',
      onPress: () => setOver('rooms'),
      ...needsItems,
    },
    isOpen &&
      itemCount > 0 && {
        label: t('Move items'),
        icon: 'checkbox-multiple-marked-outline',
        onPress: onChooseItems,
        ...needsItems,
      },
    {
      label: t('Tag tally'),
      icon: 'tag-multiple-outline',
      onPress: open('TagTally'),
      ...needsItems,
    },
    canEditOrder(shipment) && {
      label: t('Edit order'),
      icon: 'pencil-outline',
      onPress: open('OrderForm'),
    },
    {
      label: t('Earlier values'),
      icon: 'history',
      onPress: open('EditHistory'),
    },
    administers && {
      label: t('Assign crew'),
      icon: 'account-multiple-outline',
      onPress: open('AssignCrew'),
    },
    isAdmin(user) &&
      isJoinableLocalOrder(shipment) && {
        label: t('Join to an office order'),
        icon: 'call-merge',
        onPress: () =>
          navigation.navigate('JoinOrders', { localId: shipmentId }),
      },
    administers && {
      label: t('Close shipment'),
      icon: 'archive-check-outline',
      onPress: () => setOver('close'),
    },
    canEditOrder(shipment) &&
      canDeleteOrder(user, shipment) && {
        label: t('Delete order'),
        icon: 'delete-outline',
        danger: true,
        onPress: () => setOver('delete'),
        ...needsItems,
      },
  ];

  return (
    <>
      <ActionMenu
        visible={visible}
        title={shipmentTitle(shipment)}
        actions={actions}
        onClose={onClose}
      />
      {over === 'rooms' && (
        <RoomsSheet job={job} onShowRoom={onShowRoom} onClose={dismiss} />
      )}
      <ConfirmDialog
        danger
        visible={over === 'delete'}
        title={t('Delete this order?')}
        message={
          itemCount > 0
            ? plural(
                itemCount,
                '{number}, with its {count} item, will be removed from every phone. An admin can restore it.',
                '{number}, with its {count} items, will be removed from every phone. An admin can restore it.',
                { number },
              )
            : t(
                '{number} will be removed from every phone. An admin can restore it.',
                { number },
              )
        }
        confirmLabel={t('Delete')}
        onConfirm={remove}
        onClose={dismiss}
      />
      <ConfirmDialog
        visible={over === 'close'}
        title={t('Close this shipment?')}
        message={[
          shipment.status !== 'delivered' && t('It has not been delivered.'),
          t(
            'A closed shipment takes no more items, edits or hand-offs, and cannot be reopened.',
          ),
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel={t('Close it')}
        workingMessage={t('Closing…')}
        onConfirm={() => closeShipment(workspace, shipmentId)}
        onClose={dismiss}
      />
    </>
  );
};

export default ShipmentMenu;
