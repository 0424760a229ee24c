import { AppText, Card, Notice, ProgressBar } from '../../components';
import { plural, t } from '../../domain/language';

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
      title={t('Its items are not on this phone yet')}
      message={plural(
        itemCount,
        'This shipment has {count} item. {problem}',
        'This shipment has {count} items. {problem}',
        { problem: error.message },
      )}
      action={{ label: t('Try again'), onPress: retry }}
    />
  ) : (
    <Card>
      <AppText variant="strong">{t('Downloading this shipment…')}</AppText>
      <ProgressBar label={t('Download')} value={arrived} total={itemCount} />
      <AppText variant="label">
        {plural(
          itemCount,
          '{arrived} of {count} item',
          '{arrived} of {count} items',
          { arrived },
        )}
      </AppText>
    </Card>
  );
};

export default DownloadState;
