import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { phrase } from '../../domain/documents/phrase';
import { radius, space, tones } from '../../theme';

const RemarkLine = ({ remark, say }) => (
  <View style={styles.remark}>
    <AppText variant="labelStrong" color={tones.info.ink}>
      {say(phrase('remark.says', { name: remark.author.name }))}
    </AppText>
    <AppText>{remark.text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  remark: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: tones.info.fill,
  },
});

export default RemarkLine;
