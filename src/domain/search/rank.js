import { EXACT, NUMBER, SOURCES } from './fields.js';
import { SOURCE_COUNT } from './matchTerm.js';
import { URGENCIES } from './urgency.js';

// A rank packs, from the top: closeness, score, urgency, slot and source. It
// fits a double, so ranks sort as plain numbers.
const SLOTS = 2 ** 21;
const SCORES = 2 ** 10;
const SLOT = SOURCE_COUNT;
const URGENCY = SLOT * SLOTS;
const SCORE = URGENCY * URGENCIES;
const CLOSENESS = SCORE * SCORES;
const NO_NEAR_TERMS = 3;
const SCORE_STEPS = 8;
const EXACT_MARK = EXACT * SOURCE_COUNT;
const WHOLE_NUMBER_MARK = SOURCES[NUMBER].whole * SOURCE_COUNT + NUMBER;

/** Offers `best` each shipment that has every term of the reading. */
function rankReading({ matches, penalty }, { urgencies, isLiteral }, best) {
  const rarest = matches.reduce((a, b) =>
    b.slots.length < a.slots.length ? b : a,
  );
  const columns = matches.map(match => match.marks);
  const count = columns.length;
  const { slots } = rarest;
  for (let at = slots.length - 1; at >= 0; at--) {
    const slot = slots[at];
    let closeness = NO_NEAR_TERMS;
    let total = 0;
    let top = 0;
    let term = 0;
    for (; term < count; term++) {
      const mark = columns[term][slot];
      if (mark === 0) {
        break;
      }
      total += mark - (mark % SOURCE_COUNT);
      top = mark > top ? mark : top;
      closeness -= mark < EXACT_MARK && closeness > 1 ? 1 : 0;
    }
    if (term < count) {
      continue;
    }
    const mean = (total / SOURCE_COUNT / count - penalty) * SCORE_STEPS;
    // AB-12-3 and AB-1-23 differ only as typed.
    const literal =
      top === WHOLE_NUMBER_MARK && isLiteral(slot) ? SCORE_STEPS : 0;
    const rank =
      closeness * CLOSENESS +
      (mean > 0 ? mean - (mean % 1) + literal : 0) * SCORE +
      urgencies[slot] * URGENCY +
      slot * SLOT +
      (top % SOURCE_COUNT);
    if (rank > best.floor) {
      best.offer(slot, rank);
    }
  }
}

/** Keeps the highest rank of each of the `limit` best slots that `accepts`. */
function createBest(limit, accepts) {
  const ranks = new Map();
  // Hermes makes an empty typed array from an iterator, so spread it first.
  const sorted = () =>
    Float64Array.from([...ranks.values()])
      .sort()
      .reverse();
  const unpackSlot = rank => Math.floor(rank / SLOT) % SLOTS;
  const best = {
    floor: 0,
    offer(slot, rank) {
      if (rank > (ranks.get(slot) ?? 0) && accepts(slot)) {
        ranks.set(slot, rank);
      }
      if (ranks.size > limit * 2) {
        const dropped = sorted().subarray(limit);
        dropped.forEach(low => ranks.delete(unpackSlot(low)));
        best.floor = dropped[0];
      }
    },
    hits: () =>
      Array.from(sorted().subarray(0, limit), rank => ({
        slot: unpackSlot(rank),
        field: SOURCES[rank % SOURCE_COUNT].field,
        near: rank < NO_NEAR_TERMS * CLOSENESS,
      })),
  };
  return best;
}

/** The best `{ slot, field, near }` over all readings, best first. */
export function rankReadings(readings, { limit, accepts, ...context }) {
  const best = createBest(limit, accepts);
  readings.forEach(reading => rankReading(reading, context, best));
  return best.hits();
}
