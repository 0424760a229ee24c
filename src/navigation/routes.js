import ItemEditorScreen from '../screens/editor/ItemEditorScreen';
import OrderFormScreen from '../screens/order/OrderFormScreen';
import DocumentScreen from '../screens/paperwork/DocumentScreen';
import PaperworkScreen from '../screens/paperwork/PaperworkScreen';
import ShipmentPaperworkScreen from '../screens/paperwork/ShipmentPaperworkScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import ShipmentScreen from '../screens/shipment/ShipmentScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import SigningScreen from '../screens/signing/SigningScreen';
import TagTallyScreen from '../screens/tags/TagTallyScreen';
import { finishPdfs } from '../store/paperwork';
import { keepSearchIndex } from '../store/shipmentSearch';
import { keepCatalogFresh } from '../store/actions/catalog';

export const tabs = [
  { name: 'Shipments', component: ShipmentsScreen, icon: 'truck-outline' },
  { name: 'Scan', component: ScanScreen, icon: 'barcode-scan' },
  { name: 'Paperwork', component: PaperworkScreen, icon: 'file-sign' },
  { name: 'Profile', component: ProfileScreen, icon: 'account-outline' },
];

export const stackScreens = [
  { name: 'ItemEditor', component: ItemEditorScreen },
  { name: 'OrderForm', component: OrderFormScreen },
  { name: 'Shipment', component: ShipmentScreen },
  { name: 'ShipmentPaperwork', component: ShipmentPaperworkScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'Signing', component: SigningScreen },
  { name: 'TagTally', component: TagTallyScreen },
];

// Each is started with a signed-in user's workspace, and may give a function
// that stops it.
export const backgroundWork = [finishPdfs, keepCatalogFresh, keepSearchIndex];
