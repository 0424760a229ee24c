import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Checkbox, ConfirmDialog, hideToast } from '../../components';

// While a signer holds the phone, Back, a swipe and the lock button all come to
// one question, which no stray tap can answer.
const useSigningLock = (isLocked, onStop) => {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [isAsking, setAsking] = useState(false);
  const [isCrew, setCrew] = useState(false);

  usePreventRemove(isLocked, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setAsking(true),
  );

  // A toast from the last screen may carry a button.
  useEffect(() => {
    if (isLocked) {
      hideToast();
    }
  }, [isLocked]);

  const leave = async () => {
    if (!isCrew) {
      throw new Error('Only the crew can leave. Tick the box first.');
    }
    // A full disk must not keep the crew locked in.
    await onStop().catch(() => {});
    isReleased.current = true;
  };

  return (
    <ConfirmDialog
      visible={isAsking}
      danger
      title="Leave without signing?"
      message="Signatures given so far are discarded. Remarks are kept."
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={leave}
      onDone={navigation.goBack}
      onClose={() => {
        setAsking(false);
        setCrew(false);
      }}
    >
      <Checkbox label="I am on the crew" value={isCrew} onChange={setCrew} />
    </ConfirmDialog>
  );
};

export default useSigningLock;
