import { crewName } from '../custody/parties.js';
import { lastEditOf } from '../records/edits.js';
import { ruleError } from '../errors/index.js';
import { sortByTag } from '../tags/labels.js';
import { printedLine, withoutBlanks } from './lines.js';
import {
  areItemsLocked,
  lockingDocuments,
} from '../records/signedDocuments.js';
import { damageText } from './wording.js';

export const hasSnapshots = (job, snapshots) =>
  lockingDocuments(job).every(({ contentHash }) => snapshots[contentHash]);

// The signed line of each item, by id. `snapshots` holds parsed snapshots by
// content hash.
export const signedLines = (job, snapshots) => {
  if (!hasSnapshots(job, snapshots)) {
    throw ruleError('snapshot_missing');
  }
  const lines = new Map();
  for (const { contentHash } of lockingDocuments(job)) {
    const { inventory, exceptions } = snapshots[contentHash];
    if (inventory) {
      lines.clear();
      inventory.lines
        .filter(line => !line.voided)
        .forEach(line => lines.set(line.id, line));
    }
    for (const { itemId, line } of exceptions?.changes ?? []) {
      if (line) {
        lines.set(itemId, line);
      } else {
        lines.delete(itemId);
      }
    }
  }
  return lines;
};

const plain = value => value ?? '';
const yesOrNo = value => (value ? 'Yes' : 'No');

const printedFields = [
  ['tag', 'Tag', plain],
  ['name', 'Article', plain],
  ['room', 'Room', plain],
  ['quantity', 'Quantity', value => String(value ?? 1)],
  ['ownerPacked', 'Packed by', value => (value ? 'Owner' : 'Carrier')],
  ['carton', 'Carton', yesOrNo],
  ['contents', 'Contents', plain],
  ['highValue', 'High value', yesOrNo],
  ['makeModel', 'Make and model', plain],
  ['serial', 'Serial', plain],
  ['part', 'Part', plain],
  ['notes', 'Notes', plain],
  ['formerTags', 'Former tags', plain],
];

// The item's fields behind a printed one, where their names differ.
const sourcesOf = {
  tag: ['tagLabel'],
  ownerPacked: ['packedBy'],
  part: ['partNo', 'partCount'],
};
const damageWording = ['conditionCodes', 'locationCodes', 'note', 'deleted'];

const byId = (entries = []) => new Map(entries.map(entry => [entry.id, entry]));

const pairsById = (before, after) => {
  const [was, is] = [byId(before), byId(after)];
  const ids = new Set([...was.keys(), ...is.keys()]);
  return Array.from(ids, id => [id, was.get(id), is.get(id)]);
};

const photosIn = line => [
  ...(line.photos ?? []),
  ...(line.damages ?? []).flatMap(damage => damage.photos ?? []),
];

const photoText = photo => (photo ? `Photo ${photo.hash.slice(0, 12)}` : '');

const lineText = line =>
  [
    `${line.quantity ? `${line.quantity} × ` : ''}${line.name}`,
    line.part && `Part ${line.part}`,
    line.room,
    line.ownerPacked && 'Packed by owner',
    line.highValue && 'High value',
    line.contents,
    line.makeModel,
    line.serial && `Serial ${line.serial}`,
    line.notes,
    ...(line.damages ?? []).map(damageText),
  ]
    .filter(Boolean)
    .join('; ');

const differencesOf = (job, item, before, after) => {
  const differences = [];
  const note = (label, was, is, record = item, photos = []) =>
    differences.push({
      label,
      before: was,
      after: is,
      by: crewName(job, record.updatedBy),
      at: record.updatedAt,
      ...withoutBlanks({ photos }),
    });

  if (!before) {
    const addition = lastEditOf(item, ['deleted']);
    note('Item', '', lineText(after), addition, photosIn(after));
    return differences;
  }
  if (!after) {
    note('Item', lineText(before), '', lastEditOf(item, ['deleted']));
    return differences;
  }
  for (const [field, label, show] of printedFields) {
    if (before[field] !== after[field]) {
      const edit = lastEditOf(item, sourcesOf[field] ?? [field]);
      note(label, show(before[field]), show(after[field]), edit);
    }
  }
  if (!before.damages && !after.damages && !before.photos && !after.photos) {
    return differences;
  }
  const recordOf = (type, id) => job.contents.get(type, id);
  for (const [id, was, is] of pairsById(before.damages, after.damages)) {
    // Codes are compared, as a later release may word them differently.
    if (!was || !is || was.codes !== is.codes || was.note !== is.note) {
      const [from, to] = [was, is].map(side => (side ? damageText(side) : ''));
      const damage = recordOf('damages', id);
      note('Damage', from, to, damage && lastEditOf(damage, damageWording));
    }
  }
  for (const [id, was, is] of pairsById(photosIn(before), photosIn(after))) {
    if (was?.hash !== is?.hash) {
      const photo = recordOf('photos', id);
      const owner = recordOf('damages', photo?.ownerId);
      const cause = owner?.deleted ? lastEditOf(owner, ['deleted']) : photo;
      note('Photo', photoText(was), photoText(is), cause, [is ?? was]);
    }
  }
  return differences;
};

const kindOf = (before, after) => {
  if (before && after) {
    return 'edited';
  }
  return after ? 'added' : 'removed';
};

// One record for each item that differs from what was last signed. It follows
// from the records as they are, so the order of their arrival does not matter.
export const exceptionRecords = (job, snapshots) => {
  if (!areItemsLocked(job)) {
    return [];
  }
  const signed = signedLines(job, snapshots);
  return sortByTag(job.contents.everything('items')).flatMap(item => {
    const before = signed.get(item.id);
    const after = item.deleted ? undefined : printedLine(job, item);
    const differences =
      before || after ? differencesOf(job, item, before, after) : [];
    if (differences.length === 0) {
      return [];
    }
    const { tag, name } = after ?? before;
    return {
      itemId: item.id,
      tag,
      name,
      kind: kindOf(before, after),
      differences,
      line: after ?? null,
    };
  });
};

// Every change since the first signature, signed for or not, by item id.
export const changesByItem = (job, snapshots) => {
  const signed = lockingDocuments(job).flatMap(
    ({ contentHash }) => snapshots[contentHash].exceptions?.changes ?? [],
  );
  const byItem = new Map();
  const add = (changes, isSigned) =>
    changes.forEach(({ itemId, differences }) =>
      byItem.set(itemId, [
        ...(byItem.get(itemId) ?? []),
        ...differences.map(difference => ({ ...difference, isSigned })),
      ]),
    );
  add(signed, true);
  add(exceptionRecords(job, snapshots), false);
  return byItem;
};
