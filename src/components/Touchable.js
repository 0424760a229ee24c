import { Pressable, StyleSheet } from 'react-native';
import { size } from '../theme';
import useAction from './useAction';

// It draws again only for a new look, whatever `onPress` is. Several children
// would be a new array each time, so callers pass one fragment.
const Touchable = ({
  onPress,
  onLongPress,
  label,
  role = 'button',
  selected,
  disabled = false,
  resting = false,
  restMs,
  style,
  children,
  ...rest
}) => {
  const [run, busy] = useAction(
    isLong => (isLong ? onLongPress : onPress)?.(),
    { restMs },
  );
  const longPress = () => run(true);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy || undefined}
      // Browsers read the first and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled || busy || resting}
      onPress={() => run(false)}
      onLongPress={onLongPress && longPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    >
      {typeof children === 'function' ? children({ busy }) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
