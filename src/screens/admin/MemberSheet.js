import { useState } from 'react';
import {
  AppText,
  ConfirmDialog,
  ListRow,
  SectionHeading,
  Sheet,
  showToast,
} from '../../components';
import { t } from '../../domain/language';
import { roleName, roles } from '../../domain/roles';
import {
  changeRole,
  removeMember,
  resetMember,
} from '../../store/actions/admin';
import { useUser, useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import roleDuties from './roleDuties';

const MemberSheet = ({ member, onLink, onCorrect, onChanged, onClose }) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [isRemoving, setRemoving] = useState(false);
  const { id, name } = member;
  const resetLabel = member.invited
    ? t('New invite link')
    : t('Reset password');

  const giveRole = async role => {
    await changeRole(workspace, id, role);
    showToast(
      t('{name}’s role is now {role}', {
        name,
        role: roleName(role).toLowerCase(),
      }),
    );
    onChanged();
  };

  return (
    <Sheet visible title={name} onClose={onClose}>
      <AppText variant="label">{member.email}</AppText>
      <ListRow
        plain
        icon="link-variant"
        title={resetLabel}
        onPress={async () => onLink(await resetMember(workspace, id))}
      />
      <ListRow
        plain
        icon="pencil-outline"
        title={t('Correct name or e-mail')}
        onPress={onCorrect}
      />
      {/* Another admin does these, so that nobody locks themselves out. */}
      {id !== user.id && (
        <>
          <ListRow
            plain
            icon="account-remove-outline"
            title={t('Remove from crew')}
            color={colors.danger}
            onPress={() => setRemoving(true)}
          />
          <SectionHeading title={t('Role')} />
          {roles.map(role => (
            <ListRow
              key={role}
              title={roleName(role)}
              subtitle={t(roleDuties[role])}
              selected={role === member.role}
              onPress={() => giveRole(role)}
            />
          ))}
        </>
      )}
      <ConfirmDialog
        visible={isRemoving}
        danger
        title={t('Remove {name}?', { name })}
        message={t(
          'They leave their shipments and rolls. When their phone next has a signal, it hands in any unsent work for you to review, and then clears itself. What they have signed stays.',
        )}
        confirmLabel={t('Remove')}
        onConfirm={() => removeMember(workspace, id)}
        onClose={() => setRemoving(false)}
        onDone={onChanged}
      />
    </Sheet>
  );
};

export default MemberSheet;
