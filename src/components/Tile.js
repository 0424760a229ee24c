import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Tile = ({ label, icon, selected, style, ...rest }) => {
  const ink = selected ? colors.onDark : colors.navy;
  return (
    <Touchable
      label={label}
      selected={selected}
      style={[styles.tile, selected && styles.selected, style]}
      {...rest}
    >
      <>
        {icon && <Icon name={icon} color={ink} />}
        <AppText
          variant={selected ? 'strong' : 'body'}
          color={ink}
          center
          maxFontSizeMultiplier={1.25}
          style={styles.label}
        >
          {label}
        </AppText>
      </>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.slate, borderColor: colors.slate },
  label: { fontSize: 14, lineHeight: 18 },
});

export default Tile;
