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
import { t } from '../../domain/language';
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
        ? t('Jobs taken off this phone: {count}', { count })
        : t('Every job on this phone is still in hand, or has unsent work.'),
    );
  };

  return (
    <Card title={t('Storage')}>
      <Row top>
        <LabelValue
          label={t('Space used')}
          value={storage ? formatBytes(storage.usedBytes) : '…'}
        />
        <LabelValue
          label={t('Jobs on this phone')}
          value={String(storage?.jobCount ?? '…')}
        />
      </Row>
      {storage?.freeBytes < diskReserves.unasked && (
        <Notice
          tone="warning"
          message={t(
            'Only {freeBytes} is free, so colleagues’ photos are not being fetched.',
            { freeBytes: formatBytes(storage.freeBytes) },
          )}
        />
      )}
      <PillButton
        label={t('Free up space')}
        icon="broom"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      <AppText variant="label" center>
        {t(
          'Finished jobs leave this phone after 30 days. Unsent work never does.',
        )}
      </AppText>
      <ConfirmDialog
        visible={isAsking}
        title={t('Free up space?')}
        message={t(
          'Jobs that are finished, or that you only looked at, leave this phone. They stay on the server, and open again with a signal.',
        )}
        confirmLabel={t('Free up')}
        onConfirm={free}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
};

export default StorageCard;
