import { useEffect, useMemo, useRef, useState } from 'react';
import { any } from 'valibot';
import {
  Checkbox,
  Notice,
  PillFooter,
  Screen,
  showError,
  SignaturePad,
  TextField,
  useForm,
} from '../../components';
import { inLanguage } from '../../components/language';
import {
  unprintableCharacters,
  unprintableNotice,
} from '../../domain/documents/index';
import { phrase } from '../../domain/documents/phrase';
import {
  buildBlankEntry,
  findSigner,
  findTurn,
} from '../../domain/documents/signingState';
import { getAppLanguage } from '../../domain/documents/speaker';
import ConsentCard from './ConsentCard';
import SigningSummary from './SigningSummary';

// One party's turn to sign. It is mounted anew for the next.
const SignStep = ({ frame, reading, position, onRead }) => {
  const { job, state, flow, review, language, say } = reading;
  const { sitting, signings } = state;
  const signer = findSigner(state);
  const turn = findTurn(state);
  const words = (key, facts) =>
    say(phrase(key, { name: signer.name, ...facts }));
  // The rules of signing check the entry, and name the field at fault.
  const form = useForm(any(), { ...buildBlankEntry(state), ...state.entry });
  const { values, dirty } = form;
  const [wasEdited, setEdited] = useState(false);
  if (dirty && !wasEdited) {
    setEdited(true);
  }
  const field = name => {
    const { error, ...rest } = form.field(name);
    const isTranslated =
      error && (language !== 'en' || getAppLanguage() !== 'en');
    return { ...rest, error: isTranslated ? words(`fix.${name}`) : error };
  };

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

  // It reads every line, so it must not follow each stroke of the pen.
  const lacking = useMemo(
    () => unprintableCharacters(sitting.documents.map(one => one.snapshot)),
    [sitting],
  );
  const unprintable = inLanguage(language, () =>
    unprintableNotice([
      lacking,
      values.signerName,
      signings.map(signing => signing.signerName),
    ]),
  );
  const unseenCount = review.unseenPhotoIds.length;

  return (
    <Screen
      {...frame}
      title={words('review.signTitle')}
      scrollRef={page}
      footer={
        <PillFooter
          secondary={
            sitting.request.refusal
              ? {
                  label: words('review.startOver'),
                  onPress: flow.cancelRefusal,
                }
              : {
                  label: words('review.cannotSign'),
                  onPress: flow.beginRefusal,
                }
          }
          primary={{
            label: words('review.accept'),
            onPress: form.submit(entry => flow.accept(turn, entry, position)),
          }}
        />
      }
    >
      {signings.length === 0 && sitting.signers.length > 1 && (
        <Notice icon="draw-pen" message={words('sign.first')} />
      )}
      {signings.length > 0 && (
        <Notice
          tone="success"
          message={words('sign.next', { signed: signings[0].signerName })}
        />
      )}
      <SigningSummary reading={reading} onRead={onRead} />
      {unseenCount > 0 && (
        <Notice
          tone="warning"
          message={words('sign.unseenPhotos', { count: unseenCount })}
        />
      )}
      {signer.role === 'customer' && (
        <Checkbox
          label={words('agent.choice', { name: job.shipment.customerName })}
          value={values.isAgent}
          onChange={isAgent =>
            form.setValues({
              isAgent,
              signerName: isAgent ? (state.agent?.name ?? '') : signer.name,
            })
          }
        />
      )}
      <TextField
        inline
        kind="name"
        label={words('sign.name')}
        {...field('signerName')}
      />
      {values.isAgent && (
        <TextField
          label={words('agent.relation')}
          hint={words('agent.hint')}
          {...field('relation')}
        />
      )}
      {unprintable && <Notice tone="warning" message={unprintable} />}
      <ConsentCard review={review} say={say} {...field('consent')} />
      <SignaturePad
        caption={words('sign.turn', {
          party: signer.label,
          turn: signings.length + 1,
          turns: sitting.signers.length,
        })}
        {...field('strokes')}
      />
    </Screen>
  );
};

export default SignStep;
