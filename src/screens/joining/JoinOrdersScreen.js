import { useState } from 'react';
import {
  ConfirmDialog,
  Notice,
  PillFooter,
  Screen,
  showToast,
} from '../../components';
import { t } from '../../domain/language';
import { joinOrders } from '../../store/actions/joinOrders';
import { useDirectory, useWorkspace } from '../../store/workspace';
import OfficeOrderChooser from './OfficeOrderChooser';
import OrderFacts from './OrderFacts';

const describeDetails = (local, office) =>
  local.signed
    ? t(
        'The customer, addresses and date that were signed stand. Signed documents do not change, and go on showing the number that they were signed under.',
      )
    : t('The customer, addresses and date of {number} stand.', {
        number: office.number,
      });

// Without an `officeId`, the admin first finds the office's order.
const JoinOrdersScreen = ({ navigation, route }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const [isAsking, setAsking] = useState(false);
  const { localId, officeId } = route.params;
  const local = directory.get('shipments', localId);
  const office = directory.get('shipments', officeId);

  const finish = () => {
    showToast(
      t('{local} is now part of {office}', {
        local: local.number,
        office: office.number,
      }),
    );
    navigation.goBack();
  };

  return (
    <Screen
      title={t('Join two orders')}
      onBack={navigation.goBack}
      footer={
        local &&
        office && (
          <PillFooter
            secondary={{
              label: t('Another order'),
              onPress: () => navigation.setParams({ officeId: undefined }),
            }}
            primary={{
              label: t('Join orders'),
              onPress: () => setAsking(true),
            }}
          />
        )
      }
    >
      {local && <OrderFacts caption={t('The crew’s order')} order={local} />}
      {local && !office && (
        <OfficeOrderChooser
          local={local}
          onChoose={id => navigation.setParams({ officeId: id })}
        />
      )}
      {local && office && (
        <>
          <OrderFacts caption={t('The office’s order')} order={office} />
          <Notice
            icon="call-merge"
            title={t('Everything goes under {number}', {
              number: office.number,
            })}
            message={[
              t(
                'That includes work still on phones with no signal. Either number or barcode will find it.',
              ),
              describeDetails(local, office),
            ].join(' ')}
          />
          <ConfirmDialog
            visible={isAsking}
            title={t('Are these the same move?')}
            message={t('{local} and {office} cannot be parted again.', {
              local: local.number,
              office: office.number,
            })}
            confirmLabel={t('Join them')}
            workingMessage={t('Joining…')}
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
