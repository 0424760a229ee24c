import { countLines } from '../../custody/checklist.js';
import { withheldExtrasOf } from '../../custody/extras.js';
import { checkOffGrid } from '../../custody/grid.js';
import { termsOf } from '../../custody/handOffs.js';
import {
  chainOfCustody,
  itemTimeline,
  lastSighting,
} from '../../custody/history.js';
import { isFound, isHere, isNewlyShort } from '../../custody/line.js';
import { giverOf, partyName } from '../../custody/parties.js';
import { freezeDamage, freezeLine, withoutBlanks } from '../lines.js';
import {
  asDamage,
  ifAny,
  inLowerCase,
  joined,
  phrase,
  withAside,
} from '../phrase.js';
import { nameRoll } from '../titles.js';

// A hand-off as a snapshot holds it.

export const noFindings = { missing: [], damaged: [], extras: [] };

export const nameHandOff = ({ event, followUp }) =>
  followUp
    ? phrase('foundAfter', { event: inLowerCase(phrase(`event.${event}`)) })
    : phrase(`event.${event}`);

// "320 listed = 319 received + 1 missing"
const reconcile = counts =>
  counts.listed === 0
    ? phrase('foundAndReceived', { count: counts.found })
    : phrase('reconciliation', {
        count: counts.listed,
        terms: joined(' + ', [
          phrase('receivedCount', { count: counts.received }),
          ifAny('partlyShortCount', counts.short),
          ifAny('missingCount', counts.missing),
          ifAny('uncheckedCount', counts.unchecked),
        ]),
      });

const isMissing = line => line.expected && line.result === 'missing';

const isStillMissing = line => !line.expected && !isHere(line);

const freezeCell = line => {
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

// What is out of the ordinary about a line, as `[kind, phrase]`.
const listNotes = line => {
  const short = count =>
    phrase('shortOf', { count, quantity: line.item.quantity });
  const since = shortage => ['earlier', phrase('sinceEarlier', { shortage })];
  if (isStillMissing(line)) {
    return [
      since(line.wasMissing ? phrase('missing') : short(line.shortBefore)),
    ];
  }
  // The giver answers only for what they received.
  const besides = ifAny('alreadyShort', line.shortBefore);
  return [
    isMissing(line) && ['missing', withAside(phrase('missing'), besides)],
    isNewlyShort(line) && ['short', withAside(short(line.shortBy), besides)],
    isFound(line) && ['found', phrase('foundAfterShortage')],
    line.shortBy > 0 && !isNewlyShort(line) && since(short(line.shortBy)),
    line.method === 'matched' && ['matched', phrase('matchedToExtra')],
    line.result === 'damaged' && [
      'damaged',
      phrase('newDamage', {
        findings:
          joined(
            '; ',
            line.findings.map(finding => asDamage(finding, true)),
          ) || phrase('notDescribed'),
      }),
    ],
  ].filter(Boolean);
};

const describeExtra = ({ description, carriedFrom, deleted }) => {
  if (!carriedFrom) {
    return description;
  }
  const extra = phrase('extraCarried', { description, handOff: carriedFrom });
  return deleted ? phrase('notHandedOver', { extra }) : extra;
};

const freezeExtras = (job, handOff, { extras }) =>
  [...extras, ...withheldExtrasOf(job, handOff)].map(extra => {
    const matchedItemId = !extra.deleted && extra.matchedItemId;
    return withoutBlanks({
      id: extra.id,
      description: describeExtra(extra),
      matchedItemId,
      tag: job.contents.get('items', matchedItemId)?.tagLabel,
      withheld: extra.deleted,
    });
  });

export const freezeHandOff = (job, handOff, checklist) => {
  const counts = countLines(checklist.lines);
  return {
    id: handOff.id,
    ...termsOf(handOff),
    counts,
    reconciliation: reconcile(counts),
    sheets: checkOffGrid(job, handOff, checklist).map(({ roll, cells }) => ({
      roll: nameRoll(roll),
      cells: cells
        .filter(cell => !cell.unused)
        .map(({ line, tag }) =>
          line ? freezeCell(line) : { tag, mark: 'void' },
        ),
    })),
    noted: checklist.lines.flatMap(line =>
      listNotes(line).map(([kind, text]) => ({
        itemId: line.item.id,
        tag: line.item.tagLabel,
        name: line.item.name,
        kind,
        text,
      })),
    ),
    extras: freezeExtras(job, handOff, checklist),
  };
};

export const freezeChain = job =>
  chainOfCustody(job).map(({ handOff, from, to, at }) => ({
    title: nameHandOff(handOff),
    from: partyName(from),
    to: partyName(to),
    at,
  }));

// The origin condition is the signed one, not what the item says today.
export const freezeFindings = (job, handOff, checklist, signedLines) => {
  const chain = chainOfCustody(job);
  const giver = partyName(giverOf(job, handOff));
  const nameStep = ({ handOffId }) =>
    handOffId
      ? nameHandOff(job.contents.get('handOffs', handOffId))
      : phrase('listed');
  const freezeEntry = (line, finding) => {
    const { item } = line;
    const origin = signedLines.get(item.id) ?? freezeLine(job, item);
    const timeline = itemTimeline(job, item.id, chain);
    const handOffs = timeline.filter(step => step.kind === 'handOff');
    const sighting = lastSighting(timeline);
    return withoutBlanks({
      itemId: item.id,
      tag: item.tagLabel,
      name: item.name,
      room: item.room,
      custody: line.wasMissing ? handOffs[handOffs.length - 1].custody : giver,
      lastSeen: finding && {
        title: joined(', ', [
          nameStep(sighting),
          sighting.method && phrase(`method.${sighting.method}`),
        ]),
        by: sighting.by,
        at: sighting.at,
      },
      origin: origin.damages,
      photos: origin.photos,
      earlier: handOffs.flatMap(step =>
        step.damages.map(damage => ({
          ...freezeDamage(job, damage),
          title: nameStep(step),
          at: step.at,
          custody: step.custody,
        })),
      ),
      finding,
      findings:
        !finding && line.findings.map(found => freezeDamage(job, found)),
    });
  };
  return {
    missing: checklist.lines
      .filter(line => isMissing(line) || isNewlyShort(line))
      .map(line => freezeEntry(line, listNotes(line)[0][1])),
    damaged: checklist.lines
      .filter(line => line.result === 'damaged')
      .map(line => freezeEntry(line)),
    extras: freezeExtras(job, handOff, checklist).filter(
      extra => !extra.matchedItemId,
    ),
  };
};
