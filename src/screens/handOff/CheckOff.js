import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import {
  PillFooter,
  Scanner,
  Screen,
  hideToast,
  showError,
  showToast,
} from '../../components';
import { buzz } from '../../device/haptics';
import { rollsToType } from '../../domain/custody/checkOff/rows';
import { listFindings } from '../../domain/custody/findings';
import { isHere } from '../../domain/custody/line';
import { startDamageForm } from '../../domain/inventory/damageForm';
import { describeDamageRecord } from '../../domain/inventory/damages';
import { t } from '../../domain/language';
import { checkByCode, whyUnsignable } from '../../store/actions/handOffs';
import { useChecked, useCheckOff, useFindingDraft } from '../../store/handOffs';
import CheckHeading from './CheckHeading';
import CheckList from './CheckList';
import CheckOffWindows from './CheckOffWindows';
import FindingEditor from './FindingEditor';
import Keypad from './Keypad';
import ItemCheckCard from './ItemCheckCard';

const CheckOff = ({ title }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { workspace, job, handOff, touch, place, line, summary } =
    useCheckOff();
  const { id: handOffId, shipmentId } = handOff;
  const listing = useChecked(checkOff => checkOff.summary().listing);
  const rolls = useMemo(() => rollsToType(job, listing), [job, listing]);
  const draft = useFindingDraft(handOff);
  const [view, setView] = useState('numbers');
  const [scanning, setScanning] = useState(false);
  const [shown, showWindow] = useState(null);
  // A toast that says why signing is blocked would outlast its remedy.
  const setShown = next => {
    if (next) {
      hideToast();
    }
    showWindow(next);
  };

  const onCode = async (code, source) => {
    const method = source === 'scanned' ? 'scanned' : 'tapped';
    const before = await checkByCode(workspace, handOff, {
      code,
      method,
      place: place(),
    });
    touch(before.item.id);
    if (line(before.item.id)?.isDisputed) {
      setShown({ name: 'settle', itemId: before.item.id });
    } else if (isHere(before)) {
      showToast(
        t('{tag} was checked already.', { tag: before.item.tagLabel }),
        {
          tone: 'neutral',
        },
      );
    }
  };

  const openDamage = itemId => {
    const damages = listFindings(job, handOff, itemId).map(damage =>
      describeDamageRecord(job, damage),
    );
    draft.open({ itemId, form: startDamageForm(damages, damages[0]?.id) });
  };

  const sign = async () => {
    const reason = await whyUnsignable(workspace, handOff);
    if (reason) {
      buzz('error');
      const { unchecked, disputed } = summary().counts;
      setView(unchecked + disputed > 0 ? 'outstanding' : view);
      return showError(reason);
    }
    hideToast();
    return navigation.navigate('Signing', {
      shipmentId,
      handOffId,
      purpose: 'handOff',
    });
  };

  const stopScanning = () => setScanning(false);
  const card = <ItemCheckCard onOpen={setShown} onDamage={openDamage} />;
  const listActions = [
    {
      icon: 'barcode-scan',
      label: t('Scan tags'),
      onPress: () => setScanning(true),
    },
    {
      icon: 'dots-vertical',
      label: t('More actions'),
      onPress: () => setShown({ name: 'menu' }),
    },
  ];
  const done = {
    icon: 'check',
    label: t('Done'),
    showLabel: true,
    onPress: stopScanning,
  };
  const extra = {
    label: t('Extra piece'),
    onPress: () => setShown({ name: 'extra' }),
  };

  return (
    <Screen
      title={title}
      scroll={false}
      onBack={scanning ? stopScanning : navigation.goBack}
      actions={scanning ? [done] : listActions}
      footer={
        !scanning && (
          <>
            {card}
            <PillFooter
              secondary={extra}
              primary={{ label: t('Sign'), onPress: sign }}
            />
          </>
        )
      }
    >
      <CheckHeading
        view={!scanning && view}
        onChange={setView}
        onOpen={setShown}
      />
      {scanning && (
        <Scanner
          caption={t('Point at each tag in turn')}
          active={isFocused && !draft.finding}
          paused={shown !== null}
          onCode={onCode}
        >
          {card}
        </Scanner>
      )}
      {!scanning &&
        (view === 'keypad' ? (
          <Keypad rolls={rolls} onCode={onCode} />
        ) : (
          <CheckList key={view} view={view} onOpen={setShown} />
        ))}
      <CheckOffWindows shown={shown} onOpen={setShown} />
      {draft.finding && <FindingEditor draft={draft} />}
    </Screen>
  );
};

export default memo(CheckOff);
