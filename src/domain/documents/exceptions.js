import { groupBy } from '../collections.js';
import { crewName } from '../custody/parties.js';
import { findLastEdit, sameValue } from '../records/edits.js';
import {
  areItemsLocked,
  lockingDocuments,
} from '../records/signedDocuments.js';
import { sortByTag } from '../tags/labels.js';
import { nameLine } from './content/lineNames.js';
import { createFindingDifferences } from './findingDifferences.js';
import { lineFields, printFields } from './lineFields.js';
import { freezeLine, listLinePhotos, withoutBlanks } from './lines.js';
import { asDamage, asReason, joined, phrase } from './phrase.js';
import { findSignedLines, mergeSignedLines } from './signedLines.js';
import { sayInAppLanguage } from './speaker.js';

const damageWording = ['conditionCodes', 'locationCodes', 'note', 'deleted'];

const detailFields = lineFields.filter(
  ({ name }) => !['tag', 'name', 'quantity'].includes(name),
);

const describeWholeLine = line =>
  joined('; ', [
    nameLine(line),
    ...printFields(detailFields, line).map(
      paragraph => paragraph?.meaning ?? paragraph?.text,
    ),
    ...(line.damages ?? []).map(damage => asDamage(damage)),
  ]);

// `[id, signed, current]` for whatever is not today as some signed line has it.
const listDiffering = (signed, current = [], isSame) => {
  const signedById = groupBy(signed, one => one.id);
  const currentById = new Map(current.map(one => [one.id, one]));
  const ids = new Set([...signedById.keys(), ...currentById.keys()]);
  return Array.from(ids).flatMap(id => {
    const [versions = [], now] = [signedById.get(id), currentById.get(id)];
    return now && versions.some(version => isSame(version, now))
      ? []
      : [[id, versions[versions.length - 1], now]];
  });
};

// Only facts are compared, so no rewording or translation makes a difference.
const listDifferences = (job, item, signed, after) => {
  const differences = [];
  const note = (field, was, is, record = item, photos = []) =>
    differences.push({
      field,
      label: phrase(`field.${field}`),
      before: was,
      after: is,
      by: crewName(job, record.updatedBy),
      at: record.updatedAt,
      ...withoutBlanks({ photos }),
    });

  if (!signed) {
    const addition = findLastEdit(item, ['deleted']);
    note('item', '', describeWholeLine(after), addition, listLinePhotos(after));
    return differences;
  }
  if (!after) {
    const before = describeWholeLine(mergeSignedLines(signed));
    const reason = asReason(item.deletedReason);
    const now = reason ? phrase('deletedItemVoid', { reason }) : '';
    note('item', before, now, findLastEdit(item, ['deleted']));
    return differences;
  }
  for (const { name, sources, show, whenEmpty } of lineFields) {
    if (!signed.some(line => sameValue(line[name], after[name]))) {
      const [was, is] = [signed[signed.length - 1], after].map(line =>
        line[name] === undefined ? whenEmpty : show(line[name]),
      );
      note(name, was, is, findLastEdit(item, sources));
    }
  }
  if (![after, ...signed].some(line => line.damages || line.photos)) {
    return differences;
  }
  const find = (type, id) => job.contents.get(type, id);
  for (const [id, was, is] of listDiffering(
    signed.flatMap(line => line.damages ?? []),
    after.damages,
    (a, b) => a.codes === b.codes && a.note === b.note,
  )) {
    const [from, to] = [was, is].map(side => (side ? asDamage(side) : ''));
    const damage = find('damages', id);
    note('damage', from, to, damage && findLastEdit(damage, damageWording));
  }
  for (const [id, was, is] of listDiffering(
    signed.flatMap(listLinePhotos),
    listLinePhotos(after),
    (a, b) => a.hash === b.hash,
  )) {
    const photo = find('photos', id);
    const owner = find('damages', photo?.ownerId);
    const cause = owner?.deleted ? findLastEdit(owner, ['deleted']) : photo;
    const [from, to] = [was, is].map(side => (side ? phrase('aPhoto') : ''));
    note('photo', from, to, cause, [is ?? was]);
  }
  return differences;
};

const classifyChange = (signed, after) => {
  if (signed && after) {
    return 'edited';
  }
  return after ? 'added' : 'removed';
};

// One change for each item that differs from what was last signed. It follows
// from the records as they are, so the order of their arrival does not matter.
export const listItemChanges = (job, snapshots) => {
  if (!areItemsLocked(job)) {
    return [];
  }
  const signedLines = findSignedLines(job, snapshots);
  const listFindingDifferences = createFindingDifferences(job, snapshots);
  return sortByTag(job.contents.everything('items')).flatMap(item => {
    const signed = signedLines.get(item.id);
    const after = item.deleted ? undefined : freezeLine(job, item);
    const differences =
      signed || after ? listDifferences(job, item, signed, after) : [];
    differences.push(...(after ? listFindingDifferences(item) : []));
    if (differences.length === 0) {
      return [];
    }
    const { tag, name } = after ?? mergeSignedLines(signed);
    return {
      itemId: item.id,
      tag,
      name,
      kind: classifyChange(signed, after),
      differences,
      line: after ?? null,
    };
  });
};

const putInWords = change => ({
  ...change,
  differences: change.differences.map(difference => ({
    ...difference,
    label: sayInAppLanguage(difference.label),
    before: sayInAppLanguage(difference.before),
    after: sayInAppLanguage(difference.after),
  })),
});

// The changes that nobody has signed for, in words, for screens and reports.
export const exceptionRecords = (job, snapshots) =>
  listItemChanges(job, snapshots).map(putInWords);

// Every change since the first signature, signed for or not, by item id.
export const changesByItem = (job, snapshots) => {
  const signed = lockingDocuments(job).flatMap(({ contentHash }) => {
    const { exceptions, inventory } = snapshots[contentHash];
    return [...(exceptions?.changes ?? []), ...(inventory?.changes ?? [])];
  });
  const byItem = new Map();
  const add = (changes, isSigned) =>
    changes.forEach(({ itemId, differences }) =>
      byItem.set(itemId, [
        ...(byItem.get(itemId) ?? []),
        ...differences.map(difference => ({ ...difference, isSigned })),
      ]),
    );
  add(signed.map(putInWords), true);
  add(exceptionRecords(job, snapshots), false);
  return byItem;
};

export { hasSnapshots } from './signedLines.js';
