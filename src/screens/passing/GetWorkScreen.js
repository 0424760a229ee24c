import { useIsFocused } from '@react-navigation/native';
import WorkReader from './WorkReader';

// With a `shipmentId`, it was opened on the way to signing that shipment. With
// a `fileAddress`, the system opened the app on that file.
const GetWorkScreen = ({ navigation, route }) => (
  <WorkReader
    active={useIsFocused()}
    fileAddress={route.params?.fileAddress}
    onBack={navigation.goBack}
    onDone={({ id }) =>
      id === route.params?.shipmentId
        ? navigation.goBack()
        : navigation.popTo('Shipment', { shipmentId: id })
    }
  />
);

export default GetWorkScreen;
