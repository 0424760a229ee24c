import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, readableWidth, shadow, space } from '../theme';
import Notice from './Notice';
import { hideToast } from './toasts';

const hidingFirst = action => ({
  ...action,
  onPress: () => {
    hideToast();
    return action.onPress();
  },
});

const config = {
  message: ({ isVisible, props: { message, tone, action } }) =>
    isVisible && (
      <View style={[styles.frame, !action && styles.passive]}>
        <Notice
          tone={tone}
          message={message}
          action={action && hidingFirst(action)}
          style={styles.toast}
        />
      </View>
    ),
};

const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={config}
      topOffset={top + space.xs}
      swipeable={false}
    />
  );
};

const styles = StyleSheet.create({
  frame: { ...readableWidth, paddingHorizontal: space.md },
  // The header under a toast stays usable.
  passive: { pointerEvents: 'none' },
  toast: { ...shadow, borderRadius: radius.lg },
});

export default ToastHost;
