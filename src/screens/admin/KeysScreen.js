import { useState } from 'react';
import {
  ConfirmDialog,
  LinkButton,
  ListRow,
  PillFooter,
  Screen,
} from '../../components';
import { t } from '../../domain/language';
import { createKey, fetchKeys, revokeKey } from '../../store/actions/admin';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import ServerList from '../ServerList';
import NewKeySheet from './NewKeySheet';
import SecretSheet from './SecretSheet';

const describeEmptyList = () => ({
  icon: 'key-outline',
  title: t('No keys yet'),
  message: t(
    'With a key, your load app sends its loads and reads back the counts of linked shipments.',
  ),
});

const KeysScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const keys = useAsync(fetchKeys);
  const [{ isNaming, secret, revoking }, setOpen] = useState({});
  const close = () => setOpen({});

  const create = async name => {
    setOpen({ secret: await createKey(workspace, name) });
    keys.reload();
  };

  return (
    <Screen
      title={t('Load app keys')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <PillFooter
          primary={{
            label: t('New key'),
            onPress: () => setOpen({ isNaming: true }),
          }}
        />
      }
    >
      <ServerList
        source={keys}
        empty={describeEmptyList()}
        renderItem={({ item }) => (
          <ListRow
            icon="key-outline"
            title={item.name}
            subtitle={t('Made {date}', { date: formatDate(item.createdAt) })}
            action={
              <LinkButton
                label={t('Revoke')}
                aria-label={t('Revoke {name}', { name: item.name })}
                color={colors.danger}
                onPress={() => setOpen({ revoking: item })}
              />
            }
          />
        )}
      />
      {isNaming && <NewKeySheet onCreate={create} onClose={close} />}
      {secret && (
        <SecretSheet
          title={t('Your new key')}
          message={t('Put it in the load app now. It is not shown again.')}
          secret={secret}
          onClose={close}
        />
      )}
      <ConfirmDialog
        visible={Boolean(revoking)}
        danger
        title={t('Revoke {name}?', { name: revoking?.name })}
        message={t('The app that uses this key loses access at once.')}
        confirmLabel={t('Yes, revoke')}
        onConfirm={() => revokeKey(workspace, revoking.id)}
        onClose={close}
        onDone={keys.reload}
      />
    </Screen>
  );
};

export default KeysScreen;
