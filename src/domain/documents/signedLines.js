import { ruleError } from '../errors/index.js';
import {
  lockingDocuments,
  withoutSuperseded,
} from '../records/signedDocuments.js';
import { readComparableLine } from './version1/upgrade.js';

export const hasSnapshots = (job, snapshots) =>
  lockingDocuments(job).every(({ contentHash }) => snapshots[contentHash]);

// The signed lines of each item, by id, the latest last. An item has several
// when phones signed inventories without knowing of each other: all of them
// count. `snapshots` holds parsed snapshots by content hash.
export const findSignedLines = (job, snapshots) => {
  if (!hasSnapshots(job, snapshots)) {
    throw ruleError('snapshot_missing');
  }
  const lines = new Map();
  for (const { contentHash } of withoutSuperseded(lockingDocuments(job))) {
    const snapshot = snapshots[contentHash];
    for (const line of snapshot.inventory?.lines ?? []) {
      if (!line.voided) {
        const rivals = lines.get(line.id) ?? [];
        lines.set(line.id, [...rivals, readComparableLine(snapshot, line)]);
      }
    }
    for (const { itemId, line } of snapshot.exceptions?.changes ?? []) {
      if (line) {
        lines.set(itemId, [readComparableLine(snapshot, line)]);
      } else {
        lines.delete(itemId);
      }
    }
  }
  return lines;
};

const mergeById = lists => [
  ...new Map(
    lists.flatMap(list => list ?? []).map(one => [one.id, one]),
  ).values(),
];

// One line with all the damage and photos that any of an item's lines has.
export const mergeSignedLines = lines =>
  lines.length === 1
    ? lines[0]
    : {
        ...lines[lines.length - 1],
        ...Object.fromEntries(
          ['damages', 'photos']
            .map(name => [name, mergeById(lines.map(line => line[name]))])
            .filter(([, merged]) => merged.length > 0),
        ),
      };
