import { pick } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { newId } from '../ids.js';
import { damageEdits } from '../inventory/damages.js';
import { deletion } from '../records/edits.js';
import { without } from '../records/lists.js';
import { buildChecklist } from './checklist.js';
import { leaveExtra } from './extraEdits.js';
import { listExtras } from './extras.js';
import { listFindings } from './findings.js';
import { requireOpen } from './handOffs.js';
import {
  findUsualShortage,
  isHere,
  isOutstanding,
  buildChecklistLine,
} from './line.js';
import { listMarks, readMarkAuthor } from './marks.js';
import { crewName, translateCrewName } from './parties.js';
import { normalisePlace } from './places.js';
import { requireStayReason } from './starting.js';

export const markWords = [
  'result',
  'method',
  'shortBy',
  'shortBefore',
  'staying',
  'stayReason',
  'place',
];

const buildMark = (handOff, { item, shortBefore }, fields) => ({
  type: 'checks',
  id: newId(),
  fields: {
    shipmentId: handOff.shipmentId,
    handOffId: handOff.id,
    itemId: item.id,
    shortBefore,
    ...fields,
  },
});

const deleteMarks = marks => marks.map(({ id }) => deletion('checks', id));

const isBy = user => mark => readMarkAuthor(mark) === user.id;

const requireEntry = (job, handOff, itemId) => {
  const entry = buildChecklistLine(job, handOff, itemId);
  if (!entry) {
    throw ruleError('item_not_listed');
  }
  return entry;
};

// A match shows that a piece is here, so any other word on it ends that.
const releaseMatches = (job, handOffId, itemId) =>
  job.contents
    .where('extras', 'matchedItemId', itemId)
    .filter(extra => extra.handOffId === handOffId)
    .map(({ id }) => ({ type: 'extras', id, fields: { matchedItemId: null } }));

// What is left unsaid stays as `old` had it. So a second scan keeps a shortage,
// and so does Missing, for when it is taken back.
const inheritCounts = (entry, old) => {
  if (!old || old.result === 'staying') {
    return { shortBy: findUsualShortage(entry), staying: 0 };
  }
  const seen = old.shortBefore ?? entry.shortBefore;
  const shortBy = Math.max(old.shortBy - seen + entry.shortBefore, 0);
  const staying = old.staying ?? 0;
  const leavesNone = shortBy + staying >= entry.due + entry.shortBefore;
  const isOlderLoss =
    old.result === 'missing' && !Number.isInteger(old.shortBefore);
  return {
    shortBy: leavesNone || isOlderLoss ? findUsualShortage(entry) : shortBy,
    staying,
  };
};

const buildMarkFields = (handOff, entry, old, wanted) => {
  const { due, shortBefore, item } = entry;
  const inherited = inheritCounts(entry, old);
  const { shortBy = inherited.shortBy, staying = inherited.staying } = wanted;
  if (shortBy > due + shortBefore) {
    throw due + shortBefore === item.quantity
      ? ruleError('short_by_too_many', { quantity: item.quantity })
      : ruleError('short_beyond_receipt', { count: due + shortBefore });
  }
  const staysWhole =
    wanted.result === 'staying' || (staying > 0 && staying === due);
  if (staying > due || (staysWhole && due === 0)) {
    throw ruleError('staying_too_many', { count: due });
  }
  const stayReason =
    staysWhole || staying > 0
      ? requireStayReason(handOff.event, wanted.stayReason ?? old?.stayReason)
      : null;
  if (staysWhole) {
    return {
      result: 'staying',
      method: 'tapped',
      shortBy: shortBefore,
      stayReason,
    };
  }
  const isMissing =
    wanted.result === 'missing' || shortBy + staying >= due + shortBefore;
  // A piece that was scanned stays so while it is here.
  const staysScanned =
    entry.method === 'scanned' && isHere(entry) && !isMissing;
  return {
    result: isMissing ? 'missing' : (wanted.result ?? 'present'),
    method: staysScanned ? 'scanned' : (wanted.method ?? 'tapped'),
    shortBy,
    staying,
    stayReason,
    place: normalisePlace(wanted.place || entry.place),
  };
};

