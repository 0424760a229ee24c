import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row } from '../../components';
import { colors, radius, space, tones } from '../../theme';

const TimelineStep = ({
  icon,
  tone = 'neutral',
  title,
  time,
  isLast,
  children,
}) => (
  <Row top gap={space.md}>
    <View style={styles.rail}>
      <View style={[styles.dot, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={18} color={tones[tone].ink} />
      </View>
      {!isLast && <View style={styles.line} />}
    </View>
    <View style={[styles.body, !isLast && styles.followed]}>
      <Row wrap spread gap={0}>
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="label">{time}</AppText>
      </Row>
      {children}
    </View>
  </Row>
);

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  dot: { padding: 7, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, gap: 2, paddingTop: space.xs },
  title: { marginRight: space.sm },
  followed: { paddingBottom: space.lg },
});

export default TimelineStep;
