import { PillButton, Sheet, TextField, useForm } from '../../components';
import { keySchema } from '../../domain/accounts/schemas';
import { t } from '../../domain/language';

const NewKeySheet = ({ onCreate, onClose }) => {
  const form = useForm(keySchema, { name: '' });
  const submit = form.submit(({ name }) => onCreate(name));
  return (
    <Sheet
      visible
      title={t('New key')}
      onClose={onClose}
      footer={<PillButton label={t('Make key')} onPress={submit} />}
    >
      <TextField
        label={t('Name')}
        hint={t('Say which app will use it.')}
        {...form.field('name')}
      />
    </Sheet>
  );
};

export default NewKeySheet;
