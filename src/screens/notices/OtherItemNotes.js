import { listOtherItemNotes } from '../../domain/notices/otherNotes';
import { holdsNote } from '../../domain/records/versions';
import OtherNote from './OtherNote';

// Keeping both changes the form, so it is saved with the rest.
const OtherItemNotes = ({ job, item, form, change }) =>
  listOtherItemNotes(job, item).map(other => {
    const damage = form.damages.find(({ id }) => id === other.recordId);
    const isInForm = other.type === 'items' || Boolean(damage);
    const note = damage ? damage.note : form.notes;
    const join = joined =>
      change(
        damage
          ? {
              damages: form.damages.map(one =>
                one === damage ? { ...one, note: joined } : one,
              ),
            }
          : { notes: joined },
      );
    return isInForm && holdsNote(note, other.text) ? null : (
      <OtherNote
        key={other.key}
        shipmentId={item.shipmentId}
        note={note}
        other={other}
        onJoin={isInForm && join}
      />
    );
  });

export default OtherItemNotes;
