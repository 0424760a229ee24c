import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import Icon from './Icon';
import Touchable from './Touchable';

const Checkbox = ({ label, value, onChange, error, disabled, style }) => (
  <View style={style}>
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
      />
      <AppText>{label}</AppText>
    </Touchable>
    <FieldNote error={error} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});

export default Checkbox;
