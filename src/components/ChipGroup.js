import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';
import Chip from './Chip';
import FieldNote from './FieldNote';
import Row from './Row';

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  multiple,
  disabled,
  error,
  children,
}) => (
  <View role="group" aria-label={label} style={styles.group}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    <Row wrap gap={6}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          disabled={disabled}
          selected={
            multiple ? value.includes(option.value) : value === option.value
          }
          onPress={() =>
            onChange(multiple ? toggled(value, option.value) : option.value)
          }
        />
      ))}
      {children}
    </Row>
    <FieldNote error={error} />
  </View>
);

const styles = StyleSheet.create({
  group: { gap: space.xs, maxWidth: '100%' },
});

export default ChipGroup;
