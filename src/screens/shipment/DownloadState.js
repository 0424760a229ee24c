import { AppText, Card, Notice, ProgressBar } from '../../components';
import { counted } from '../../domain/plural';

const DownloadState = ({ job, download: { error, retry } }) => {
  if (job.downloaded) {
    return null;
  }
  const { itemCount } = job.shipment;
  const arrived = Math.min(job.contents.count('items'), itemCount);
  return error ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="Its items are not on this phone yet"
      message={`This shipment has ${counted(itemCount, 'item')}. ${error.message}`}
      action={{ label: 'Try again', onPress: retry }}
    />
  ) : (
    <Card>
      <AppText variant="strong">Downloading this shipment…</AppText>
      <ProgressBar label="Download" value={arrived} total={itemCount} />
      <AppText variant="label">
        {`${arrived} of ${counted(itemCount, 'item')}`}
      </AppText>
    </Card>
  );
};

export default DownloadState;
