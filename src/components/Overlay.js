import { useContext, useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PillRestContext } from './pillRest';
import ToastHost from './ToastHost';
import { resumeToast } from './toasts';

// A window over the app: it holds the focus and answers Android's back button.
// Gestures and toasts do not cross windows, so it brings its own roots for both.
const Overlay = ({ label, onClose, children }) => {
  const pillRest = useContext(PillRestContext);
  useEffect(() => resumeToast, []);
  // What closed it may have been right over a pill.
  useEffect(() => pillRest.start, [pillRest]);
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // The browser drops its own role while another window is over this one.
      accessibilityRole="dialog"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Overlay;
