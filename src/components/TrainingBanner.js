import { StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { colors } from '../theme';
import AppText from './AppText';

const TrainingBanner = ({ style }) => (
  <View style={[styles.banner, style]}>
    <AppText variant="labelStrong" center style={styles.word}>
      {t('TRAINING')}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.amber, paddingVertical: 2 },
  word: { letterSpacing: 2 },
});

export default TrainingBanner;
