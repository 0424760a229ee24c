import { useState } from 'react';
import { EmptyState, List, PillFooter, Screen } from '../../components';
import { t } from '../../domain/language';
import { canManageRolls } from '../../domain/roles';
import { visibleRolls } from '../../domain/tags/manage';
import { useDirectory, useUser } from '../../store/workspace';
import RollEditor from './RollEditor';
import RollRow from './RollRow';

const RollsScreen = ({ navigation }) => {
  const directory = useDirectory();
  const user = useUser();
  const rolls = visibleRolls(directory, user);
  const [editing, setEditing] = useState(null);
  const manages = canManageRolls(user);

  return (
    <Screen
      title={t('Tag rolls')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        manages && (
          <PillFooter
            primary={{ label: t('New roll'), onPress: () => setEditing({}) }}
          />
        )
      }
    >
      <List
        data={rolls}
        renderItem={({ item: roll }) => (
          <RollRow
            roll={roll}
            directory={directory}
            user={user}
            onPress={manages ? () => setEditing(roll) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="tag-multiple-outline"
            title={t('No rolls yet')}
            message={t(
              'A roll is listed here once it is added or started on a shipment.',
            )}
          />
        }
      />
      {editing && (
        <RollEditor roll={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
};

export default RollsScreen;
