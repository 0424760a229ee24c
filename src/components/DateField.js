import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DatePicker from '../device/DatePicker';
import { t } from '../domain/language';
import { colors, size, space } from '../theme';
import { formatDate, todayIso } from '../utils/dates';
import AppText from './AppText';
import FieldNote from './FieldNote';
import fieldStyles from './fieldStyles';
import Icon from './Icon';
import Touchable from './Touchable';

const DateField = ({
  label,
  value,
  onChange,
  placeholder = t('Choose a date'),
  error,
  disabled,
  style,
}) => {
  const [open, setOpen] = useState(false);
  const shown = formatDate(value) || placeholder;
  return (
    <View style={style}>
      <Touchable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.box, error && fieldStyles.invalid]}
      >
        <View style={styles.words}>
          <AppText variant="label">{label}</AppText>
          <AppText color={value ? colors.text : colors.muted}>{shown}</AppText>
        </View>
        <Icon name="calendar-outline" />
      </Touchable>
      <FieldNote error={error} />
      <DatePicker
        visible={open}
        value={value || todayIso()}
        onPick={date => {
          setOpen(false);
          onChange(date);
        }}
        onCancel={() => setOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: size.footer, paddingRight: space.md },
  words: { flex: 1, gap: 2, paddingVertical: 6 },
});

export default DateField;
