import { PillButton, Sheet, TextField, useForm } from '../../components';
import { keySchema } from '../../domain/accounts/schemas';

const NewKeySheet = ({ onCreate, onClose }) => {
  const form = useForm(keySchema, { name: '' });
  const submit = form.submit(({ name }) => onCreate(name));
  return (
    <Sheet
      visible
      title="New key"
      onClose={onClose}
      footer={<PillButton label="Make key" onPress={submit} />}
    >
      <TextField
        label="Name"
        hint="Say which app will use it."
        {...form.field('name')}
      />
    </Sheet>
  );
};

export default NewKeySheet;
