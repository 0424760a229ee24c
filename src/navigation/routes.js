import ItemEditorScreen from '../screens/editor/ItemEditorScreen';
import OrderFormScreen from '../screens/order/OrderFormScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import ShipmentScreen from '../screens/shipment/ShipmentScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import TagTallyScreen from '../screens/tags/TagTallyScreen';
import { keepSearchIndex } from '../store/shipmentSearch';
import { keepCatalogFresh } from '../store/actions/catalog';

export const tabs = [
  { name: 'Shipments', component: ShipmentsScreen, icon: 'truck-outline' },
  { name: 'Scan', component: ScanScreen, icon: 'barcode-scan' },
];

export const stackScreens = [
  { name: 'ItemEditor', component: ItemEditorScreen },
  { name: 'OrderForm', component: OrderFormScreen },
  { name: 'Shipment', component: ShipmentScreen },
  { name: 'TagTally', component: TagTallyScreen },
];

// Each is started with a signed-in user's workspace, and may give a function
// that stops it.
export const backgroundWork = [keepCatalogFresh, keepSearchIndex];
