import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Row from './Row';

const SectionHeading = ({ title, detail, action, style }) => (
  <Row wrap style={[styles.heading, style]}>
    <AppText
      role="heading"
      aria-level={2}
      variant="strong"
      color={colors.navy}
      style={styles.title}
    >
      {title}
    </AppText>
    {detail !== undefined && <AppText color={colors.navy}>{detail}</AppText>}
    {action}
  </Row>
);

const styles = StyleSheet.create({
  heading: { rowGap: 0, paddingBottom: space.xs, paddingTop: space.md },
  title: { flexGrow: 1 },
});

export default SectionHeading;
