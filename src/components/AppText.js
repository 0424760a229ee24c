import { StyleSheet, Text } from 'react-native';
import { type } from '../theme';

const AppText = ({ variant = 'body', color, center, style, ...rest }) => (
  <Text
    maxFontSizeMultiplier={2}
    style={[
      styles.text,
      styles[variant],
      color && { color },
      center && styles.center,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  ...type,
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    includeFontPadding: false,
  },
  center: { textAlign: 'center' },
});

export default AppText;
