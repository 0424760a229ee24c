import { StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { colors, radius } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import { showError } from './toasts';

const Stepper = ({ label, value, onChange, max = 99 }) => (
  <View role="group" aria-label={label} style={styles.stepper}>
    <IconButton
      icon="minus"
      size={20}
      label={t('Decrease {label}', { label: label.toLowerCase() })}
      color={colors.onDark}
      disabled={value <= 1}
      onPress={() => onChange(value - 1)}
    />
    <AppText
      variant="title"
      color={colors.onDark}
      center
      aria-live="polite"
      style={styles.value}
    >
      {value}
    </AppText>
    <IconButton
      icon="plus"
      size={20}
      label={t('Increase {label}', { label: label.toLowerCase() })}
      color={colors.onDark}
      onPress={() =>
        value < max
          ? onChange(value + 1)
          : showError(t('{label} can be at most {max}.', { label, max }))
      }
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.slate,
  },
  value: { minWidth: 36 },
});

export default Stepper;
