import { useIsFocused } from '@react-navigation/native';
import WorkReader from './WorkReader';

// With a `shipmentId`, it was opened on the way to signing that shipment.
const GetWorkScreen = ({ navigation, route }) => (
  <WorkReader
    active={useIsFocused()}
    onBack={navigation.goBack}
    onDone={({ id }) =>
      id === route.params?.shipmentId
        ? navigation.goBack()
        : navigation.popTo('Shipment', { shipmentId: id })
    }
  />
);

export default GetWorkScreen;
