import { StyleSheet } from 'react-native';
import { AppText, Card, Row, StatusChip } from '../../components';
import { describeLinkTrouble } from '../../domain/accounts/loads';
import { t } from '../../domain/language';
import { formatDateTime } from '../../utils/dates';

const LinkCard = ({ link }) => (
  <Card>
    <Row>
      <AppText variant="title" style={styles.name}>
        {link
          ? t('Load {loadNumber}', { loadNumber: link.loadNumber })
          : t('No load linked')}
      </AppText>
      {link && <StatusChip status={link.state} />}
    </Row>
    {describeLinkTrouble(link) && (
      <AppText>{describeLinkTrouble(link).message}</AppText>
    )}
    <AppText variant="label">
      {link
        ? t('Since {time}', { time: formatDateTime(link.syncedAt) })
        : t(
            'Linking shows this shipment to the load’s driver, and its counts to the load app.',
          )}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default LinkCard;
