import { EmptyState } from '../../components';
import { t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';

const NoItems = ({ job, finding }) => {
  if (!job.downloaded) {
    return finding ? (
      <EmptyState
        icon="cloud-off-outline"
        title={t('Its items are not on this phone yet')}
      />
    ) : null;
  }
  return finding ? (
    <EmptyState
      icon="magnify"
      title={t('No item matches')}
      message={t('Check the spelling, or look under All.')}
    />
  ) : (
    <EmptyState
      title={t('No items yet')}
      message={
        isClosed(job.shipment)
          ? t('This shipment is closed.')
          : t('Put a sticker on the first piece, then tap Add item.')
      }
    />
  );
};

export default NoItems;
