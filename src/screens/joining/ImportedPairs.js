import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { t } from '../../domain/language';
import { findLikelyPairs } from '../../domain/orders/likelyPairs';
import { useDirectory } from '../../store/workspace';

// The rows of a saved import that a crew seems to have started already.
const ImportedPairs = ({ rows }) => {
  const navigation = useNavigation();
  const numbers = new Set(rows.map(row => row.number));
  const shipments = useDirectory()
    .all('shipments')
    .filter(({ source, number }) => source === 'local' || numbers.has(number));

  return findLikelyPairs(shipments).map(({ local, office }) => (
    <Notice
      key={local.id}
      icon="call-merge"
      title={t('A crew may have started {office} as {local}', {
        office: office.number,
        local: local.number,
      })}
      message={local.customerName}
      action={{
        label: t('Compare and join'),
        onPress: () =>
          navigation.navigate('JoinOrders', {
            localId: local.id,
            officeId: office.id,
          }),
      }}
    />
  ));
};

export default ImportedPairs;
