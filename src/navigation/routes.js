import { english } from '../domain/language';
import AssignCrewScreen from '../screens/admin/AssignCrewScreen';
import CarrierScreen from '../screens/admin/CarrierScreen';
import CrewScreen from '../screens/admin/CrewScreen';
import DeletedOrdersScreen from '../screens/admin/DeletedOrdersScreen';
import HandInsScreen from '../screens/admin/HandInsScreen';
import ImportScreen from '../screens/import/ImportScreen';
import KeysScreen from '../screens/admin/KeysScreen';
import ReportScreen from '../screens/admin/ReportScreen';
import CustomerReportFormScreen from '../screens/customerReports/CustomerReportFormScreen';
import CustomerReportsScreen from '../screens/customerReports/CustomerReportsScreen';
import ItemEditorScreen from '../screens/editor/ItemEditorScreen';
import LinkLoadScreen from '../screens/loads/LinkLoadScreen';
import CheckOffScreen from '../screens/handOff/CheckOffScreen';
import HandOffScreen from '../screens/handOff/HandOffScreen';
import LateFindingsScreen from '../screens/handOff/LateFindingsScreen';
import VaultsScreen from '../screens/handOff/VaultsScreen';
import ItemHistoryScreen from '../screens/history/ItemHistoryScreen';
import EditHistoryScreen from '../screens/notices/EditHistoryScreen';
import OrderFormScreen from '../screens/order/OrderFormScreen';
import AttentionScreen from '../screens/office/AttentionScreen';
import FindingsScreen from '../screens/office/FindingsScreen';
import AddressedDocumentScreen from '../screens/paperwork/AddressedDocumentScreen';
import PaperworkScreen from '../screens/paperwork/PaperworkScreen';
import ShipmentPaperworkScreen from '../screens/paperwork/ShipmentPaperworkScreen';
import JoinOrdersScreen from '../screens/joining/JoinOrdersScreen';
import GetWorkScreen from '../screens/passing/GetWorkScreen';
import PassWorkScreen from '../screens/passing/PassWorkScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import RejectedChangesScreen from '../screens/profile/RejectedChangesScreen';
import RollsScreen from '../screens/profile/RollsScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import ShipmentScreen from '../screens/shipment/ShipmentScreen';
import SigningScreen from '../screens/signing/SigningScreen';
import TagTallyScreen from '../screens/tags/TagTallyScreen';
import { finishPdfs } from '../store/paperwork';
import { keepSearchIndex } from '../store/actions/searchIndex';
import { rescueInterruptedPhoto } from '../store/actions/interruptedPhotos';
import { syncInBackground } from '../store/backgroundSync';
import { keepCatalogFresh } from '../store/actions/catalog';
import HomeScreen from './HomeScreen';

export const tabs = [
  {
    name: 'Shipments',
    label: english('Shipments'),
    component: HomeScreen,
    icon: 'truck-outline',
  },
  {
    name: 'Scan',
    label: english('Scan'),
    component: ScanScreen,
    icon: 'barcode-scan',
  },
  {
    name: 'Paperwork',
    label: english('Paperwork'),
    component: PaperworkScreen,
    icon: 'file-sign',
  },
  {
    name: 'Profile',
    label: english('Profile'),
    component: ProfileScreen,
    icon: 'account-outline',
  },
];

export const stackScreens = [
  { name: 'ItemEditor', component: ItemEditorScreen },
  { name: 'ItemHistory', component: ItemHistoryScreen },
  { name: 'HandOff', component: HandOffScreen },
  { name: 'CheckOff', component: CheckOffScreen },
  { name: 'LateFindings', component: LateFindingsScreen },
  { name: 'Vaults', component: VaultsScreen },
  { name: 'EditHistory', component: EditHistoryScreen },
  { name: 'OrderForm', component: OrderFormScreen },
  { name: 'Shipment', component: ShipmentScreen },
  { name: 'ShipmentPaperwork', component: ShipmentPaperworkScreen },
  { name: 'Document', component: AddressedDocumentScreen },
  { name: 'Signing', component: SigningScreen },
  { name: 'JoinOrders', component: JoinOrdersScreen },
  { name: 'PassWork', component: PassWorkScreen },
  { name: 'GetWork', component: GetWorkScreen },
  { name: 'TagTally', component: TagTallyScreen },
  { name: 'AssignCrew', component: AssignCrewScreen },
  { name: 'Attention', component: AttentionScreen },
  { name: 'Carrier', component: CarrierScreen },
  { name: 'CustomerReports', component: CustomerReportsScreen },
  { name: 'CustomerReportForm', component: CustomerReportFormScreen },
  { name: 'Crew', component: CrewScreen },
  { name: 'DeletedOrders', component: DeletedOrdersScreen },
  { name: 'Findings', component: FindingsScreen },
  { name: 'HandIns', component: HandInsScreen },
  { name: 'Import', component: ImportScreen },
  { name: 'Keys', component: KeysScreen },
  { name: 'Report', component: ReportScreen },
  { name: 'LinkLoad', component: LinkLoadScreen },
  { name: 'RejectedChanges', component: RejectedChangesScreen },
  { name: 'Rolls', component: RollsScreen },
];

// Each is started with a signed-in user's workspace, and may give a function
// that stops it.
export const backgroundWork = [
  rescueInterruptedPhoto,
  syncInBackground,
  finishPdfs,
  keepCatalogFresh,
  keepSearchIndex,
];
