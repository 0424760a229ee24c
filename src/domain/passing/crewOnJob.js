import { groupBy } from '../collections.js';
import { crewName, translateCrewName } from '../custody/parties.js';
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

export const isSurelyAlone = ({ members, wasPassedOn, mayBeListedElsewhere }) =>
  members.length === 1 && !wasPassedOn && !mayBeListedElsewhere;

const askToSignWithout = message => ({
  title: t('Sign without their pieces?'),
  message,
  confirmLabel: t('Sign without'),
  danger: true,
});

// What to ask before signing, as a dialog's properties, or null if there is no
// reason to think that work is missing. A phone cannot tell who read its code
// or opened the order with no signal, so one that knows of nobody may ask too.
export const findQuestionBeforeSigning = crew => {
  const { members, wasPassedOn } = crew;
  const names = members
    .filter(one => !one.isCurrent)
    .map(one => translateCrewName(one.name));
  if (names.length > 0) {
    return askToSignWithout(
      t(
        'This phone has not heard lately from {names}. Pieces that they have listed may be missing, and the inventory will say so.',
        { names: names.join(', ') },
      ),
    );
  }
  if (members.length > 1 || isSurelyAlone(crew)) {
    return null;
  }
  return wasPassedOn
    ? askToSignWithout(
        t(
          'This job was passed to another phone, and no work has come back. The inventory will cover this phone only.',
        ),
      )
    : {
        title: t('Did anyone else list pieces?'),
        message: t(
          'With no signal, this phone cannot tell. If a colleague did, go back and get their pieces, or the inventory will leave them out.',
        ),
        confirmLabel: t('Only I did'),
      };
};
