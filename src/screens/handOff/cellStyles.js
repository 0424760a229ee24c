import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';

export const CELL_SIDE = 54;
export const CELL_GAP = 5;

const cellStyles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: CELL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.clear,
  },
});

export default cellStyles;
