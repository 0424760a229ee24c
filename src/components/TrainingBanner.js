import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import AppText from './AppText';
import { useTranslator } from './language';

const TrainingBanner = ({ style }) => {
  const t = useTranslator();
  return (
    <View style={[styles.banner, style]}>
      <AppText variant="labelStrong" center style={styles.word}>
        {t('TRAINING')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.amber, paddingVertical: 2 },
  word: { letterSpacing: 2 },
});

export default TrainingBanner;
