import { sumBy } from '../collections.js';

// A lot is some units of one item that are in one state with one party:
//   { state, count, party, handOffId, place, stayReason, isStored, isUnsigned }
// `handOffId` names the hand-off that put them there, and a kept lot has its
// `step`. The states:
//   unlisted   no hand-off has named them yet, so they have no party
//   origin     the customer has them, for a later truck
//   held       a crew member or an outside party has them
//   delivered  they reached the end of the move
//   kept       the customer keeps them, and they are expected nowhere
//   missing    nobody has them, and `party` answers for them

// A warehouse holds goods as a company, whoever signs for it.
export const buildPartyKey = ({ kind, userId, company }) => {
  if (kind === 'outside') {
    return `outside/${company.trim().toLowerCase()}`;
  }
  return kind === 'crew' ? `crew/${userId}` : 'customer';
};

export const isSameParty = (a, b) => buildPartyKey(a) === buildPartyKey(b);

export const isUndelivered = ({ state }) =>
  state === 'origin' || state === 'held';

export const isWith = party => {
  const key = buildPartyKey(party);
  return lot => isUndelivered(lot) && buildPartyKey(lot.party) === key;
};

export const isIn = state => lot => lot.state === state;

export const countUnits = (lots, isCounted = () => true) =>
  sumBy(lots, lot => (isCounted(lot) ? lot.count : 0));

// Takes up to `count` units from the lots that pass the first test, then the
// second, and so on. Within a test, the newest lot gives first.
export const takeUnits = (lots, count, tests) => {
  const rest = [...lots];
  const taken = [];
  let wanted = count;
  for (const passes of tests) {
    for (let at = rest.length - 1; at >= 0 && wanted > 0; at -= 1) {
      const lot = rest[at];
      if (passes(lot)) {
        const share = Math.min(wanted, lot.count);
        wanted -= share;
        taken.push({ ...lot, count: share });
        const left = { ...lot, count: lot.count - share };
        rest.splice(at, 1, ...(left.count > 0 ? [left] : []));
      }
    }
  }
  return { rest, taken };
};

// A signed shortage is the last thing that a lowered quantity takes away.
const TRIMMING_ORDER = [
  'unlisted',
  'origin',
  'held',
  'kept',
  'delivered',
  'missing',
].map(isIn);

// The lots of an item whose quantity is now `quantity`.
export const resizeLots = (lots, quantity) => {
  const excess = countUnits(lots) - quantity;
  if (excess < 0) {
    return [...lots, { state: 'unlisted', count: -excess }];
  }
  return excess > 0 ? takeUnits(lots, excess, TRIMMING_ORDER).rest : lots;
};
