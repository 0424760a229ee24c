import { groupBy } from '../collections.js';
import { crewName } from '../custody/parties.js';
import { MINUTE } from '../durations.js';
import { t } from '../language/index.js';
import { compareText } from '../strings.js';
import { rollsOnJob } from '../tags/rolls.js';

// Time enough to read two or three phones and walk back to the customer.
const RECENT = 10 * MINUTE;

const WORK = ['items', 'damages', 'tagVoids'];

const findLastEdits = ({ contents }) => {
  const lastEdits = {};
  const note = (userId, at) => {
    if (userId && !(lastEdits[userId] >= at)) {
      lastEdits[userId] = at;
    }
  };
  for (const record of WORK.flatMap(type => contents.everything(type))) {
    note(record.createdBy, record.createdAt);
    note(record.updatedBy, record.updatedAt);
  }
  return lastEdits;
};

// Everyone who is assigned to the job or has worked on it, the user first, as
// `{ userId, name, itemCount, heardAt, isUser, isCurrent }`. `passed` and
// `synced` give, by user, times up to which this phone has their work.
export const listCrewOnJob = (job, { user, now, passed, synced }) => {
  const { shipment, directory, contents } = job;
  const lastEdits = findLastEdits(job);
  const itemsByAuthor = groupBy(contents.all('items'), item => item.createdBy);
  const isOnCrew = id => directory.get('crew', id)?.removed === false;
  const userIds = new Set([
    user.id,
    ...Object.keys(lastEdits),
    ...Object.keys(passed),
    ...[
      ...shipment.assignedUserIds,
      ...rollsOnJob(job).map(roll => roll.holderUserId),
    ].filter(isOnCrew),
  ]);

  return Array.from(userIds, userId => {
    const isUser = userId === user.id;
    const heardAt =
      [lastEdits[userId], passed[userId], synced[userId]]
        .filter(Boolean)
        .map(at => (at < now ? at : now))
        .sort()
        .pop() ?? null;
    return {
      userId,
      name: isUser ? user.name : crewName(job, userId),
      itemCount: itemsByAuthor.get(userId)?.length ?? 0,
      heardAt,
      isUser,
      isCurrent: isUser || Date.parse(now) - Date.parse(heardAt) <= RECENT,
    };
  }).sort((a, b) => b.isUser - a.isUser || compareText(a.name, b.name));
};

// What to ask before signing, or null if no phone's work can be missing. A
// phone cannot tell who read its code, so one that has shown it and heard from
// nobody asks too.
export const findQuestionBeforeSigning = ({ members, wasPassedOn }) => {
  const names = members.filter(one => !one.isCurrent).map(one => one.name);
  if (names.length > 0) {
    return t(
      'This phone has not heard lately from {names}. Pieces that they have listed may be missing, and the inventory will say so.',
      { names: names.join(', ') },
    );
  }
  return wasPassedOn && members.length === 1
    ? t(
        'This job was passed to another phone, and no work has come back. The inventory will cover this phone only.',
      )
    : null;
};
