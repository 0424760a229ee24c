import { useNavigation } from '@react-navigation/native';
import { ActionMenu, ConfirmDialog } from '../../components';
import { translatePlace } from '../../domain/custody/places';
import { t } from '../../domain/language';
import { uncheckItem } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';
import DisagreementSheet from './DisagreementSheet';
import ExtraSheet from './ExtraSheet';
import ItemCheckSheet from './ItemCheckSheet';
import PlaceSheet from './PlaceSheet';
import RestDialog from './RestDialog';
import ShortSheet from './ShortSheet';
import StaySheet from './StaySheet';

const ITEM_SHEETS = {
  piece: ItemCheckSheet,
  short: ShortSheet,
  stay: StaySheet,
  settle: DisagreementSheet,
};

// What opens over the check-off. `shown` is `{ name, … }`, or null.
const CheckOffWindows = ({ shown, onOpen }) => {
  const navigation = useNavigation();
  const { workspace, handOff, setPlace } = useCheckOff();
  const { id: handOffId, shipmentId, event } = handOff;
  const isAllChecked = useChecked(
    ({ summary }) => summary().counts.unchecked === 0,
  );
  const place = useChecked(checkOff => translatePlace(checkOff.place()));
  const { name, itemId, extraId, group, message } = shown ?? {};
  const onClose = () => onOpen(null);
  const ItemSheet = ITEM_SHEETS[name];

  const actions = [
    {
      label: t('Mark the rest present'),
      detail: t('Without checking each piece'),
      icon: 'check-all',
      disabled: isAllChecked,
      onPress: () => onOpen({ name: 'rest' }),
    },
    {
      label: t('The rest stays'),
      detail: t('Only what is checked goes now'),
      icon: 'pause',
      disabled: isAllChecked,
      onPress: () => onOpen({ name: 'stay' }),
    },
    event !== 'delivery' && {
      label: t('Set the vault or place'),
      detail: t('For the pieces that you check next'),
      icon: 'warehouse',
      onPress: () => onOpen({ name: 'place' }),
    },
    {
      label: t('Record a refusal or absence'),
      detail: t('When the other party will not sign'),
      icon: 'account-cancel-outline',
      onPress: () =>
        navigation.navigate('Signing', {
          shipmentId,
          handOffId,
          purpose: 'refusal',
        }),
    },
    {
      label: t('Custody and receiver'),
      detail: t('Change the receiver, or cancel'),
      icon: 'swap-horizontal',
      onPress: () => navigation.popTo('HandOff', { shipmentId }),
    },
  ];

  return (
    <>
      <ActionMenu
        visible={name === 'menu'}
        title={t('Check-off')}
        actions={actions}
        onClose={onClose}
      />
      <ExtraSheet
        visible={name === 'extra'}
        extraId={extraId}
        onLogged={id => onOpen({ name: 'extra', extraId: id })}
        onClose={onClose}
      />
      {ItemSheet && <ItemSheet itemId={itemId} onClose={onClose} />}
      {name === 'rest' && <RestDialog group={group} onClose={onClose} />}
      {name === 'place' && (
        <PlaceSheet
          title={t('Where are they going?')}
          hint={t(
            'It stays set for every piece that you check, until you change it.',
          )}
          place={place}
          onSave={setPlace}
          onClose={onClose}
        />
      )}
      <ConfirmDialog
        visible={name === 'undo'}
        title={t('Remove a colleague’s mark?')}
        message={message}
        cancelLabel={t('Keep it')}
        confirmLabel={t('Remove it')}
        onConfirm={() =>
          uncheckItem(workspace, handOff, { itemId, ofAnyone: true })
        }
        onClose={onClose}
      />
    </>
  );
};

export default CheckOffWindows;
