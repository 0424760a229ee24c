import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// `action` sits beside the pressable part, since a button may not hold another.
// A `chip` goes under the words where it would squeeze them.
const ListRow = ({
  title,
  subtitle,
  icon,
  left,
  right,
  chip,
  action,
  chevron,
  color,
  plain,
  style,
  ...press
}) => {
  const Frame = press.onPress ? Touchable : View;
  return (
    <View
      style={[
        styles.row,
        !plain && styles.boxed,
        press.selected && !plain && styles.selected,
        style,
      ]}
    >
      <Frame style={styles.main} {...(press.onPress && press)}>
        <>
          {icon && <Icon name={icon} color={color} />}
          {left}
          <View style={styles.wrapping}>
            <View style={styles.words}>
              <AppText variant="strong" color={color}>
                {title}
              </AppText>
              {subtitle ? <AppText variant="label">{subtitle}</AppText> : null}
            </View>
            {chip}
          </View>
          {right}
          {press.selected && <Icon name="check" />}
          {chevron && <Icon name="chevron-right" color={colors.muted} />}
        </>
      </Frame>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  boxed: {
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  selected: { backgroundColor: colors.field },
  main: {
    flex: 1,
    minHeight: size.footer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});

export default ListRow;
