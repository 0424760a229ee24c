import { StyleSheet } from 'react-native';
import { AppText, Card, Row, StatusChip } from '../../components';
import { formatDateTime } from '../../utils/dates';

const advice = {
  stale:
    'The load has changed or was withdrawn. Link it again, or choose another.',
  error:
    'The load app rejected this link. Ask your office, then link it again.',
};

const LinkCard = ({ link }) => (
  <Card>
    <Row>
      <AppText variant="title" style={styles.name}>
        {link ? `Load ${link.loadNumber}` : 'No load linked'}
      </AppText>
      {link && <StatusChip status={link.state} />}
    </Row>
    {advice[link?.state] && <AppText>{advice[link.state]}</AppText>}
    <AppText variant="label">
      {link
        ? `Since ${formatDateTime(link.syncedAt)}`
        : 'Linking shows this shipment to the load’s driver, and its counts to the load app.'}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default LinkCard;