// `wanted` may hold `result`, `method`, `place`, `shortBy` (all the units that
// are missing, earlier ones too), and `staying` with `stayReason`. With none of
// the verdicts it is a plain tap, which replaces only the user's own mark. A
// verdict replaces every mark, or those in `seenIds`.
export const checkItem = (
  job,
  { handOffId, itemId, seenIds, ...wanted },
  user,
) => {
  const handOff = requireOpen(job, handOffId);
  const entry = requireEntry(job, handOff, itemId);
  const marks = listMarks(job, handOffId, itemId);
  const isPlain = [wanted.result, wanted.shortBy, wanted.staying].every(
    verdict => verdict === undefined,
  );
  const counted = entry.words.map(word => word.mark);
  const old = (isPlain && counted.find(isBy(user))) || counted[0];
  const fields = buildMarkFields(handOff, entry, old, wanted);
  const isRepeat = mark =>
    isBy(user)(mark) &&
    Object.keys(fields).every(name => fields[name] === mark[name]);
  if (isPlain && counted.some(isRepeat)) {
    return [];
  }
  const replaced = marks.filter(
    mark =>
      isBy(user)(mark) || (!isPlain && (seenIds?.includes(mark.id) ?? true)),
  );
  const isAbsence =
    !isPlain && (fields.result !== 'present' || wanted.shortBy > 0);
  return [
    buildMark(handOff, entry, fields),
    ...deleteMarks(replaced),
    ...(isAbsence ? releaseMatches(job, handOffId, itemId) : []),
  ];
};

// Takes back the user's own mark. A colleague's goes only with `ofAnyone`.
export const uncheckItem = (job, { handOffId, itemId, ofAnyone }, user) => {
  const entry = requireEntry(job, requireOpen(job, handOffId), itemId);
  const marks = listMarks(job, handOffId, itemId);
  const undone = ofAnyone ? marks : marks.filter(isBy(user));
  if (undone.length < marks.length && undone.length > 0) {
    return deleteMarks(undone);
  }
  if (entry.findings.some(damage => damage.handOffId === handOffId)) {
    throw ruleError('has_findings', { tag: entry.item.tagLabel });
  }
  if (undone.length < marks.length) {
    throw ruleError('marked_by_another', {
      tag: entry.item.tagLabel,
      name: translateCrewName(crewName(job, readMarkAuthor(marks[0]))),
    });
  }
  return [...deleteMarks(undone), ...releaseMatches(job, handOffId, itemId)];
};

// Makes one mark the word on an item. It is written anew, so that two people
// who settle differently are shown to disagree again.
export const settleDisagreement = (
  job,
  { handOffId, itemId, markId, seenIds },
) => {
  const handOff = requireOpen(job, handOffId);
  const entry = requireEntry(job, handOff, itemId);
  const marks = listMarks(job, handOffId, itemId);
  const chosen = marks.find(({ id }) => id === markId);
  if (!chosen) {
    throw ruleError('mark_changed');
  }
  return [
    buildMark(
      handOff,
      entry,
      pick(
        chosen,
        markWords.filter(name => name in chosen),
      ),
    ),
    ...deleteMarks(marks.filter(({ id }) => seenIds?.includes(id) ?? true)),
  ];
};

const markOutstanding = (job, handOff, { room, fromPlace }, fields) =>
  buildChecklist(job, handOff)
    .lines.filter(isOutstanding)
    .filter(entry => room === undefined || entry.item.room === room)
    .filter(entry => fromPlace === undefined || entry.fromPlace === fromPlace)
    .map(entry =>
      buildMark(handOff, entry, {
        method: 'bulk',
        shortBy: entry.shortBefore,
        ...fields,
      }),
    );

// With `room` or `fromPlace`, only the outstanding items there.
export const markRestPresent = (job, { handOffId, place = '', ...where }) =>
  markOutstanding(job, requireOpen(job, handOffId), where, {
    result: 'present',
    place: normalisePlace(place),
  });

// Untagged pieces from an earlier hand-off stay too, unless the crew said they go.
export const markRestStaying = (job, { handOffId, stayReason }) => {
  const handOff = requireOpen(job, handOffId);
  return [
    ...markOutstanding(
      job,
      handOff,
      {},
      {
        result: 'staying',
        stayReason: requireStayReason(handOff.event, stayReason),
      },
    ),
    ...listExtras(job, handOff)
      .filter(
        ({ id, carriedFrom }) => carriedFrom && !job.contents.get('extras', id),
      )
      .flatMap(({ id }) =>
        leaveExtra(job, { handOffId, extraId: id, staying: true }),
      ),
  ];
};

// Saves a damage form as the hand-off's findings on one item.
export const findingEdits = (
  job,
  { handOffId, itemId, damages, before = [], place },
  user,
) => {
  const handOff = requireOpen(job, handOffId);
  if (damages.length === 0 && before.length === 0) {
    return [];
  }
  const others = without(listFindings(job, handOff, itemId), before);
  const isMended = damages.length + others.length === 0;
  const phase = handOff.event === 'pickup' ? 'origin' : handOff.event;
  const saidDamaged = listMarks(job, handOffId, itemId).filter(
    mark => isMended && mark.result === 'damaged' && !isBy(user)(mark),
  );
  return [
    ...damageEdits(job, { itemId, damages, before, phase, handOffId }),
    ...checkItem(job, { handOffId, itemId, place }, user),
    ...deleteMarks(saidDamaged),
  ];
};
