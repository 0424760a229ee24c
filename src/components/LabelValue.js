import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

const LabelValue = ({ label, value, grow = 1, style }) => (
  <View style={[grow ? { flex: grow } : styles.natural, style]}>
    <AppText variant="label">{label}</AppText>
    <AppText variant="strong">{value === '' ? '—' : (value ?? '—')}</AppText>
  </View>
);

const styles = StyleSheet.create({
  natural: { flexShrink: 1 },
});

export default LabelValue;
