import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  AppText,
  Card,
  ConfirmDialog,
  LabelValue,
  Notice,
  PillButton,
  Row,
  showToast,
} from '../../components';
import { diskReserves } from '../../config';
import { freeSpace, measureStorage } from '../../store/actions/storage';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';
import { formatBytes } from '../../utils/formatBytes';

const StorageCard = () => {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const { data: storage, reload } = useAsync(isFocused ? measureStorage : null);
  const [isAsking, setAsking] = useState(false);

  const free = async () => {
    const count = await freeSpace(workspace);
    reload();
    showToast(
      count > 0
        ? `Jobs taken off this phone: ${count}`
        : 'Every job on this phone is still in hand, or has unsent work.',
    );
  };

  return (
    <Card title="Storage">
      <Row top>
        <LabelValue
          label="Space used"
          value={storage ? formatBytes(storage.usedBytes) : '…'}
        />
        <LabelValue
          label="Jobs on this phone"
          value={String(storage?.jobCount ?? '…')}
        />
      </Row>
      {storage?.freeBytes < diskReserves.unasked && (
        <Notice
          tone="warning"
          message={`Only ${formatBytes(storage.freeBytes)} is free, so colleagues’ photos are not being fetched.`}
        />
      )}
      <PillButton
        label="Free up space"
        icon="broom"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      <AppText variant="label" center>
        Finished jobs leave this phone after 30 days. Unsent work never does.
      </AppText>
      <ConfirmDialog
        visible={isAsking}
        title="Free up space?"
        message="Jobs that are finished, or that you only looked at, leave this phone. They stay on the server, and open again with a signal."
        confirmLabel="Free up"
        onConfirm={free}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
};

export default StorageCard;
