import { useNavigation } from '@react-navigation/native';
import { PillFooter, Screen } from '../../components';
import { lastName } from '../../domain/orders/names';
import CustodyCard from './CustodyCard';

const HandOffFrame = ({ job, pills, children }) => {
  const navigation = useNavigation();
  const { customerName } = job.shipment;
  return (
    <Screen
      title={`Hand-off · ${lastName(customerName)}`}
      onBack={navigation.goBack}
      footer={pills && <PillFooter {...pills} />}
    >
      {job.downloaded && <CustodyCard job={job} />}
      {children}
    </Screen>
  );
};

export default HandOffFrame;
