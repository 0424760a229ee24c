import * as v from 'valibot';
import { PillFooter, Sheet, TextField, useForm } from '../../components';
import { t } from '../../domain/language';
import { placement } from '../../domain/records/schemas/handOffs';

const schema = v.pick(placement, ['place']);

const PlaceSheet = ({ title, hint, place = '', onSave, onClose }) => {
  const form = useForm(schema, { place });
  const save = form.submit(async values => {
    await onSave(values.place);
    onClose();
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<PillFooter primary={{ label: t('Save'), onPress: save }} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('Vault or place')}
        placeholder={t('14, or Sofa rack')}
        hint={hint}
        onSubmit={save}
        {...form.field('place')}
      />
    </Sheet>
  );
};

export default PlaceSheet;
