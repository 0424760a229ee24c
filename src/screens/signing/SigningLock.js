import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Checkbox, ConfirmDialog, hideToast } from '../../components';
import { useTranslator } from '../../components/language';

// While a signer holds the phone, Back and the lock button both come to one
// question, which no stray tap can answer.
const SigningLock = ({ isLocked, onStop }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [isAsking, setAsking] = useState(false);
  const [isCrew, setCrew] = useState(false);

  usePreventRemove(isLocked, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setAsking(true),
  );

  useEffect(() => {
    // Half a swipe on iOS would show the screen underneath.
    navigation.setOptions({ gestureEnabled: !isLocked });
    if (isLocked) {
      // A toast from the last screen may carry a button.
      hideToast();
    }
  }, [navigation, isLocked]);

  const leave = async () => {
    // A full disk must not keep the crew locked in.
    await onStop().catch(() => {});
    isReleased.current = true;
  };

  return (
    <ConfirmDialog
      visible={isAsking}
      danger
      title={t('Leave without signing?')}
      message={t('Signatures given so far are discarded. Remarks are kept.')}
      cancelLabel={t('Stay')}
      confirmLabel={t('Leave')}
      confirmDisabled={!isCrew}
      onConfirm={leave}
      onDone={navigation.goBack}
      onClose={() => {
        setAsking(false);
        setCrew(false);
      }}
    >
      <Checkbox
        label={t('I am on the crew')}
        value={isCrew}
        onChange={setCrew}
      />
    </ConfirmDialog>
  );
};

export default SigningLock;
