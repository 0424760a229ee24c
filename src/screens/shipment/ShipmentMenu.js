import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu, ConfirmDialog, showToast } from '../../components';
import { counted } from '../../domain/plural';
import { isAdmin } from '../../domain/roles';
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
    detail: 'Once its items are on this phone',
  };
  const administers = isAdmin(user) && shipment.status !== 'closed';

  const remove = async () => {
    await deleteOrder(workspace, shipmentId);
    showToast(`Order ${number} deleted`);
    navigation.popToTop();
  };

  const actions = [
    {
      label: 'Rooms',
      icon: 'floor-plan',
      onPress: () => setOver('rooms'),
      ...needsItems,
    },
    itemCount > 0 && {
      label: 'Move items',
      icon: 'checkbox-multiple-marked-outline',
      onPress: onChooseItems,
      ...needsItems,
    },
    {
      label: 'Tag tally',
      icon: 'tag-multiple-outline',
      onPress: open('TagTally'),
      ...needsItems,
    },
    !shipment.signed && {
      label: 'Edit order',
      icon: 'pencil-outline',
      onPress: open('OrderForm'),
    },
    administers && {
      label: 'Assign crew',
      icon: 'account-multiple-outline',
      onPress: open('AssignCrew'),
    },
    administers && {
      label: 'Close shipment',
      icon: 'archive-check-outline',
      onPress: () => setOver('close'),
    },
    !shipment.signed && {
      label: 'Delete order',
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
        title="Delete this order?"
        message={`${number}${itemCount > 0 ? `, with its ${counted(itemCount, 'item')},` : ''} will be removed from every phone.`}
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={dismiss}
      />
      <ConfirmDialog
        visible={over === 'close'}
        title="Close this shipment?"
        message={`${shipment.status === 'delivered' ? '' : 'It has not been delivered. '}A closed shipment takes no more hand-offs, and cannot be reopened.`}
        confirmLabel="Close it"
        workingMessage="Closing…"
        onConfirm={() => closeShipment(workspace, shipmentId)}
        onClose={dismiss}
      />
    </>
  );
};

export default ShipmentMenu;
