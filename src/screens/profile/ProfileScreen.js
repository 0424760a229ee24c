import { AppText, Card, LabelValue, Row, Screen } from '../../components';
import { appVersion } from '../../device/appInfo';
import { t } from '../../domain/language';
import { isAdmin, roleName } from '../../domain/roles';
import { selectOrganisation } from '../../store/selectors';
import { useSelected, useUser, useWorkspace } from '../../store/workspace';
import AdminMenu from '../admin/AdminMenu';
import LanguageCard from './LanguageCard';
import RollsCard from './RollsCard';
import SignOut from './SignOut';
import StorageCard from './StorageCard';
import SyncCard from './SyncCard';

const ProfileScreen = ({ navigation }) => {
  const { serverUrl } = useWorkspace();
  const organisation = useSelected(selectOrganisation);
  const user = useUser();

  return (
    <Screen brand userName={user.name} title={t('Profile')}>
      <Card>
        <AppText variant="title">{user.name}</AppText>
        <Row top>
          <LabelValue
            label={t('Organization')}
            value={organisation.name}
            grow={2}
          />
          <LabelValue label={t('Role')} value={roleName(user.role)} />
        </Row>
      </Card>
      <SyncCard onShowRejected={() => navigation.navigate('RejectedChanges')} />
      <RollsCard onOpen={() => navigation.navigate('Rolls')} />
      {isAdmin(user) && <AdminMenu onOpen={navigation.navigate} />}
      <LanguageCard />
      <StorageCard />
      <SignOut />
      <AppText variant="label" center>
        {`${user.email}\n${t('Version {version}', { version: appVersion })} · ${serverUrl}`}
      </AppText>
    </Screen>
  );
};

export default ProfileScreen;
