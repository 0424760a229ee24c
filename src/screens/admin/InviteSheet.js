import {
  AppText,
  ChipGroup,
  PillButton,
  Sheet,
  TextField,
  useForm,
} from '../../components';
import { memberSchema } from '../../domain/accounts/schemas';
import { roleName, roles } from '../../domain/roles';
import roleDuties from './roleDuties';

const roleOptions = roles.map(value => ({ value, label: roleName(value) }));

const InviteSheet = ({ member, onInvite, onClose }) => {
  const { name = '', email = '', role = 'packer' } = member;
  const form = useForm(memberSchema, { name, email, role });
  return (
    <Sheet
      visible
      title="Invite a crew member"
      onClose={onClose}
      footer={
        <PillButton label="Make invite link" onPress={form.submit(onInvite)} />
      }
    >
      <TextField label="Name" kind="name" {...form.field('name')} />
      <TextField label="E-mail" kind="email" {...form.field('email')} />
      <ChipGroup label="Role" options={roleOptions} {...form.field('role')} />
      <AppText variant="label">{roleDuties[form.values.role]}</AppText>
    </Sheet>
  );
};

export default InviteSheet;
