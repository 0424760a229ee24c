import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  Notice,
  PillButton,
  Row,
  useAction,
} from '../../components';
import { plural, t } from '../../domain/language';
import { syncNow } from '../../store/actions/unsentWork';
import { selectSyncStatus } from '../../store/selectors';
import { useUnsentWork } from '../../store/syncStatus';
import { useSelected, useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const SyncCard = ({ onShowRejected }) => {
  const workspace = useWorkspace();
  const { error, lastSyncedAt } = useSelected(selectSyncStatus);
  const { changes, rejected, photos, pdfs, failedUploads } = useUnsentWork();
  const [startSync, isSyncing] = useAction(() => syncNow(workspace));

  const counts = [
    [
      'image-outline',
      photos,
      plural(photos, '{count} pending upload', '{count} pending uploads'),
    ],
    [
      'pencil-outline',
      changes,
      plural(changes, '{count} unsent change', '{count} unsent changes'),
    ],
    pdfs > 0 && [
      'file-sign',
      pdfs,
      plural(pdfs, '{count} unsent PDF', '{count} unsent PDFs'),
    ],
  ].filter(Boolean);

  return (
    <Card title={t('Sync')}>
      {counts.map(([icon, count, words]) => (
        <Row key={icon}>
          <Icon
            name={count > 0 ? icon : 'check'}
            color={count > 0 ? colors.warning : colors.success}
          />
          <AppText variant="strong" style={styles.words}>
            {words}
          </AppText>
        </Row>
      ))}
      {failedUploads > 0 && (
        <Notice
          tone="warning"
          title={plural(
            failedUploads,
            '{count} upload failed',
            '{count} uploads failed',
          )}
          message={t(
            'The files are safe on this phone. Sync now to try again.',
          )}
        />
      )}
      {rejected > 0 && (
        <Notice
          tone="error"
          title={plural(
            rejected,
            '{count} refused change',
            '{count} refused changes',
          )}
          action={{ label: t('See why'), onPress: onShowRejected }}
        />
      )}
      {error && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={error.message}
        />
      )}
      <PillButton
        label={isSyncing ? t('Syncing…') : t('Sync now')}
        icon="sync"
        disabled={isSyncing}
        onPress={startSync}
      />
      <AppText variant="label" center>
        {lastSyncedAt
          ? t('Last synced {time}', { time: formatDateTime(lastSyncedAt) })
          : t('Not synced since the app opened')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
});

export default SyncCard;
