import { useEffect, useState } from 'react';
import { hideError, Loading, Screen } from '../../components';
import { GuestLanguageContext, inLanguage } from '../../components/language';
import {
  chooseReadingLanguage,
  findTurn,
} from '../../domain/documents/signingState';
import { t } from '../../domain/language';
import { useLatestPosition, useSigningFlow } from '../../store/signing';
import withJob from '../withJob';
import BriefingStep from './BriefingStep';
import HaltedStep from './HaltedStep';
import RefusalStep from './RefusalStep';
import RemarkSheet from './RemarkSheet';
import ReviewStep from './ReviewStep';
import SignedStep from './SignedStep';
import SigningLock from './SigningLock';
import SignStep from './SignStep';
import useReading from './useReading';
import ValueSheet from './ValueSheet';

const SigningScreen = ({ navigation, route, job }) => {
  const { shipmentId, handOffId } = route.params;
  const [state, flow] = useSigningFlow(job, route.params);
  const position = useLatestPosition();
  const [remarkSubject, setRemarkSubject] = useState(null);
  const [valuedLine, setValuedLine] = useState(null);
  const [isReading, setReading] = useState(false);
  const { step } = state;
  if (isReading && step !== 'sign') {
    setReading(false);
  }
  // An error on one page says nothing about the next.
  useEffect(hideError, [step]);
  const reading = useReading(job, state, flow, {
    onRemark: setRemarkSubject,
    onValue: setValuedLine,
  });

  const language = chooseReadingLanguage(state);
  const leave = () => navigation.goBack();
  const frame = state.isLocked
    ? {
        actions: [
          {
            icon: 'lock-outline',
            label: inLanguage(language, () => t('Crew: unlock')),
            onPress: leave,
          },
        ],
      }
    : { onBack: leave };
  const shared = { frame, job, state, flow };

  const open = (screen, params) =>
    navigation.navigate(screen, { shipmentId, ...params });
  // The hand-off's screens underneath have nothing left to show.
  const finish = () =>
    handOffId || state.request.purpose === 'inventoryAndPickup'
      ? navigation.popTo('Shipment', { shipmentId })
      : leave();

  return (
    <GuestLanguageContext
      value={
        state.isLocked || step === 'refusal' || step === 'sign'
          ? language
          : null
      }
    >
      {step === 'opening' && (
        <Screen {...frame} title={t('Signing')}>
          <Loading />
        </Screen>
      )}
      {step === 'briefing' && (
        <BriefingStep
          {...shared}
          onOpenItem={itemId => open('ItemEditor', { itemId })}
          onGetWork={() => open('GetWork')}
        />
      )}
      {(step === 'review' || isReading) && (
        <ReviewStep
          frame={frame}
          reading={reading}
          onBackToSigning={isReading && (() => setReading(false))}
        />
      )}
      {step === 'sign' && !isReading && (
        <SignStep
          key={findTurn(state)}
          frame={frame}
          reading={reading}
          position={position}
          onRead={() => setReading(true)}
        />
      )}
      {step === 'refusal' && <RefusalStep frame={frame} reading={reading} />}
      {step === 'halted' && <HaltedStep {...shared} onLeave={leave} />}
      {step === 'signed' && (
        <SignedStep
          {...shared}
          onOpenDocument={documentId => open('Document', { documentId })}
          onDone={finish}
        />
      )}
      {remarkSubject && reading && (
        <RemarkSheet
          subject={remarkSubject}
          reading={reading}
          onClose={() => setRemarkSubject(null)}
        />
      )}
      {valuedLine && reading && (
        <ValueSheet
          line={valuedLine}
          reading={reading}
          onClose={() => setValuedLine(null)}
        />
      )}
      <SigningLock isLocked={state.isLocked} onStop={flow.stop} />
    </GuestLanguageContext>
  );
};

export default withJob(SigningScreen);
