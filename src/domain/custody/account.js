import { listExpectations } from './expectations.js';
import { isOutstanding } from './line.js';

// A receipt accounts for the whole inventory. Each item counts under one term.
export const accountTerms = [
  'received',
  'part',
  'short',
  'before',
  'staying',
  'elsewhere',
  'kept',
  'missing',
  'unchecked',
];

const findTerm = entry => {
  const { item, handed, before, staying, stayReason, shortBy } = entry;
  if (isOutstanding(entry)) {
    return 'unchecked';
  }
  if (shortBy > 0) {
    return shortBy < item.quantity ? 'short' : 'missing';
  }
  if (handed > 0) {
    return handed === item.quantity ? 'received' : 'part';
  }
  if (staying > 0 && stayReason !== 'kept') {
    return 'staying';
  }
  if (entry.elsewhere > 0) {
    return 'elsewhere';
  }
  return before > 0 ? 'before' : 'kept';
};

const NOT_HERE = {
  result: null,
  method: null,
  handed: 0,
  lost: 0,
  found: 0,
  staying: 0,
  shortBy: 0,
  stayReason: null,
  place: '',
  findings: [],
};

// `{ entries, totals }`: every item with its `term`, and the items under each.
export const accountForInventory = (job, handOff, { lines }) => {
  const checked = new Map(lines.map(entry => [entry.item.id, entry]));
  const totals = Object.fromEntries(accountTerms.map(term => [term, 0]));
  const entries = listExpectations(job, handOff).all.map(expectation => {
    const entry = checked.get(expectation.item.id) ?? {
      ...expectation,
      ...NOT_HERE,
    };
    const term = findTerm(entry);
    totals[term] += 1;
    return { ...entry, term };
  });
  return { entries, totals: { listed: entries.length, ...totals } };
};
