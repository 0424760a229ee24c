import moment from 'moment';
import { createColumn, numberEntry, wholeEntry } from './column.js';
import {
  CODES,
  NUMBER,
  SOURCES,
  forEachWord,
  listPhrases,
  listSearchTexts,
} from './fields.js';
import { SOURCE_COUNT, matchTerm } from './matchTerm.js';
import { slotsNear } from './nearNumbers.js';
import { foldQuery, listReadings } from './query.js';
import { rankReadings } from './rank.js';
import { createUrgency } from './urgency.js';
import { createVocabulary } from './vocabulary.js';

export { highlight } from './highlight.js';

/**
 * An index that follows `put` and `remove` with no rebuild. Each shipment has
 * a slot. Numbers live in columns, which match any run of digits; names and
 * addresses live in a vocabulary of distinct words, which forgives typos.
 * The shipments of `userId` come first among equal matches.
 */
export function createShipmentIndex(shipments = [], { userId } = {}) {
  const slotsById = new Map();
  const freeSlots = [];
  const stored = [];
  const storedTexts = [];
  const urgencies = [];
  const vocabulary = createVocabulary();
  const columns = SOURCES.map(createColumn);
  // While someone types, all terms but the last repeat the previous query's.
  let recentMatches = new Map();
  let rankedOn;
  let urgency;

  // An index outlives midnight.
  function rankFor(today = moment().format('YYYY-MM-DD')) {
    if (today !== rankedOn) {
      rankedOn = today;
      urgency = createUrgency({ userId, today });
      stored.forEach((shipment, slot) => {
        urgencies[slot] = shipment ? urgency(shipment) : 0;
      });
    }
  }

  function writeTexts(slot, texts) {
    const posting = source => slot * SOURCE_COUNT + source;
    if (storedTexts[slot]) {
      forEachWord(storedTexts[slot], (word, source) =>
        vocabulary.remove(word, posting(source)),
      );
    }
    if (texts) {
      forEachWord(texts, (word, source) =>
        vocabulary.add(word, posting(source)),
      );
    }
    CODES.forEach(id =>
      columns[id].set(slot, texts ? numberEntry(texts[id]) : ''),
    );
    listPhrases(texts).forEach(([id, words]) =>
      columns[id].set(slot, wholeEntry(words)),
    );
    storedTexts[slot] = texts;
    recentMatches.clear();
  }

  function remove(id) {
    const slot = slotsById.get(id);
    if (slot !== undefined) {
      writeTexts(slot, null);
      stored[slot] = null;
      slotsById.delete(id);
      freeSlots.push(slot);
    }
  }

  function put(shipment) {
    if (shipment.deleted) {
      remove(shipment.id);
      return;
    }
    const slot = slotsById.get(shipment.id) ?? freeSlots.pop() ?? stored.length;
    const texts = listSearchTexts(shipment);
    slotsById.set(shipment.id, slot);
    stored[slot] = shipment;
    urgencies[slot] = urgency(shipment);
    if (!storedTexts[slot]?.every((text, at) => text === texts[at])) {
      writeTexts(slot, texts);
    }
  }

  /** The readings in which every term matches something, with those matches. */
  function matchReadings(query) {
    const contents = { vocabulary, columns, size: stored.length };
    const earlier = recentMatches;
    recentMatches = new Map();
    return listReadings(query).flatMap(({ terms, joined, penalty }) => {
      const matches = [];
      for (const term of new Set(terms)) {
        const key = joined ? ` ${term}` : term;
        const match =
          recentMatches.get(key) ??
          earlier.get(key) ??
          matchTerm(contents, term, joined);
        recentMatches.set(key, match);
        if (match.slots.length === 0) {
          return [];
        }
        matches.push(match);
      }
      return { matches, penalty };
    });
  }

  /** `[{ shipment, field, near }]`, best first. `filter` applies before `limit`. */
  function search(query, { limit = 50, filter, today } = {}) {
    rankFor(today);
    const literal = foldQuery(query);
    return rankReadings(matchReadings(query), {
      limit,
      urgencies,
      accepts: slot => !filter || filter(stored[slot]),
      isLiteral: slot => foldQuery(storedTexts[slot][NUMBER]) === literal,
    }).map(({ slot, field, near }) => ({
      shipment: stored[slot],
      field,
      near,
    }));
  }

  /** Shipments whose number is one slip from the query, shaped as in `search`. */
  function nearNumbers(query, { limit = 10, filter, today } = {}) {
    rankFor(today);
    return [...slotsNear(columns[NUMBER], query)]
      .filter(([slot]) => !filter || filter(stored[slot]))
      .sort(
        ([a, doubtA], [b, doubtB]) =>
          doubtA - doubtB || urgencies[b] - urgencies[a],
      )
      .slice(0, limit)
      .map(([slot]) => ({
        shipment: stored[slot],
        field: 'number',
        near: true,
      }));
  }

  rankFor();
  for (const shipment of shipments) {
    put(shipment);
  }
  return { search, nearNumbers, put, remove };
}
