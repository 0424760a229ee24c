import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { colors, space } from '../theme';
import AppText from './AppText';

const Loading = ({ label = t('Loading…') }) => (
  <View role="status" aria-live="polite" style={styles.loading}>
    <ActivityIndicator aria-hidden size="large" color={colors.navy} />
    <AppText color={colors.muted} center>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});

export default Loading;
