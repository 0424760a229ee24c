import { useNavigation } from '@react-navigation/native';
import { PillFooter, Screen } from '../../components';
import { t } from '../../domain/language';
import { lastName } from '../../domain/orders/names';
import ChainCard from './ChainCard';
import CustodyCard from './CustodyCard';

// `onBack` leaves a step within the screen, which then has no custody card.
const HandOffFrame = ({
  job,
  title = t('Hand-off'),
  pills,
  onBack,
  children,
}) => {
  const navigation = useNavigation();
  const { customerName } = job.shipment;
  return (
    <Screen
      title={`${title} · ${lastName(customerName)}`}
      onBack={onBack ?? navigation.goBack}
      footer={pills && <PillFooter {...pills} />}
    >
      {job.downloaded && !onBack && <CustodyCard job={job} />}
      {children}
      {job.downloaded && !onBack && <ChainCard job={job} />}
    </Screen>
  );
};

export default HandOffFrame;
