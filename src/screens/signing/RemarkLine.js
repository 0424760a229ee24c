import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { radius, space, tones } from '../../theme';

const RemarkLine = ({ remark, parties }) => (
  <View style={styles.remark}>
    <AppText variant="labelStrong" color={tones.info.ink}>
      {parties.find(party => party.side === remark.side).name} says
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
