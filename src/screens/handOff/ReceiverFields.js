import { Checkbox, ChipGroup, Dropdown, TextField } from '../../components';
import {
  buildBlankReceiver,
  listPossibleReceivers,
} from '../../domain/custody/checkOff/startForm';
import { receiverKinds } from '../../domain/custody';
import { english, t } from '../../domain/language';

const KIND_NAMES = {
  crew: english('Our crew'),
  customer: english('Customer'),
  outside: english('Outside party'),
};

const ReceiverFields = ({ job, form }) => {
  const { event, from, kind } = form.values;
  return (
    <>
      <ChipGroup
        label={t('Who receives it?')}
        options={receiverKinds[event].map(value => ({
          value,
          label: t(KIND_NAMES[value]),
        }))}
        value={kind}
        onChange={next =>
          next !== kind && form.setValues(buildBlankReceiver(job, event, next))
        }
      />
      {kind === 'crew' ? (
        <Dropdown
          label={t('Receiver')}
          options={listPossibleReceivers(job, from).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          {...form.field('userId')}
        />
      ) : (
        <TextField
          label={t('Receiver’s name')}
          kind="name"
          hint={
            kind === 'customer'
              ? t('Change it if someone else signs for them.')
              : undefined
          }
          {...form.field('name')}
        />
      )}
      {kind === 'outside' && (
        <TextField
          label={t('Company')}
          kind="name"
          placeholder={t('A warehouse or another carrier')}
          {...form.field('company')}
        />
      )}
      {event !== 'delivery' && (
        <Checkbox label={t('Into storage')} {...form.field('storage')} />
      )}
    </>
  );
};

export default ReceiverFields;
