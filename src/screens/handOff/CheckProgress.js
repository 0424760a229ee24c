import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../components';
import {
  exceptionWords,
  progressOf,
  progressWords,
} from '../../domain/custody/checkOff/wording';
import { space } from '../../theme';

const CheckProgress = ({ handOff, summary }) => {
  const progress = progressOf(handOff, summary);
  return (
    <View style={styles.progress}>
      <Row spread>
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.4}
          style={styles.count}
        >
          {progressWords(progress)}
        </AppText>
        {/* One line, or the grid would move under the finger as it grew. */}
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {exceptionWords(handOff, summary)}
        </AppText>
      </Row>
      <ProgressBar
        label="Check-off"
        value={progress.done}
        total={progress.total}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  count: { flexShrink: 0 },
});

export default CheckProgress;
