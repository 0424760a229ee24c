import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.hairline },
});

export default Divider;
