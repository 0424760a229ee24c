import { sumBy } from '../collections.js';
import { wordSet } from '../words.js';
import { describers, nearWords } from './data/wording.js';
import { commonness } from './rooms.js';
import { isNumber } from './words.js';

// The typeahead offers anything close, and a person chooses. A spoken line is
// saved with no such choice, so here an entry counts only when every word of
// one of its names was said.

// A "TV remote" is no TV.
const accessories = wordSet(`remote skirt sheet liner cover cord cable charger
  knob handle key manual filter bulb blade battery attachment accessory part
  supply hardware leg pad strap`);

// These name an entry only on their own: a "water tower" is no computer.
const vagueWords = wordSet(`frame tower display top wheel motor file trim board
  sub mat rim ball game print level bar till mill wedge server tool column quad
  regulator lift wood pole`);

const SHORTEST_RARE_TERM = 6;

const sizes = wordSet('small medium large extra');

// "Box" for "carton" is the same thing, where "tall" for "large" is a guess.
const sameThing = new Map([
  ...Array.from(nearWords).filter(([word]) => !/^(tall|light)$/.test(word)),
  ['seat', 'seater'],
]);

// Said alone, "mower" means the commonest mower, but "rack" no rack in particular.
const tooGeneral =
  wordSet(`stand rack cart case base pad tube form model sign press pump
  mount screen carrier net goal target motor lift cage feeder ramp roller trainer
  sorter collection glider bow jack blade cushion decoration light sweeper`);

const keyOfTerms = terms =>
  terms
    .map(term => (term === 'box' ? 'carton' : term === 'couch' ? 'sofa' : term))
    .sort()
    .join(' ');

const weigh = term => {
  if (isNumber(term)) {
    return 0.45;
  }
  return sizes.has(term) ? 0.6 : describers.has(term) ? 0.5 : 1;
};

export const createIdentifier = (vocabulary, entries) => {
  const {
    owners,
    heads,
    terms: phraseTerms,
    namings,
    isName,
  } = vocabulary.phrases;
  const things = new Set(heads);
  let entryByKey;
  const indexPhrases = () => {
    const kinds = namings
      .map((naming, phrase) => [keyOfTerms(naming), entries[owners[phrase]]])
      .filter(([kind], phrase) => isName[phrase] && !tooGeneral.has(kind))
      .sort(
        ([, a], [, b]) =>
          (commonness.get(b.id) ?? 0) - (commonness.get(a.id) ?? 0),
      );
    const phrases = phraseTerms.map((terms, phrase) => [
      keyOfTerms(terms),
      entries[owners[phrase]],
    ]);
    return new Map([...phrases, ...kinds].reverse());
  };
  const findPhrase = terms =>
    (entryByKey ??= indexPhrases()).get(keyOfTerms(terms));

  const isThing = term =>
    !isNumber(term) &&
    !describers.has(term) &&
    (things.has(term) || accessories.has(term));

  // "TV, 60 to 74 in" for a 65 inch TV.
  const findBySize = (terms, head) => {
    const inches = terms.filter(isNumber).map(Number);
    const range =
      head === 'tv' &&
      vocabulary.ranges.find(({ from, to }) =>
        inches.some(size => size >= from && size <= to),
      );
    const phrase =
      range &&
      vocabulary.postings
        .get(range.term)
        .find(one => isName[one] && heads[one] === head);
    return range && { entry: entries[owners[phrase]], said: [head] };
  };

  // `terms` name the thing, `head` is the one that says what it is, and
  // `asides` follow a "with". Gives nothing, or `{ entry, said, unsaid }`: the
  // terms that named the entry, and the weight of those left over.
  const identify = ({ terms, head, asides = [] }) => {
    const all = [...terms, ...asides];
    const findSaid = term =>
      all.includes(term) ? term : all.find(one => sameThing.get(one) === term);
    const isAlone = terms.every(
      term =>
        term === head ||
        isNumber(term) ||
        describers.has(term) ||
        !vocabulary.postings.has(term),
    );
    let best;
    for (const name of [head, sameThing.get(head)]) {
      for (const phrase of vocabulary.postings.get(name) ?? []) {
        // "Gas can, empty" is said without its "empty".
        const isWhole = phraseTerms[phrase].every(findSaid);
        const wanted = isWhole ? phraseTerms[phrase] : namings[phrase];
        if (
          !isWhole &&
          !(isName[phrase] && wanted.length > 1 && wanted.every(findSaid))
        ) {
          continue;
        }
        const said = wanted.map(findSaid);
        const isHead =
          findSaid(heads[phrase]) === head || describers.has(heads[phrase]);
        const isVague =
          wanted.length === 1 &&
          vagueWords.has(head) &&
          terms.some(
            term => term !== head && !isNumber(term) && !describers.has(term),
          );
        if (isVague || (!isHead && said.some(term => !terms.includes(term)))) {
          continue;
        }
        const entry = entries[owners[phrase]];
        const score =
          wanted.reduce(
            (sum, term, at) =>
              sum + weigh(term) - (said[at] === term ? 0 : 0.05),
            0,
          ) +
          (isHead ? 1.6 : 0) +
          (isName[phrase] ? 0.02 : 0) +
          (isWhole ? 0.2 : 0) +
          (commonness.get(entry.id) ?? 0) / 100;
        if (!best || score > best.score) {
          best = { entry, said, score };
        }
      }
    }
    const kind = !best && isAlone && findPhrase([head]);
    const found =
      findBySize(all, head) ||
      best ||
      (kind ? { entry: kind, said: [head] } : undefined);
    const unsaid = found && terms.filter(term => !found.said.includes(term));
    return found && { ...found, unsaid: sumBy(unsaid, weigh) };
  };

  const findByRareTerm = term => {
    const phrases = vocabulary.postings.get(term) ?? [];
    const isRare =
      term.length >= SHORTEST_RARE_TERM &&
      phrases.some(phrase => isName[phrase]) &&
      phrases.every(phrase => owners[phrase] === owners[phrases[0]]);
    return isRare ? entries[owners[phrases[0]]] : undefined;
  };

  return {
    // The one entry that has this term, if it is in that entry's name.
    findByRareTerm,
    isThing,
    identify,
    // The entry that these terms name, in any order and with none left over.
    findPhrase,
  };
};
