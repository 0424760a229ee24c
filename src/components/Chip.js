import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// The weight stays the same when chosen, so neighbours never move under a finger.
const Chip = ({
  label,
  icon,
  selected,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}) => {
  const ink = selected ? colors.onDark : colors.navy;
  return (
    <Touchable
      label={label}
      selected={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      <>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <AppText
          color={ink}
          center
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </AppText>
      </>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: 68,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.slate, borderColor: colors.slate },
});

export default Chip;
