import { useMemo, useState } from 'react';
import { Loading, Screen } from '../../components';
import { turnOf } from '../../store/actions/signingFlow';
import { useLatestPosition, useSigningFlow } from '../../store/signing';
import withJob from '../withJob';
import BriefingStep from './BriefingStep';
import HaltedStep from './HaltedStep';
import RefusalStep from './RefusalStep';
import RemarkSheet from './RemarkSheet';
import { reviewOf } from './reviewRows';
import ReviewStep from './ReviewStep';
import SignedStep from './SignedStep';
import SignStep from './SignStep';
import useSigningLock from './useSigningLock';

const SigningScreen = ({ navigation, route, job }) => {
  const { shipmentId, handOffId } = route.params;
  const [state, flow] = useSigningFlow(job, route.params);
  const position = useLatestPosition();
  const lockDialog = useSigningLock(state.isLocked, flow.stop);
  const [remarkRow, setRemarkRow] = useState(null);
  const [isReading, setReading] = useState(false);
  const { sitting, step } = state;
  if (isReading && step !== 'sign') {
    setReading(false);
  }
  const { contents } = job;
  const review = useMemo(
    () => sitting && reviewOf(sitting, id => contents.get('items', id).name),
    [sitting, contents],
  );

  const leave = () => navigation.goBack();
  const frame = state.isLocked
    ? {
        actions: [
          { icon: 'lock-outline', label: 'Crew: unlock', onPress: leave },
        ],
      }
    : { onBack: leave };
  const shared = { frame, job, state, flow };
  const reading = { ...shared, review, onRemark: setRemarkRow };

  const open = (screen, params) =>
    navigation.navigate(screen, { shipmentId, ...params });
  // The hand-off's screens underneath have nothing left to show.
  const finish = () =>
    handOffId || state.request.purpose === 'inventoryAndPickup'
      ? navigation.popTo('Shipment', { shipmentId })
      : leave();

  return (
    <>
      {step === 'opening' && (
        <Screen {...frame} title="Signing">
          <Loading />
        </Screen>
      )}
      {step === 'briefing' && (
        <BriefingStep
          {...shared}
          onOpenItem={itemId => open('ItemEditor', { itemId })}
        />
      )}
      {step === 'review' && <ReviewStep key={sitting.id} {...reading} />}
      {step === 'sign' && (
        <SignStep
          key={turnOf(state)}
          {...reading}
          position={position}
          isReading={isReading}
          onReading={setReading}
        />
      )}
      {step === 'refusal' && <RefusalStep {...shared} />}
      {step === 'halted' && <HaltedStep {...shared} onLeave={leave} />}
      {step === 'signed' && (
        <SignedStep
          {...shared}
          onOpenDocument={documentId => open('Document', { documentId })}
          onDone={finish}
        />
      )}
      {remarkRow && sitting && (
        <RemarkSheet
          row={remarkRow}
          state={state}
          flow={flow}
          onClose={() => setRemarkRow(null)}
        />
      )}
      {lockDialog}
    </>
  );
};

export default withJob(SigningScreen);
