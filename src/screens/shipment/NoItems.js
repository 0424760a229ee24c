import { EmptyState } from '../../components';
import { isClosed } from '../../domain/orders/statuses';

const NoItems = ({ job, finding }) => {
  if (!job.downloaded) {
    return finding ? (
      <EmptyState
        icon="cloud-off-outline"
        title="Its items are not on this phone yet"
      />
    ) : null;
  }
  return finding ? (
    <EmptyState
      icon="magnify"
      title="No item matches"
      message="Check the spelling, or look under All."
    />
  ) : (
    <EmptyState
      title="No items yet"
      message={
        isClosed(job.shipment)
          ? 'This shipment is closed.'
          : 'Put a sticker on the first piece, then tap Add item.'
      }
    />
  );
};

export default NoItems;
