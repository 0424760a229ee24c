import { sumBy } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { limits } from '../limits.js';
import { listVersions, setFields } from '../records/versions.js';
import { followRenames, listRenames } from './roomRenames.js';

// Each addition, as `{ member, versionId, isRemoved }`. A removal ends only
// the additions that its author had seen.
export const listAdditions = (record, name) => {
  const versions = listVersions(record, name);
  const renames = name === 'rooms' ? listRenames(record) : [];
  const removals = versions.filter(({ removed, blind }) => removed || blind);
  const additions = [];
  for (const version of versions) {
    const removers = removals.filter(
      other =>
        other.seen?.includes(version.id) ||
        (other.blind && version.at < other.at),
    );
    for (const written of version.added ?? []) {
      const member = followRenames(written, renames, version.renames);
      const isRemoved = removers.some(
        ({ removed, blind }) =>
          blind || removed.includes(written) || removed.includes(member),
      );
      additions.push({ member, versionId: version.id, isRemoved });
    }
  }
  return additions;
};

// A renamed room keeps its place, as its first addition follows the rename.
export const listMembers = (record, name) => {
  const additions = listAdditions(record, name);
  const standing = new Set(
    additions.filter(one => !one.isRemoved).map(one => one.member),
  );
  const last = listVersions(record, name)
    .filter(({ blind }) => blind)
    .pop();
  const inOrder = [...(last?.added ?? []), ...additions.map(one => one.member)];
  return Array.from(new Set(inOrder)).filter(member => standing.has(member));
};

const countEntries = ({ added, removed }) =>
  Math.max(1, (added?.length ?? 0) + (removed?.length ?? 0));

// A set keeps every addition and removal, until a whole new list replaces them.
export const checkSetsHaveRoom = (record, { fields, seen }) => {
  const most = limits.editsPerList;
  const isFull = name =>
    name in fields && sumBy(record.versions?.[name] ?? [], countEntries) > most;
  if (seen && setFields.some(isFull)) {
    throw ruleError('list_edited_too_often', { most });
  }
};
