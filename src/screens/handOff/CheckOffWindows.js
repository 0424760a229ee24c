import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../components';
import { useChecked, useCheckOff } from '../../store/handOffs';
import ExtraSheet from './ExtraSheet';
import PieceSheet from './PieceSheet';
import RestDialog from './RestDialog';
import ShortSheet from './ShortSheet';

// What opens over the check-off. `shown` is `{ name, … }`, or null.
const CheckOffWindows = ({ shown, onOpen }) => {
  const navigation = useNavigation();
  const { id: handOffId, shipmentId, followUp } = useCheckOff().handOff;
  const isAllChecked = useChecked(
    ({ summary }) => summary().counts.unchecked === 0,
  );
  const { name, itemId, extraId, room } = shown ?? {};
  const onClose = () => onOpen(null);

  const actions = [
    !followUp && {
      label: 'Mark the rest present',
      detail: 'Without checking each piece',
      icon: 'check-all',
      disabled: isAllChecked,
      onPress: () => onOpen({ name: 'rest' }),
    },
    {
      label: 'Record a refusal or absence',
      detail: 'When the other party will not sign',
      icon: 'account-cancel-outline',
      onPress: () =>
        navigation.navigate('Signing', {
          shipmentId,
          handOffId,
          purpose: 'refusal',
        }),
    },
    {
      label: 'Custody and receiver',
      detail: 'Change the receiver, or cancel',
      icon: 'swap-horizontal',
      onPress: () => navigation.popTo('HandOff', { shipmentId }),
    },
  ];

  return (
    <>
      <ActionMenu
        visible={name === 'menu'}
        title="Check-off"
        actions={actions}
        onClose={onClose}
      />
      <ExtraSheet
        visible={name === 'extra'}
        extraId={extraId}
        onLogged={id => onOpen({ name: 'extra', extraId: id })}
        onClose={onClose}
      />
      {name === 'piece' && <PieceSheet itemId={itemId} onClose={onClose} />}
      {name === 'short' && <ShortSheet itemId={itemId} onClose={onClose} />}
      {name === 'rest' && <RestDialog room={room} onClose={onClose} />}
    </>
  );
};

export default CheckOffWindows;
