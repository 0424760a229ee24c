import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { readableWidth, size, space } from '../theme';
import Notice from './Notice';
import { hideToast, resumeToast } from './toasts';

const hidingFirst = action => ({
  ...action,
  onPress: () => {
    hideToast();
    return action.onPress();
  },
});

const configWith = place => ({
  message: ({ isVisible, props: { message, tone, action } }) =>
    isVisible && (
      <View style={[styles.frame, place]}>
        <Notice
          tone={tone}
          message={message}
          action={action && hidingFirst(action)}
          floating
        />
      </View>
    ),
});

// A toast never hides the header's buttons: it lies under them, or over the
// top row of a tab, which has none.
const ToastHost = ({ onTab }) => {
  const { top } = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return (
    <Toast
      type="message"
      config={configWith(!onTab && styles.underHeader)}
      topOffset={top + space.xs}
      swipeable={false}
    />
  );
};

const styles = StyleSheet.create({
  frame: {
    ...readableWidth,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  underHeader: { paddingTop: size.footer },
});

export default ToastHost;
