import { CommonActions, StackActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import TablePane from '../screens/office/TablePane';
import { useAttention } from '../store/office';
import { colors, size } from '../theme';
import { findTabName } from './addresses';
import InLanguage from './InLanguage';
import { OfficeAttentionContext, useIsOffice } from './officeLayout';
import OfficeRail from './OfficeRail';

// A customer may be at the screen, and must see no other's job.
const SIGNING = 'Signing';

const LONGEST_TRAIL = 12;

// A document needs the width to be read.
const isBesideTable = ({ name, params }) =>
  (Boolean(params?.shipmentId) && name !== 'Document') ||
  name === 'OrderForm' ||
  name === 'JoinOrders';

// Puts the rail and the table of shipments beside the app's screens. Those keep
// their place in the tree, so a change of width loses nothing typed.
const OfficeFrame = ({ navigation, state, children }) => {
  const isOffice = useIsOffice();
  const attention = useAttention({ isWanted: isOffice });
  const routes = state?.routes ?? [];
  const tabName = state && findTabName(state);
  const top = routes.length > 1 ? routes[routes.length - 1] : null;
  const isFramed =
    isOffice && Boolean(state) && !routes.some(({ name }) => name === SIGNING);
  const showsTable =
    isFramed && (top ? isBesideTable(top) : tabName === 'Shipments');

  // Each page goes on top, so that Back retraces the admin's steps. Covered
  // screens stay in memory, so a long trail is dropped.
  const open = (name, params) => {
    const root = navigation.getRootState();
    if (top?.name === name && top.params?.shipmentId === params?.shipmentId) {
      return;
    }
    navigation.dispatch({
      ...(root.routes.length < LONGEST_TRAIL
        ? StackActions.push(name, params)
        : CommonActions.reset({
            ...root,
            index: 1,
            routes: [root.routes[0], { name, params }],
          })),
      target: root.key,
    });
  };

  return (
    <View style={styles.frame}>
      {isFramed && (
        <InLanguage>
          <OfficeRail
            tabName={showsTable ? 'Shipments' : tabName}
            pageName={top?.name}
            onTab={screen =>
              navigation.navigate('Tabs', { screen }, { pop: true })
            }
            onPage={open}
          />
        </InLanguage>
      )}
      {isOffice && (
        <View style={showsTable ? styles.table : styles.hidden}>
          <InLanguage>
            <TablePane
              attention={attention}
              openId={top?.params?.shipmentId}
              onOpen={({ id }) => open('Shipment', { shipmentId: id })}
              onNewOrder={() => open('OrderForm')}
            />
          </InLanguage>
        </View>
      )}
      <View style={showsTable ? styles.pane : styles.whole}>
        <OfficeAttentionContext value={attention}>
          {children}
        </OfficeAttentionContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  table: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  hidden: { display: 'none' },
  pane: { width: '35%', maxWidth: size.readable },
  whole: { flex: 1 },
});

export default OfficeFrame;
