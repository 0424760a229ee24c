import { useState } from 'react';
import {
  ConfirmDialog,
  Notice,
  PillFooter,
  Screen,
  showToast,
} from '../../components';
import { joinOrders } from '../../store/actions/joinOrders';
import { useDirectory, useWorkspace } from '../../store/workspace';
import OfficeOrderChooser from './OfficeOrderChooser';
import OrderFacts from './OrderFacts';

const describeDetails = (local, office) =>
  local.signed
    ? 'The customer, addresses and date that were signed stand. Signed documents do not change, and go on showing the number that they were signed under.'
    : `The customer, addresses and date of ${office.number} stand.`;

// Without an `officeId`, the admin first finds the office's order.
const JoinOrdersScreen = ({ navigation, route }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const [isAsking, setAsking] = useState(false);
  const { localId, officeId } = route.params;
  const local = directory.get('shipments', localId);
  const office = directory.get('shipments', officeId);

  const finish = () => {
    showToast(`${local.number} is now part of ${office.number}`);
    navigation.goBack();
  };

  return (
    <Screen
      title="Join two orders"
      onBack={navigation.goBack}
      footer={
        local &&
        office && (
          <PillFooter
            secondary={{
              label: 'Another order',
              onPress: () => navigation.setParams({ officeId: undefined }),
            }}
            primary={{ label: 'Join orders', onPress: () => setAsking(true) }}
          />
        )
      }
    >
      {local && <OrderFacts caption="The crew’s order" order={local} />}
      {local && !office && (
        <OfficeOrderChooser
          local={local}
          onChoose={id => navigation.setParams({ officeId: id })}
        />
      )}
      {local && office && (
        <>
          <OrderFacts caption="The office’s order" order={office} />
          <Notice
            icon="call-merge"
            title={`Everything goes under ${office.number}`}
            message={`That includes work still on phones with no signal. Either number or barcode will find it. ${describeDetails(local, office)}`}
          />
          <ConfirmDialog
            visible={isAsking}
            title="Are these the same move?"
            message={`${local.number} and ${office.number} cannot be parted again.`}
            confirmLabel="Join them"
            workingMessage="Joining…"
            onConfirm={() => joinOrders(workspace, { localId, officeId })}
            onClose={() => setAsking(false)}
            onDone={finish}
          />
        </>
      )}
    </Screen>
  );
};

export default JoinOrdersScreen;
