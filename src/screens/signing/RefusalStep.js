import { any } from 'valibot';
import {
  Card,
  ChipGroup,
  Notice,
  PillFooter,
  Screen,
  TextField,
  useForm,
} from '../../components';
import { partyName } from '../../domain/custody/index';

const REASONS = [
  { value: 'refused', label: 'Refuses to sign' },
  { value: 'absent', label: 'Is not here' },
];

const RefusalStep = ({ frame, state, flow }) => {
  const { sitting, request, notice } = state;
  const form = useForm(any(), {
    side: sitting.parties.find(party => party.role !== 'crew')?.side,
    reason: undefined,
    note: '',
  });
  const outcome = request.handOffId
    ? 'The hand-off stays open, and custody does not move.'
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
      {notice && <Notice tone="warning" message={notice} />}
      <Card>
        <ChipGroup
          label="Who can’t sign?"
          options={sitting.parties.map(party => ({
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
