// eslint-disable-next-line no-restricted-syntax -- the rest is a timer, not the app's state
import { useContext, useId, useSyncExternalStore } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { PillRestContext } from './pillRest';
import Touchable from './Touchable';

// With large text, one long word would break in the middle.
const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };

const PillButton = ({
  label,
  icon,
  variant = 'primary',
  style,
  onPress,
  ...rest
}) => {
  const pill = `${useId()} ${label}`;
  const pillRest = useContext(PillRestContext);
  const resting = useSyncExternalStore(pillRest.subscribe, () =>
    pillRest.isResting(pill),
  );
  const ink = variant === 'outline' ? colors.navy : colors.onDark;
  return (
    <Touchable
      label={label}
      style={[styles.pill, styles[variant], style]}
      resting={resting}
      onPress={() => {
        pillRest.start(pill);
        return onPress();
      }}
      {...rest}
    >
      {({ busy }) => (
        <>
          {icon && <Icon name={icon} size={20} color={ink} />}
          <AppText
            variant="title"
            color={ink}
            center
            maxFontSizeMultiplier={1.4}
            {...(!label.includes(' ') && SHRINK_TO_FIT)}
          >
            {label}
          </AppText>
          {busy && (
            <ActivityIndicator
              aria-hidden
              size="small"
              color={ink}
              style={styles.spinner}
            />
          )}
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: size.footer,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.navy,
  },
  primary: { backgroundColor: colors.navy },
  outline: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  spinner: { position: 'absolute', right: space.sm },
});

export default PillButton;
