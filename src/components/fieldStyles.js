import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';

// The box that text fields, dropdowns and date fields share.
const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.field, borderColor: colors.field },
  focused: { borderColor: colors.navy, boxShadow: `0 0 0 1px ${colors.navy}` },
  invalid: { borderColor: colors.danger },
});

export default fieldStyles;
