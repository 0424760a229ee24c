import { findClosedNotices } from './closed.js';
import { findCustodyNotices } from './custody.js';
import { findDeletionNotices } from './deletions.js';
import { isDismissedBy } from './dismissals.js';
import { findNoteNotices } from './otherNotes.js';
import { findSigningNotices } from './signing.js';

// Each takes `(job, user)` and gives notices, the most pressing kind first.
// A notice is `{ key, title, message }`, and may have:
//   tone, icon    its look
//   at            the time that it speaks of
//   action        `{ label, route, params }` or `{ label, edits }`
//   dismissible   each person may hide it, until its key changes
const finders = [
  findCustodyNotices,
  findSigningNotices,
  findDeletionNotices,
  findNoteNotices,
  findClosedNotices,
];

// What this user should know of what others did to a shipment.
export const listNotices = (job, user) =>
  finders
    .flatMap(find => find(job, user))
    .filter(({ key }) => !isDismissedBy(job, key, user));
