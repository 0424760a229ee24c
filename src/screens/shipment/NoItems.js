import { EmptyState } from '../../components';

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
      message="Put a sticker on the first piece, then tap Add item."
    />
  );
};

export default NoItems;
