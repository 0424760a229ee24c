import { useIsFocused } from '@react-navigation/native';
import WorkReader from './WorkReader';

const GetWorkScreen = ({ navigation }) => (
  <WorkReader
    active={useIsFocused()}
    onBack={navigation.goBack}
    onDone={({ id }) => navigation.popTo('Shipment', { shipmentId: id })}
  />
);

export default GetWorkScreen;
