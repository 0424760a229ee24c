import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components';
import { plural, t } from '../../domain/language';
import { isAdmin } from '../../domain/roles';
import { useUser } from '../../store/workspace';

// The crew is shown it only once there is something to read.
const CustomerReportsLink = ({ job: { shipment, contents } }) => {
  const navigation = useNavigation();
  const mayLog = isAdmin(useUser()) && shipment.signed;
  const count = contents.count('customerReports');
  return (
    (mayLog || count > 0) && (
      <Card>
        <ListRow
          plain
          chevron
          icon="comment-alert-outline"
          title={t('Reported after delivery')}
          subtitle={
            count > 0
              ? plural(
                  count,
                  '{count} report from the customer',
                  '{count} reports from the customer',
                )
              : t('Log what the customer claims')
          }
          onPress={() =>
            navigation.navigate('CustomerReports', { shipmentId: shipment.id })
          }
        />
      </Card>
    )
  );
};

export default CustomerReportsLink;
