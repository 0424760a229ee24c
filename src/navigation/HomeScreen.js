import { useContext } from 'react';
import AttentionList from '../screens/office/AttentionList';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import { OfficeAttentionContext } from './officeLayout';

// The office has its table of shipments beside this, so here is what to do next.
const HomeScreen = props => {
  const attention = useContext(OfficeAttentionContext);
  return attention ? (
    <AttentionList attention={attention} />
  ) : (
    <ShipmentsScreen {...props} />
  );
};

export default HomeScreen;
