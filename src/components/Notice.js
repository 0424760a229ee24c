import { StyleSheet, View } from 'react-native';
import { radius, shadow, size, space, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

const ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

const Notice = ({
  tone = 'info',
  icon,
  title,
  message,
  detail,
  action,
  secondAction,
  floating,
  style,
}) => {
  const { fill, ink } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.notice,
        { backgroundColor: fill },
        floating && styles.floating,
        style,
      ]}
    >
      <View style={[styles.main, floating && styles.untouchable]}>
        <Icon name={icon ?? ICONS[tone]} size={22} color={ink} />
        <View style={styles.words}>
          {title ? (
            <AppText variant="strong" color={ink}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText color={ink}>{message}</AppText> : null}
          {detail ? (
            <AppText variant="label" color={ink}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {(action || secondAction) && (
        <View style={[styles.actions, action && secondAction && styles.ownRow]}>
          {action && <LinkButton color={ink} {...action} />}
          {secondAction && <LinkButton color={ink} {...secondAction} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  main: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 13,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: space.lg,
  },
  ownRow: { width: '100%', marginTop: -space.md },
  // Only its button takes touches, so what is under it stays usable.
  floating: { ...shadow, borderRadius: radius.lg, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1 },
});

export default Notice;
