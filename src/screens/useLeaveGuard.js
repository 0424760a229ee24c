import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from '../components';

// Asks before typed text is lost to Back, a swipe or the system's button.
// Render `dialog`, and call `leave(navigate)` once the form is saved.
const useLeaveGuard = (isDirty, onLeave) => {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [action, setAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setAction(data.action),
  );

  return {
    leave: navigate => {
      isSaved.current = true;
      onLeave?.();
      navigate();
    },
    dialog: (
      <DiscardDialog
        visible={action !== null}
        onConfirm={() => {
          onLeave?.();
          navigation.dispatch(action);
        }}
        onClose={() => setAction(null)}
      />
    ),
  };
};

export default useLeaveGuard;
