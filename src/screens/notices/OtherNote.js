import { Notice } from '../../components';
import { t } from '../../domain/language';
import { joinNotes } from '../../domain/notices/otherNotes';
import { dismissNotice } from '../../store/actions/notices';
import { useWorkspace } from '../../store/workspace';
import { formatDateTime } from '../../utils/dates';

// A colleague's note that lost to `note`. `onJoin` takes the two as one.
const OtherNote = ({ shipmentId, note, other, onJoin }) => {
  const workspace = useWorkspace();
  const joined = joinNotes(note, other);
  return (
    <Notice
      icon="note-multiple-outline"
      title={
        other.type === 'damages'
          ? t('{author} also wrote, about damage', { author: other.author })
          : t('{author} also wrote', { author: other.author })
      }
      message={other.text}
      detail={formatDateTime(other.at)}
      action={
        onJoin &&
        joined && { label: t('Keep both'), onPress: () => onJoin(joined) }
      }
      secondAction={{
        label: t('Clear it'),
        onPress: () => dismissNotice(workspace, shipmentId, other.key),
      }}
    />
  );
};

export default OtherNote;
