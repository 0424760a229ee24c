import { sameValue } from '../../src/domain/records/edits.js';

const isBlank = value => (value ?? '').length === 0;

const isSame = (a, b) => sameValue(a, b) || (isBlank(a) && isBlank(b));

// The file's additions and removals, applied to the list as it is now.
const applyToList = (now, before, after) => [
  ...now.filter(each => after.includes(each) || !before.includes(each)),
  ...after.filter(each => !before.includes(each) && !now.includes(each)),
];

function chooseValue(now, before, after) {
  if (Array.isArray(after)) {
    return applyToList(now ?? [], before ?? [], after);
  }
  // An emptied cell takes back the file's own value, and nobody else's.
  const isKept =
    isSame(after, before) || (isBlank(after) && !isSame(now, before));
  return isKept ? now : after;
}

/**
 * What a row changes in a record, as `{ field, from, to }`: only what the file
 * says differently from `lastImported`. `replacesEdit` marks a value that had
 * also been changed by someone else.
 */
export const compareRow = (record, lastImported, values) =>
  Object.entries(values).flatMap(([field, value]) => {
    const from = record[field];
    const to = chooseValue(from, lastImported[field], value);
    if (isSame(from, to)) {
      return [];
    }
    const replacesEdit =
      !Array.isArray(to) &&
      !isBlank(from) &&
      !isSame(from, lastImported[field]);
    return {
      field,
      from: from ?? '',
      to,
      ...(replacesEdit && { replacesEdit }),
    };
  });

export const listNewValues = changes =>
  Object.fromEntries(changes.map(({ field, to }) => [field, to]));

/** What to remember of a row, or nothing when that is known already. */
export const updateLastImported = (lastImported, values) =>
  Object.entries(values).some(
    ([field, value]) => !sameValue(value, lastImported?.[field]),
  )
    ? { ...lastImported, ...values }
    : undefined;
