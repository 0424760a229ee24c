import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../components';
import {
  exceptionWords,
  describeProgress,
  progressWords,
} from '../../domain/custody/checkOff/wording';
import { t } from '../../domain/language';
import { space } from '../../theme';

const CheckProgress = ({ summary }) => {
  const progress = describeProgress(summary);
  return (
    <View style={styles.progress}>
      <Row spread wrap gap={0}>
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.4}
          style={styles.count}
        >
          {progressWords(progress)}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {exceptionWords(summary)}
        </AppText>
      </Row>
      <ProgressBar
        label={t('Check-off')}
        value={progress.done}
        total={progress.total}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  count: { flexShrink: 0, marginRight: space.sm },
});

export default CheckProgress;
