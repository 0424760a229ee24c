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
import { counted } from '../../domain/plural';
import { syncNow } from '../../store/actions/unsentWork';
import { selectSyncStatus } from '../../store/selectors';
import { useUnsentWork } from '../../store/syncStatus';
import { useSelected, useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const SyncCard = ({ onShowRefused }) => {
  const workspace = useWorkspace();
  const { error, lastSyncedAt } = useSelected(selectSyncStatus);
  const { changes, refused, photos, pdfs, failedUploads } = useUnsentWork();
  const [startSync, isSyncing] = useAction(() => syncNow(workspace));

  const counts = [
    ['image-outline', photos, counted(photos, 'pending upload')],
    ['pencil-outline', changes, counted(changes, 'unsent change')],
    pdfs > 0 && ['file-sign', pdfs, counted(pdfs, 'unsent PDF')],
  ].filter(Boolean);

  return (
    <Card title="Sync">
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
          title={`${counted(failedUploads, 'upload')} failed`}
          message="The files are safe on this phone. Sync now to try again."
        />
      )}
      {refused > 0 && (
        <Notice
          tone="error"
          title={counted(refused, 'refused change')}
          action={{ label: 'See why', onPress: onShowRefused }}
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
        label={isSyncing ? 'Syncing…' : 'Sync now'}
        icon="sync"
        disabled={isSyncing}
        onPress={startSync}
      />
      <AppText variant="label" center>
        {lastSyncedAt
          ? `Last synced ${formatDateTime(lastSyncedAt)}`
          : 'Not synced since the app opened'}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
});

export default SyncCard;
