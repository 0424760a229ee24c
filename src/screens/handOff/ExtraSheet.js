import * as v from 'valibot';
import { PillFooter, Sheet, TextField, useForm } from '../../components';
import { t } from '../../domain/language';
import { extraFields } from '../../domain/records/schemas/handOffs';
import { addExtra } from '../../store/actions/handOffs';
import { useCheckOff } from '../../store/handOffs';
import MatchChoices from './MatchChoices';

const schema = v.object({ description: extraFields.description });
const BLANK = { description: '' };

// Logs a piece with no tag, then offers to match it. It stays mounted, so a
// description survives the sheet being closed.
const ExtraSheet = ({ visible, extraId, onLogged, onClose }) => {
  const { workspace, handOff } = useCheckOff();
  const form = useForm(schema, BLANK);
  const save = form.submit(async fields => {
    const [{ id }] = await addExtra(workspace, handOff, fields);
    form.reset();
    onLogged(id);
  });

  return (
    <Sheet
      visible={visible}
      title={t('Extra piece')}
      unsaved={false}
      onClose={onClose}
    >
      {extraId ? (
        <MatchChoices extraId={extraId} onDone={onClose} />
      ) : (
        <>
          <TextField
            autoFocus
            label={t('What is it?')}
            hint={t(
              'A piece with no tag, or with a tag that is not on the list.',
            )}
            onSubmit={save}
            {...form.field('description')}
          />
          <PillFooter primary={{ label: t('Log it'), onPress: save }} />
        </>
      )}
    </Sheet>
  );
};

export default ExtraSheet;
