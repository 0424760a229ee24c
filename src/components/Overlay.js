import { useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppWindow from '../device/AppWindow';
import { PillRestContext } from './pillRest';
import ToastHost from './ToastHost';

// A window over the app: it holds the focus and answers Android's back button.
// Gestures and toasts do not cross windows, so it brings its own roots for both.
const Overlay = ({ label, onClose, children }) => {
  const pillRest = useContext(PillRestContext);
  // What closed it may have been right over a pill.
  useEffect(() => pillRest.start, [pillRest]);
  return (
    <AppWindow label={label} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </AppWindow>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Overlay;
