import { useEffect } from 'react';
import { any } from 'valibot';
import {
  Card,
  ChipGroup,
  Notice,
  PillFooter,
  Screen,
  showError,
  TextField,
  useForm,
} from '../../components';
import { partyName } from '../../domain/custody/index';
import { listAbsentable } from '../../domain/documents/plans';
import { sayInEnglish } from '../../domain/documents/speaker';
import NewsNotice from './NewsNotice';

const REASONS = [
  { value: 'refused', label: 'Refuses to sign' },
  { value: 'absent', label: 'Is not here' },
];

const RefusalStep = ({ frame, state, flow }) => {
  const { sitting, request, news, refusalEntry } = state;
  const parties = listAbsentable(sitting.parties, sitting.user);
  const form = useForm(any(), {
    side: parties[0].side,
    reason: undefined,
    note: '',
    ...refusalEntry,
  });
  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) {
      flow.noteRefusal(values).catch(showError);
    }
  }, [flow, values, dirty]);
  const outcome = ['handOff', 'inventoryAndPickup'].includes(request.purpose)
    ? 'The hand-off stays open for that signature. Later hand-offs can go ahead, and will say that this one is not signed.'
    : 'The paperwork stays unsigned, and can be signed later.';

  return (
    <Screen
      {...frame}
      title="Can’t sign"
      footer={
        <PillFooter
          secondary={{
            label: 'Cancel',
            onPress: frame.onBack ?? flow.cancelRefusal,
          }}
          primary={{
            label: 'Continue',
            onPress: form.submit(flow.recordRefusal),
          }}
        />
      }
    >
      <NewsNotice news={news} say={sayInEnglish} />
      <Card>
        <ChipGroup
          label="Who can’t sign?"
          options={parties.map(party => ({
            value: party.side,
            label: partyName(party),
          }))}
          {...form.field('side')}
        />
        <ChipGroup label="Why?" options={REASONS} {...form.field('reason')} />
      </Card>
      <TextField
        multiline
        label="What happened (optional)"
        {...form.field('note')}
      />
      <Notice
        message={`The crew alone signs an exception report that records this. ${outcome}`}
      />
    </Screen>
  );
};

export default RefusalStep;
