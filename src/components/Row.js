import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

const Row = ({ gap = space.sm, wrap, spread, top, style, ...rest }) => (
  <View
    style={[
      styles.row,
      { gap },
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'stretch' },
});

export default Row;
