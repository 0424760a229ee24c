import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import PillButton from './PillButton';

const PillFooter = ({ secondary, primary }) => (
  <View style={styles.row}>
    {secondary && (
      <PillButton variant="outline" style={styles.half} {...secondary} />
    )}
    {primary && <PillButton style={styles.half} {...primary} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});

export default PillFooter;
