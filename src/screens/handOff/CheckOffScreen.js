import { EmptyState, Screen } from '../../components';
import { handOffName } from '../../domain/custody';
import { requireOpen } from '../../domain/custody/handOffs';
import { t } from '../../domain/language';
import { lastName } from '../../domain/orders/names';
import { CheckOffContext, useNewCheckOff } from '../../store/handOffs';
import withJob from '../withJob';
import CheckOff from './CheckOff';

const whyClosed = (job, handOffId) => {
  try {
    requireOpen(job, handOffId);
    return null;
  } catch (error) {
    return error.message;
  }
};

// Another phone may sign or cancel the hand-off while this one is checking.
const CheckOffScreen = ({ job, navigation, route }) => {
  const { shipmentId, handOffId } = route.params;
  const checkOff = useNewCheckOff(shipmentId, handOffId);
  const { customerName } = job.shipment;
  const title = `${handOffName(checkOff.handOff)} · ${lastName(customerName)}`;
  const reason = whyClosed(job, handOffId);

  return reason ? (
    <Screen title={title} onBack={navigation.goBack}>
      <EmptyState
        icon="lock-outline"
        title={reason}
        action={{
          label: t('See who has custody'),
          onPress: () => navigation.popTo('HandOff', { shipmentId }),
        }}
      />
    </Screen>
  ) : (
    <CheckOffContext.Provider value={checkOff}>
      <CheckOff key={handOffId} title={title} />
    </CheckOffContext.Provider>
  );
};

export default withJob(CheckOffScreen);
