import { sumBy } from '../collections.js';
import { findExpectation } from './expectations.js';
import { listFindings } from './findings.js';
import { doWordsAgree, listMarks, readMark, weighMarks } from './marks.js';

// An entry of a checklist is an expectation (see expectations.js) and:
//   result      null until checked, then present, damaged, missing or staying
//   method      how it was checked
//   handed, lost, found, staying   units, where `found` is part of `handed`
//   shortBy     the units that are missing afterwards, lost here or before
//   stayReason, place, findings
//   words       what each person said, and `isDisputed` if they differ

const NONE = [];
const UNCHECKED = { handed: 0, lost: 0, found: 0, staying: 0 };

export const isHere = entry => entry.handed > 0;

export const isOutstanding = entry => entry.expected && entry.result === null;

export const isNewlyShort = entry => entry.lost > 0 && entry.handed > 0;

export const isFound = entry => entry.found > 0;

// Nobody has looked at it yet: it is unchecked, or stays only with the rest.
export const isOpenToTap = ({ result, method }) =>
  result === null || (result === 'staying' && (!method || method === 'bulk'));

export const listMarkIds = ({ words }) => words.map(({ mark }) => mark.id);

// A tap on an item that is wholly missing says that it has all turned up.
export const findUsualShortage = ({ due, shortBefore }) =>
  due > 0 ? shortBefore : 0;

// An untagged piece that was matched to the item is here, whatever was marked.
const addMatches = ({ due, shortBefore, expected }, units, matched) => {
  if (!units && expected && matched < due) {
    return undefined;
  }
  const staying = units?.staying ?? (expected ? 0 : due);
  const handed = Math.min(
    (units?.handed ?? 0) + matched,
    due - staying + shortBefore,
  );
  const change = due - staying - handed;
  return {
    handed,
    staying,
    lost: Math.max(change, 0),
    found: Math.max(-change, 0),
  };
};

const findResult = (units, isDamaged) => {
  if (units.handed > 0) {
    return isDamaged ? 'damaged' : 'present';
  }
  if (units.lost > 0) {
    return 'missing';
  }
  return units.staying > 0 ? 'staying' : null;
};

export const buildEntry = (job, handOff, expectation) => {
  const { item, due, shortBefore, expected } = expectation;
  const words = weighMarks(expectation, listMarks(job, handOff.id, item.id));
  const findings = listFindings(job, handOff, item.id);
  const matched = sumBy(
    job.contents.where('extras', 'matchedItemId', item.id),
    extra =>
      extra.handOffId === handOff.id
        ? (extra.matchedCount ?? item.quantity)
        : 0,
  );

  let [units] = words;
  let method = units?.mark.method;
  if (!units && findings.some(damage => damage.handOffId === handOff.id)) {
    const shortBy = findUsualShortage(expectation);
    units = readMark(expectation, { result: 'present', shortBy });
    method = 'tapped';
  }
  // A pickup that was reported along with the inventory has no marks.
  if (!units && expectation.reported?.method === 'inventoried') {
    units = { ...UNCHECKED, handed: due };
    method = 'inventoried';
  }
  const withMatches = matched > 0 && addMatches(expectation, units, matched);
  if (withMatches && withMatches.handed > (units?.handed ?? 0)) {
    units = withMatches;
    method = 'matched';
  }
  const { handed, lost, found, staying } = units ?? {
    ...UNCHECKED,
    staying: expected ? 0 : due,
  };
  const isDamaged =
    findings.length > 0 || words.some(({ mark }) => mark.result === 'damaged');

  return {
    ...expectation,
    result: findResult({ handed, lost, staying }, isDamaged),
    method: method ?? null,
    handed,
    lost,
    found,
    staying,
    shortBy: shortBefore + lost - found,
    stayReason:
      staying > 0 ? (words[0]?.mark.stayReason ?? handOff.stayReason) : null,
    place:
      (handed > 0 && words.find(({ mark }) => mark.place)?.mark.place) || '',
    findings: handed > 0 ? findings : NONE,
    words,
    isDisputed: words.some(word => !doWordsAgree(word, words[0])),
  };
};

// One entry of `buildChecklist`, at a cost that does not grow with the shipment.
// Undefined for an item that is not on the checklist.
export const buildChecklistLine = (job, handOff, itemId) => {
  const expectation = findExpectation(job, handOff, itemId);
  return expectation && buildEntry(job, handOff, expectation);
};
