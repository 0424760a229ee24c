import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LinkButton = ({
  label,
  icon,
  color = colors.navy,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}) => (
  <Touchable label={label} style={[styles.link, style]} {...rest}>
    <>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={!icon && styles.underlined}
      >
        {label}
      </AppText>
    </>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  underlined: { textDecorationLine: 'underline' },
});

export default LinkButton;
