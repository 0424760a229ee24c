import * as v from 'valibot';
import {
  AppText,
  PillButton,
  Sheet,
  showToast,
  TextField,
  useForm,
} from '../../components';
import { memberSchema } from '../../domain/accounts/schemas';
import { t } from '../../domain/language';
import { correctMember } from '../../store/actions/admin';
import { useWorkspace } from '../../store/workspace';

const detailsSchema = v.omit(memberSchema, ['role']);

const MemberDetailsSheet = ({
  member: { id, name, email },
  onChanged,
  onClose,
}) => {
  const workspace = useWorkspace();
  const form = useForm(detailsSchema, { name, email });

  const save = form.submit(async details => {
    await correctMember(workspace, id, details);
    showToast(t('Details saved'));
    onChanged();
  });

  return (
    <Sheet
      visible
      title={t('Name and e-mail')}
      onClose={onClose}
      footer={<PillButton label={t('Save')} onPress={save} />}
    >
      <TextField label={t('Name')} kind="name" {...form.field('name')} />
      <TextField label={t('E-mail')} kind="email" {...form.field('email')} />
      <AppText variant="label">
        {t(
          'They sign in with the new address and the same password or link. Signed paperwork stays as it is.',
        )}
      </AppText>
    </Sheet>
  );
};

export default MemberDetailsSheet;
