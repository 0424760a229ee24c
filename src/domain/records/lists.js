import { compareText } from '../strings.js';

export const isLive = record => Boolean(record) && !record.deleted;

const byCreation = (a, b) =>
  compareText(a.createdAt + a.id, b.createdAt + b.id);

// A snapshot asks this of thousands of lists that hold one record or none.
export const inCreationOrder = records =>
  records.length > 1 ? [...records].sort(byCreation) : records;

// Those of `records` that `others` does not hold.
export const without = (records, others) =>
  records.filter(({ id }) => !others.some(other => other.id === id));
