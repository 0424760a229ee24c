import { Notice } from '../../components';
import { joined, phrase } from '../../domain/documents/phrase';

const MOST_TAGS = 8;

// What changed under the reader.
const ChangedPartsNotice = ({ changedParts, say, onShow, style }) => {
  if (!changedParts) {
    return null;
  }
  const { tags, voidsSignatures } = changedParts;
  const named =
    tags.length > MOST_TAGS ? [...tags.slice(0, MOST_TAGS), '…'] : tags;
  return (
    <Notice
      tone="warning"
      style={style}
      message={say(
        joined(' ', [
          phrase('review.changed'),
          tags.length > 0 && phrase('review.changedTags', { tags: named }),
          voidsSignatures && phrase('review.signAgain'),
        ]),
      )}
      action={
        onShow && { label: say(phrase('review.showChanges')), onPress: onShow }
      }
    />
  );
};

export default ChangedPartsNotice;
