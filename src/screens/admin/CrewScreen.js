import { useState } from 'react';
import {
  AppText,
  ListRow,
  PillFooter,
  Screen,
  StatusChip,
} from '../../components';
import { t } from '../../domain/language';
import { roleName } from '../../domain/roles';
import { fetchCrew, inviteMember } from '../../store/actions/admin';
import { selectLastSyncedAt } from '../../store/selectors';
import { useAsync } from '../../store/useAsync';
import { useSelected, useWorkspace } from '../../store/workspace';
import { formatDateTime } from '../../utils/dates';
import ServerList from '../ServerList';
import InviteSheet from './InviteSheet';
import MemberDetailsSheet from './MemberDetailsSheet';
import MemberSheet from './MemberSheet';
import SecretSheet from './SecretSheet';

const chooseChip = ({ removed, invited }) =>
  removed ? (
    <StatusChip label={t('Removed')} />
  ) : (
    invited && <StatusChip label={t('Invited')} tone="info" />
  );

const describeMember = ({ role, email, removed, invited, syncedAt }) => (
  <>
    <AppText variant="label">{`${roleName(role)} · ${email}`}</AppText>
    {syncedAt &&
      `\n${t('Last synced {time}', { time: formatDateTime(syncedAt) })}`}
    {!syncedAt && !invited && !removed && `\n${t('Never synced')}`}
  </>
);

const CrewScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const refreshOn = useSelected(selectLastSyncedAt);
  const crew = useAsync(fetchCrew, undefined, { refreshOn });
  const [{ sheet, member, link }, setOpen] = useState({});
  const close = () => setOpen({});

  const showChange = () => {
    close();
    crew.reload();
  };

  const invite = async details => {
    const inviteLink = await inviteMember(workspace, details);
    setOpen({ sheet: 'link', member: details, link: inviteLink });
    crew.reload();
  };

  return (
    <Screen
      title={t('Crew')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <PillFooter
          primary={{
            label: t('Invite'),
            onPress: () => setOpen({ sheet: 'invite', member: {} }),
          }}
        />
      }
    >
      <ServerList
        source={crew}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={describeMember(item)}
            chip={chooseChip(item)}
            chevron
            onPress={() =>
              setOpen({
                sheet: item.removed ? 'invite' : 'member',
                member: item,
              })
            }
          />
        )}
      />
      {sheet === 'invite' && (
        <InviteSheet member={member} onInvite={invite} onClose={close} />
      )}
      {sheet === 'member' && (
        <MemberSheet
          member={member}
          onLink={made => setOpen({ sheet: 'link', member, link: made })}
          onCorrect={() => setOpen({ sheet: 'details', member })}
          onChanged={showChange}
          onClose={close}
        />
      )}
      {sheet === 'details' && (
        <MemberDetailsSheet
          member={member}
          onChanged={showChange}
          onClose={close}
        />
      )}
      {sheet === 'link' && (
        <SecretSheet
          title={t('Link for {name}', { name: member.name })}
          message={t(
            'Send it to them yourself: no e-mail goes out. It lets them choose a password, once, within 7 days.',
          )}
          secret={link}
          onClose={close}
        />
      )}
    </Screen>
  );
};

export default CrewScreen;
