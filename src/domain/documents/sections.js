import { countLines, reconcile } from '../custody/checklist.js';
import { withheldExtrasOf } from '../custody/extras.js';
import { checkOffGrid, standingVoids } from '../custody/grid.js';
import { termsOf } from '../custody/handOffs.js';
import {
  chainOfCustody,
  itemTimeline,
  lastSighting,
} from '../custody/history.js';
import { isFound, isHere, isNewlyShort } from '../custody/line.js';
import { giverOf, partyName } from '../custody/parties.js';
import { conditions, locations } from '../damage/codes.js';
import { labelOf, runLabel, sortByTag } from '../tags/labels.js';
import { rollsOfJob, tallyRoll } from '../tags/tally.js';
import { printedDamage, printedLine, withoutBlanks } from './lines.js';
import { damageText, methodNames, printedRollName } from './wording.js';

// The parts of a snapshot. Each holds what it prints, already in words.

export const legendSection = () => ({
  conditions: conditions.map(({ code, word }) => [code, word]).sort(),
  locations: [...locations]
    .sort((a, b) => a.number - b.number)
    .map(({ number, word }) => [String(number), word]),
  other: [
    ['CP', 'Carrier packed'],
    ['PBO', 'Packed by owner'],
    ['HV', 'High value'],
  ],
});

export const inventorySection = job => ({
  lines: sortByTag([...job.contents.all('items'), ...standingVoids(job)]).map(
    record =>
      record.reason
        ? { tag: record.tagLabel, voided: record.reason }
        : printedLine(job, record),
  ),
  rolls: rollsOfJob(job)
    .map(roll => tallyRoll(job, roll))
    .filter(({ used, voided }) => used + voided > 0)
    .map(({ roll, firstNo, lastNo, used, voided, gaps }) => ({
      name: printedRollName(roll),
      first: labelOf(roll, firstNo),
      last: labelOf(roll, lastNo),
      used,
      voided,
      unaccounted: gaps.map(gap => runLabel(roll, gap)).join(', '),
    })),
});

const isMissing = line => line.expected && line.result === 'missing';

const isStillMissing = line => !line.expected && !isHere(line);

const cellOf = line => {
  const tag = line.item.tagLabel;
  if (isStillMissing(line)) {
    return { tag, mark: 'earlier' };
  }
  return withoutBlanks({
    tag,
    mark: line.result ?? 'unchecked',
    itemId: line.item.id,
    method: line.method,
    shortBy: line.shortBy,
    damageIds: line.findings.map(({ id }) => id),
  });
};

// Worded to follow "New damage:", as in "gouged, top edge".
const findingText = (job, finding) => {
  const { words = '', note } = printedDamage(job, finding);
  return damageText({ words: words.toLowerCase().replace(':', ','), note });
};

// What is out of the ordinary about a line, in plain words.
const notesOn = (job, line) => {
  const shortage = count => `${count} of ${line.item.quantity} short`;
  if (isStillMissing(line)) {
    const text = line.wasMissing ? 'Missing' : shortage(line.shortBefore);
    return [['earlier', `${text} since an earlier hand-off`]];
  }
  const isOldShortage = line.shortBy > 0 && !isNewlyShort(line);
  // The giver answers only for what they received.
  const besides =
    line.shortBefore > 0 ? ` (${line.shortBefore} already short before)` : '';
  return [
    isMissing(line) && ['missing', `Missing${besides}`],
    isNewlyShort(line) && ['short', shortage(line.shortBy) + besides],
    isFound(line) && ['found', 'Found after an earlier shortage'],
    isOldShortage && [
      'earlier',
      `${shortage(line.shortBy)} since an earlier hand-off`,
    ],
    line.method === 'matched' && ['matched', 'Matched to an untagged piece'],
    line.result === 'damaged' && [
      'damaged',
      `New damage: ${
        line.findings.map(finding => findingText(job, finding)).join('; ') ||
        'not described'
      }`,
    ],
  ].filter(Boolean);
};

const extraText = ({ description, carriedFrom, deleted }) =>
  carriedFrom
    ? `${deleted ? 'Not handed over: ' : ''}${description} (first logged at the ${carriedFrom})`
    : description;

const extrasSection = (job, handOff, { extras }) =>
  [...extras, ...withheldExtrasOf(job, handOff)].map(extra => {
    const matchedItemId = !extra.deleted && extra.matchedItemId;
    return withoutBlanks({
      id: extra.id,
      description: extraText(extra),
      matchedItemId,
      tag: job.contents.get('items', matchedItemId)?.tagLabel,
      withheld: extra.deleted,
    });
  });

export const handOffSection = (job, handOff, checklist) => {
  const counts = countLines(checklist.lines);
  return {
    id: handOff.id,
    ...termsOf(handOff),
    counts,
    reconciliation: reconcile(counts),
    sheets: checkOffGrid(job, handOff, checklist).map(({ roll, cells }) => ({
      roll: printedRollName(roll),
      cells: cells
        .filter(cell => !cell.unused)
        .map(({ line, tag }) => (line ? cellOf(line) : { tag, mark: 'void' })),
    })),
    noted: checklist.lines.flatMap(line =>
      notesOn(job, line).map(([kind, text]) => ({
        itemId: line.item.id,
        tag: line.item.tagLabel,
        name: line.item.name,
        kind,
        text,
      })),
    ),
    extras: extrasSection(job, handOff, checklist),
  };
};

export const chainSection = job =>
  chainOfCustody(job).map(({ title, from, to, at }) => ({
    title,
    from: partyName(from),
    to: partyName(to),
    at,
  }));

// The origin condition is the signed one, not what the item says today.
export const findingsSection = (job, handOff, checklist, signed) => {
  const chain = chainOfCustody(job);
  const giver = partyName(giverOf(job, handOff));
  const entryOf = (line, finding) => {
    const { item } = line;
    const origin = signed.get(item.id) ?? printedLine(job, item);
    const timeline = itemTimeline(job, item.id, chain);
    const handOffs = timeline.filter(step => step.kind === 'handOff');
    const { title, by, at, method } = lastSighting(timeline);
    return withoutBlanks({
      itemId: item.id,
      tag: item.tagLabel,
      name: item.name,
      room: item.room,
      custody: line.wasMissing ? handOffs[handOffs.length - 1].custody : giver,
      lastSeen: finding && {
        title: method ? `${title}, ${methodNames[method]}` : title,
        by,
        at,
      },
      origin: origin.damages,
      photos: origin.photos,
      earlier: handOffs.flatMap(step =>
        step.damages.map(damage => ({
          ...printedDamage(job, damage),
          title: step.title,
          at: step.at,
          custody: step.custody,
        })),
      ),
      finding,
      findings:
        !finding && line.findings.map(found => printedDamage(job, found)),
    });
  };
  return {
    missing: checklist.lines
      .filter(line => isMissing(line) || isNewlyShort(line))
      .map(line => entryOf(line, notesOn(job, line)[0][1])),
    damaged: checklist.lines
      .filter(line => line.result === 'damaged')
      .map(line => entryOf(line)),
    extras: extrasSection(job, handOff, checklist).filter(
      extra => !extra.matchedItemId,
    ),
  };
};
