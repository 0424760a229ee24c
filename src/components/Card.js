import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';
import TrainingBanner from './TrainingBanner';

const Card = ({ title, training, flush, children, ...press }) => {
  const Frame = press.onPress ? Touchable : View;
  return (
    <Frame style={styles.card} {...(press.onPress && press)}>
      {training && <TrainingBanner style={styles.banner} />}
      <View style={flush ? styles.flush : styles.padded}>
        {title ? (
          <AppText role="heading" aria-level={2} variant="label">
            {title}
          </AppText>
        ) : null}
        {children}
      </View>
    </Frame>
  );
};

const styles = StyleSheet.create({
  card: { ...shadow, backgroundColor: colors.card, borderRadius: radius.lg },
  banner: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  padded: { padding: space.md, gap: space.sm },
  flush: { borderRadius: radius.lg, overflow: 'hidden' },
});

export default Card;
