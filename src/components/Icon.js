import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';
import { colors } from '../theme';

// Without a label an icon is decoration, and screen readers skip it.
const Icon = ({ name, size = 24, color = colors.navy, label }) => {
  const glyph = (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
};

export default Icon;
