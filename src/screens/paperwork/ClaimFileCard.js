import { useState } from 'react';
import { Card, ListRow, Notice, ProgressBar } from '../../components';
import { shareFileOnce } from '../../device/share';
import { claimFileName } from '../../domain/documents/index';
import { plural, t } from '../../domain/language';
import { makeClaimFile } from '../../store/actions/claimFile';
import { useWorkspace } from '../../store/workspace';

const ClaimFileCard = ({ shipment }) => {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState(null);
  const [absent, setAbsent] = useState([]);

  const share = async () => {
    setProgress(0);
    try {
      const file = await makeClaimFile(workspace, shipment.id, setProgress);
      setAbsent(file.absent);
      await shareFileOnce(workspace.folder, file.path, {
        fileName: claimFileName(shipment),
        mimeType: 'application/zip',
      });
    } finally {
      setProgress(null);
    }
  };

  return (
    <Card>
      <ListRow
        plain
        icon="folder-zip-outline"
        title={t('Share the claim file')}
        subtitle={t('One zip of the PDFs, full-size photos and item history')}
        onPress={share}
      />
      {progress !== null && (
        <ProgressBar value={progress} label={t('Making the claim file')} />
      )}
      {absent.length > 0 && (
        <Notice
          tone="warning"
          message={plural(
            absent.length,
            '{count} file not on this phone, and only listed in the zip. Sync, then share it again.',
            '{count} files not on this phone, and only listed in the zip. Sync, then share it again.',
          )}
        />
      )}
    </Card>
  );
};

export default ClaimFileCard;
