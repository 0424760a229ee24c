import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import PillButton from './PillButton';

// Set `scroll` where nothing around it scrolls.
const EmptyState = ({
  icon = 'package-variant',
  title,
  message,
  action,
  scroll,
  children,
}) => {
  const content = (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} color={colors.slate} />
      </View>
      {title ? (
        <AppText variant="title" center>
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText color={colors.muted} center>
          {message}
        </AppText>
      ) : null}
      {action && <PillButton style={styles.action} {...action} />}
      {children}
    </View>
  );
  return scroll ? (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      {content}
    </ScrollView>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  fill: { flexGrow: 1 },
  badge: { padding: space.lg, borderRadius: 40, backgroundColor: colors.field },
  action: { minWidth: 180, paddingHorizontal: space.xl },
});

export default EmptyState;
