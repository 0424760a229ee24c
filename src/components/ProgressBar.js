import { StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { colors, radius } from '../theme';

const ProgressBar = ({ value, total = 1, label = t('Progress') }) => {
  const share = total > 0 ? Math.min(1, Math.max(0, value / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${share * 100}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.sm, backgroundColor: colors.track },
  bar: { height: 10, borderRadius: radius.sm, backgroundColor: colors.navy },
});

export default ProgressBar;
