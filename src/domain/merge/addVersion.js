import { sameValue } from '../records/edits.js';
import {
  compareVersions,
  isFirstVersion,
  listStanding,
} from '../records/versions.js';

// Release 0.2.0 kept no versions, so an author's later edit cannot name the
// one that it left unsent.
const replaces = (later, earlier) =>
  later.id !== earlier.id &&
  (later.seen?.includes(earlier.id) ||
    (earlier.at < later.at &&
      (later.blind || (earlier.blind && earlier.by === later.by))));

const asReplaced = ({ work, ...version }) => ({ ...version, replaced: true });

// One person can make one record on two phones, with different values.
export const isSameVersion = (a, b) =>
  a.id === b.id &&
  (!isFirstVersion(a) || sameValue(a.value ?? a.added, b.value ?? b.added));

// The first value always stays. Of the rest, the replaced go first.
const keepLatest = (versions, limit) => {
  const edited = versions.filter(version => !isFirstVersion(version));
  if (edited.length <= limit) {
    return versions;
  }
  const dropped = new Set(
    [
      ...edited.filter(version => version.replaced),
      ...listStanding(edited),
    ].slice(0, -limit),
  );
  return versions.filter(version => !dropped.has(version));
};

// A field's versions with one more. The order of adding makes no difference.
export const addVersion = (versions, added, limit) => {
  // Where only the latest is kept, the one that had seen the first may be gone.
  const ends = (later, earlier) =>
    replaces(later, earlier) ||
    (limit === 1 &&
      isFirstVersion(earlier) &&
      later.seen?.length > 0 &&
      !later.blind);
  const isReplaced = versions.some(other => ends(other, added));
  const all = versions.map(other =>
    !other.replaced && ends(added, other) ? asReplaced(other) : other,
  );
  all.push(isReplaced ? asReplaced(added) : added);
  return keepLatest(all.sort(compareVersions), limit);
};

// A set is the sum of its versions, so only a whole new list ends any.
export const addSetVersion = (versions, added) => {
  const all = [...versions, added].sort(compareVersions);
  return all.filter(
    version =>
      isFirstVersion(version) ||
      !all.some(other => other.blind && replaces(other, version)),
  );
};
