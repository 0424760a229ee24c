import {
  AppText,
  ChipGroup,
  PillButton,
  Sheet,
  TextField,
  useForm,
} from '../../components';
import { memberSchema } from '../../domain/accounts/schemas';
import { t } from '../../domain/language';
import { roleName, roles } from '../../domain/roles';
import roleDuties from './roleDuties';

const InviteSheet = ({ member, onInvite, onClose }) => {
  const { name = '', email = '', role = 'packer' } = member;
  const form = useForm(memberSchema, { name, email, role });
  return (
    <Sheet
      visible
      title={t('Invite a crew member')}
      onClose={onClose}
      footer={
        <PillButton
          label={t('Make invite link')}
          onPress={form.submit(onInvite)}
        />
      }
    >
      <TextField label={t('Name')} kind="name" {...form.field('name')} />
      <TextField label={t('E-mail')} kind="email" {...form.field('email')} />
      <ChipGroup
        label={t('Role')}
        options={roles.map(value => ({ value, label: roleName(value) }))}
        {...form.field('role')}
      />
      <AppText variant="label">{t(roleDuties[form.values.role])}</AppText>
    </Sheet>
  );
};

export default InviteSheet;
