import { useEffect, useMemo, useRef, useState } from 'react';
import { any } from 'valibot';
import {
  Notice,
  PillFooter,
  Screen,
  showError,
  SignaturePad,
  TextField,
  useForm,
} from '../../components';
import {
  unprintableCharacters,
  unprintableNotice,
} from '../../domain/documents/index';
import { counted } from '../../domain/plural';
import { turnOf } from '../../store/actions/signingFlow';
import ConsentCard from './ConsentCard';
import DocumentReader from './DocumentReader';
import SigningSummary from './SigningSummary';

// One party's turn to sign. It is mounted anew for the next.
const SignStep = ({
  frame,
  flow,
  position,
  isReading,
  onReading,
  ...reading
}) => {
  const { state } = reading;
  const { sitting, signings, absentPhotos } = state;
  const signer = sitting.signers[signings.length];
  const turn = turnOf(state);
  // The rules of signing check the entry, and name the field at fault.
  const form = useForm(
    any(),
    state.entry ?? { signerName: signer.name, consent: false, strokes: '' },
  );
  const { values, dirty } = form;
  const [wasEdited, setEdited] = useState(false);
  if (dirty && !wasEdited) {
    setEdited(true);
  }

  useEffect(() => {
    if (wasEdited) {
      flow.noteEntry(turn, values).catch(showError);
    }
  }, [flow, turn, values, wasEdited]);

  // On a small phone the pad starts out of view.
  const page = useRef(null);
  const wantsPad = values.consent || Boolean(form.errors.consent);
  const padError = form.errors.strokes;
  useEffect(() => {
    if (wantsPad) {
      page.current?.scrollToEnd({ animated: false });
    }
  }, [wantsPad, padError]);

  const lacking = useMemo(
    () => unprintableCharacters(sitting.documents.map(one => one.snapshot)),
    [sitting],
  );
  const unprintable = unprintableNotice([
    lacking,
    values.signerName,
    signings.map(signing => signing.signerName),
  ]);

  if (isReading) {
    const close = () => onReading(false);
    return (
      <Screen
        {...frame}
        title="The whole document"
        scroll={false}
        onBack={close}
        footer={
          <PillFooter primary={{ label: 'Back to signing', onPress: close }} />
        }
      >
        <DocumentReader {...reading} />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      title="Please review and sign"
      scrollRef={page}
      footer={
        <PillFooter
          secondary={
            sitting.request.refusal
              ? { label: 'Start over', onPress: flow.cancelRefusal }
              : { label: 'Can’t sign', onPress: flow.beginRefusal }
          }
          primary={{
            label: 'Accept',
            onPress: form.submit(entry => flow.accept(turn, entry, position)),
          }}
        />
      }
    >
      {signings.length === 0 && sitting.signers.length > 1 && (
        <Notice icon="draw-pen" message={`${signer.name} signs first.`} />
      )}
      {signings.length > 0 && (
        <Notice
          tone="success"
          message={`${signings[0].signerName} has signed. ${signer.name} is next.`}
        />
      )}
      <SigningSummary {...reading} onRead={() => onReading(true)} />
      {absentPhotos > 0 && (
        <Notice
          tone="warning"
          message={`${counted(absentPhotos, 'photo')} not on this phone. The PDF shows a placeholder for each.`}
        />
      )}
      <TextField
        inline
        kind="name"
        label="Name"
        {...form.field('signerName')}
      />
      {unprintable && <Notice tone="warning" message={unprintable} />}
      <ConsentCard documents={sitting.documents} {...form.field('consent')} />
      <SignaturePad
        caption={`${signer.label} · ${signings.length + 1} of ${sitting.signers.length}`}
        {...form.field('strokes')}
      />
    </Screen>
  );
};

export default SignStep;
