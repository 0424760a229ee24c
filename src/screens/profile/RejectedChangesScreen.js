import { useState } from 'react';
import {
  ConfirmDialog,
  EmptyState,
  List,
  Loading,
  PillFooter,
  Screen,
} from '../../components';
import { plural, t } from '../../domain/language';
import {
  dismissRejectedChanges,
  retryRejectedChanges,
} from '../../store/actions/unsentWork';
import { useRejectedChanges, useUnsentWork } from '../../store/syncStatus';
import { useWorkspace } from '../../store/workspace';
import RejectedChange from './RejectedChange';

const RejectedChangesScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const entries = useRejectedChanges();
  const { rejected } = useUnsentWork();
  const dismissible = entries.filter(
    ({ change }) => change.type !== 'sittings',
  );
  const [isDismissing, setDismissing] = useState(false);

  // Profile shows how the new attempt goes.
  const retry = async () => {
    await retryRejectedChanges(workspace);
    navigation.goBack();
  };

  return (
    <Screen
      title={t('Refused changes')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        rejected > 0 && (
          <PillFooter
            secondary={
              dismissible.length > 0 && {
                label: t('Dismiss'),
                onPress: () => setDismissing(true),
              }
            }
            primary={{ label: t('Try again'), onPress: retry }}
          />
        )
      }
    >
      <List
        spaced
        data={entries}
        keyExtractor={({ change }) => change.id}
        renderItem={({ item }) => <RejectedChange {...item} />}
        empty={
          rejected > 0 ? (
            <Loading />
          ) : (
            <EmptyState icon="check" title={t('No refused changes')} />
          )
        }
      />
      <ConfirmDialog
        visible={isDismissing}
        danger
        title={plural(
          dismissible.length,
          'Dismiss {count} change?',
          'Dismiss {count} changes?',
        )}
        message={t(
          'Dismissed changes are not sent again, and this phone goes back to what the server has. Note down anything that you still need. Signed paperwork stays listed until the server takes it.',
        )}
        confirmLabel={t('Yes, dismiss')}
        onConfirm={() => dismissRejectedChanges(workspace)}
        onClose={() => setDismissing(false)}
        onDone={navigation.goBack}
      />
    </Screen>
  );
};

export default RejectedChangesScreen;
