import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import LineRow from './LineRow';
import useShownItem from './useShownItem';

const ItemCheckRow = ({ itemId, onOpen }) => {
  const { line, isTouched, ...press } = useShownItem(itemId, onOpen);
  return line ? (
    <LineRow
      testID="piece-row"
      line={line}
      style={isTouched && styles.touched}
      {...press}
    />
  ) : null;
};

const styles = StyleSheet.create({
  touched: { backgroundColor: colors.field },
});

export default ItemCheckRow;
