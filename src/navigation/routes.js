import OrderFormScreen from '../screens/order/OrderFormScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import { keepSearchIndex } from '../store/shipmentSearch';

export const tabs = [
  { name: 'Shipments', component: ShipmentsScreen, icon: 'truck-outline' },
];

export const stackScreens = [{ name: 'OrderForm', component: OrderFormScreen }];

// Each is started with a signed-in user's workspace, and may give a function
// that stops it.
export const backgroundWork = [keepSearchIndex];
