import { useNavigation } from '@react-navigation/native';
import {
  AppText,
  Card,
  LabelValue,
  LinkButton,
  Row,
  StatusChip,
} from '../../components';
import { describeWhereabouts, listHolders } from '../../domain/custody';
import { nameCustodians } from '../../domain/custody/whereabouts';
import { t } from '../../domain/language';
import CustodyLabels from './CustodyLabels';

const CustodyCard = ({ job }) => {
  const navigation = useNavigation();
  const { shipment } = job;
  const whereabouts = describeWhereabouts(job);
  return (
    <Card>
      <Row>
        <LabelValue
          label={t('In the custody of')}
          value={nameCustodians(job)}
        />
        <StatusChip status={shipment.status} />
      </Row>
      {whereabouts !== '' && <AppText>{whereabouts}</AppText>}
      <CustodyLabels shipment={shipment} />
      {listHolders(job).some(({ party }) => party.kind !== 'customer') && (
        <LinkButton
          label={t('Vaults and pull list')}
          icon="warehouse"
          onPress={() =>
            navigation.navigate('Vaults', { shipmentId: shipment.id })
          }
        />
      )}
    </Card>
  );
};

export default CustodyCard;
