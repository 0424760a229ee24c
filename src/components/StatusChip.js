import { StyleSheet, View } from 'react-native';
import { t } from '../domain/language';
import { radius, space, statusLooks, tones } from '../theme';
import AppText from './AppText';

const StatusChip = ({ status, label, tone }) => {
  const look = statusLooks[status];
  const { fill, ink } = tones[tone ?? look?.tone ?? 'neutral'];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <AppText variant="labelStrong" color={ink} maxFontSizeMultiplier={1.5}>
        {label ?? (look ? t(look.label) : status)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});

export default StatusChip;
