import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import WindowShownContext from './WindowShownContext';

// Android gives the window the focus a moment after it says that it is shown.
const FOCUS_MS = 100;

const NativeWindow = ({ label, layers, onClose, children }) => {
  const [isShown, setShown] = useState(false);
  const stack = [['base', { onClose, children }], ...layers];
  const [, top] = stack.at(-1);
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={top.onClose}
      onShow={() => setTimeout(() => setShown(true), FOCUS_MS)}
    >
      <WindowShownContext value={isShown}>
        {stack.map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== top}
            style={StyleSheet.absoluteFill}
            onAccessibilityEscape={layer.onClose}
          >
            {layer.children}
          </View>
        ))}
      </WindowShownContext>
    </Modal>
  );
};

export default NativeWindow;
