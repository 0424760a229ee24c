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
    showToast('Details saved');
    onChanged();
  });

  return (
    <Sheet
      visible
      title="Name and e-mail"
      onClose={onClose}
      footer={<PillButton label="Save" onPress={save} />}
    >
      <TextField label="Name" kind="name" {...form.field('name')} />
      <TextField label="E-mail" kind="email" {...form.field('email')} />
      <AppText variant="label">
        They sign in with the new address and the same password or link. Signed
        paperwork stays as it is.
      </AppText>
    </Sheet>
  );
};

export default MemberDetailsSheet;
