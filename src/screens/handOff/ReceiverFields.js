import { ChipGroup, Dropdown, TextField } from '../../components';
import {
  nameToOffer,
  possibleReceivers,
} from '../../domain/custody/checkOff/receivers';
import { receiverKinds } from '../../domain/custody';

const KIND_NAMES = {
  crew: 'Our crew',
  customer: 'Customer',
  outside: 'Outside party',
};

const ReceiverFields = ({ job, form }) => {
  const { event, kind } = form.values;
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
          next !== kind &&
          form.setValues({ kind: next, name: nameToOffer(job, next) })
        }
      />
      {kind === 'crew' ? (
        <Dropdown
          label="Receiver"
          options={possibleReceivers(job).map(({ id, name }) => ({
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
    </>
  );
};

export default ReceiverFields;
