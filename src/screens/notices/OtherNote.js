import { Notice } from '../../components';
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
          ? `${other.author} also wrote, about damage`
          : `${other.author} also wrote`
      }
      message={other.text}
      detail={formatDateTime(other.at)}
      action={
        onJoin &&
        joined && { label: 'Keep both', onPress: () => onJoin(joined) }
      }
      secondAction={{
        label: 'Clear it',
        onPress: () => dismissNotice(workspace, shipmentId, other.key),
      }}
    />
  );
};

export default OtherNote;
