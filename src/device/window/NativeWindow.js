import { Modal, StyleSheet, View } from 'react-native';

const NativeWindow = ({ label, layers, onClose, children }) => {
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
    >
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
    </Modal>
  );
};

export default NativeWindow;
