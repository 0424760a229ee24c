import { Checkbox, ChipGroup, Dropdown, TextField } from '../../components';
import {
  buildBlankReceiver,
  listPossibleReceivers,
} from '../../domain/custody/checkOff/startForm';
import { receiverKinds } from '../../domain/custody';

const KIND_NAMES = {
  crew: 'Our crew',
  customer: 'Customer',
  outside: 'Outside party',
};

const ReceiverFields = ({ job, form }) => {
  const { event, from, kind } = form.values;
  return (
    <>
      <ChipGroup
        label="Who receives it?"
        options={receiverKinds[event].map(value => ({
          value,
          label: KIND_NAMES[value],
        }))}
        value={kind}
        onChange={next =>
          next !== kind && form.setValues(buildBlankReceiver(job, event, next))
        }
      />
      {kind === 'crew' ? (
        <Dropdown
          label="Receiver"
          options={listPossibleReceivers(job, from).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          {...form.field('userId')}
        />
      ) : (
        <TextField
          label="Receiver’s name"
          kind="name"
          hint={
            kind === 'customer'
              ? 'Change it if someone else signs for them.'
              : undefined
          }
          {...form.field('name')}
        />
      )}
      {kind === 'outside' && (
        <TextField
          label="Company"
          kind="name"
          placeholder="A warehouse or another carrier"
          {...form.field('company')}
        />
      )}
      {event !== 'delivery' && (
        <Checkbox label="Into storage" {...form.field('storage')} />
      )}
    </>
  );
};

export default ReceiverFields;
