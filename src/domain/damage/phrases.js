import { opposites } from './vocabulary.js';

// A term is a condition or a location, with the separator before it and the loose words around it.
// A phrase pairs conditions (`what`) with locations (`where`).

const strength = { undefined: 0, and: 1, comma: 2, stop: 3 };
const describers =
  /^(small|large|big|deep|light|slight|minor|major|tiny|long|heavy|heavily|badly|slightly|lightly|very|several|few|many|multiple|faint|no|not)$/;

export const isPart = term =>
  !opposites.has(term.value) && !['center', 'inside'].includes(term.value);

const readTerms = tokens => {
  const terms = [];
  let separator = 'stop';
  let afterAnd = false;
  let links = [];
  let loose = [];
  const giveToLast = () => {
    if (terms.length > 0) {
      loose.forEach(token => terms[terms.length - 1].words.push(token));
      loose = [];
    }
  };
  for (const token of tokens) {
    if (token.kind === 'condition' || token.kind === 'location') {
      const opensNext =
        loose.length > 0 &&
        (describers.test(loose[0].text) || /^\d/.test(loose[0].text));
      if (!separator && !opensNext && links.length > 0) {
        giveToLast();
      }
      terms.push({
        ...token,
        separator,
        afterAnd,
        links,
        words: token.noted ? [...loose, token] : loose,
      });
      separator = undefined;
      afterAnd = false;
      links = [];
      loose = [];
    } else if (token.kind in strength) {
      giveToLast();
      afterAnd ||= token.kind === 'and';
      separator =
        strength[token.kind] > strength[separator] ? token.kind : separator;
      links = [];
    } else if (token.kind === 'other') {
      loose.push(token);
    } else {
      links.push(token.text);
    }
  }
  giveToLast();
  return { terms, loose };
};

// Stretches between separators, each as runs of one kind. The commas of "10, 5, 4" separate nothing.
const readClauses = terms => {
  const clauses = [];
  terms.forEach((term, at) => {
    const before = terms[at - 1];
    if (term.separator === 'comma' && term.numbered && before.numbered) {
      term.separator = undefined;
    }
    if (term.separator) {
      clauses.push([]);
    }
    const runs = clauses[clauses.length - 1];
    if (term.separator || before.kind !== term.kind) {
      runs.push([]);
    }
    runs[runs.length - 1].push(term);
  });
  return clauses;
};

// Where a run that serves both neighbours divides: "scratched top | left leg broken".
const cutPoint = run => {
  if (run[0].kind === 'condition') {
    return run.length - 1;
  }
  const canCut = (term, at) =>
    at > 0 &&
    !term.numbered &&
    !term.links.some(link => /^(of|on|at|near|by)$/.test(link));
  const tests = [
    (term, at) =>
      term.links.includes('the') || (isPart(run[at - 1]) && !isPart(term)),
    (term, at) => isPart(run[at - 1]),
    (term, at) =>
      at === 1 &&
      isPart(run[run.length - 1]) &&
      !/^(left|right)$/.test(run[0].value),
  ];
  const cuts = tests.map(test =>
    run.findIndex((term, at) => canCut(term, at) && test(term, at)),
  );
  return cuts.find(cut => cut > 0) ?? 0;
};

const toPhrase = (first, second = []) => {
  const whatFirst = first[0].kind === 'condition';
  return {
    what: whatFirst ? first : second,
    where: whatFirst ? second : first,
    whatFirst,
    separator: first[0].separator,
  };
};

const pairRuns = runs => {
  const phrases = [];
  for (let at = 0; at < runs.length;) {
    const [first, second, third] = runs.slice(at, at + 3);
    const oneOver =
      third && ((runs.length - at) % 2 === 1 || third[0].links.includes('is'));
    const cut = oneOver ? cutPoint(second) : 0;
    if (cut > 0) {
      phrases.push(toPhrase(first, second.slice(0, cut)));
      runs[at + 1] = second.slice(cut);
      at += 1;
    } else if (
      oneOver &&
      third[0].kind === 'location' &&
      (at + 3 === runs.length ||
        third[0].links.some(link => /^(on|at)$/.test(link)))
    ) {
      // "left leg chipped at the bottom"
      phrases.push(toPhrase(first.concat(third), second));
      at += 3;
    } else {
      phrases.push(toPhrase(first, second));
      at += 2;
    }
  }
  return phrases;
};

const isWhole = phrase => phrase.what.length > 0 && phrase.where.length > 0;
const standsAlone = ({ what }) =>
  what.length > 0 &&
  (what[what.length - 1].denied || /CU$/.test(what[what.length - 1].value));

const absorb = (phrase, next) => {
  next.what.forEach(term => phrase.what.push(term));
  next.where.forEach(term => phrase.where.push(term));
};

// Whether half a phrase is the start of what follows it, as "CH" is in "SC 10 CH, D 5".
const leadsInto = (half, next) => {
  if (!next || next.separator === 'stop' || standsAlone(next)) {
    return false;
  }
  if (next.whatFirst !== half.whatFirst) {
    return !isWhole(next);
  }
  return (
    !half.separator ||
    (isWhole(next) && strength[next.separator] < strength[half.separator])
  );
};

// Whether two neighbours speak of one thing: "scratched | and dented top", "top | and side rubbed".
const belongTogether = (phrase, next, afterNext) => {
  if (standsAlone(next) && phrase.what.length > 0) {
    return false;
  }
  if (!isWhole(phrase)) {
    if (standsAlone(phrase)) {
      return false;
    }
    const completes = !isWhole(next) && next.whatFirst !== phrase.whatFirst;
    return (
      completes ||
      (next.separator !== 'stop' && next.whatFirst === phrase.whatFirst)
    );
  }
  if (isWhole(next) || next.separator === 'stop') {
    return false;
  }
  const continues = next.whatFirst !== phrase.whatFirst || !next.separator;
  return continues && !leadsInto(next, afterNext);
};

/** Pairs each condition with its locations. `loose` holds the words of a line with neither. */
export const readPhrases = tokens => {
  const { terms, loose } = readTerms(tokens);
  const fragments = readClauses(terms).flatMap(pairRuns);
  const phrases = [];
  fragments.forEach((fragment, at) => {
    const last = phrases[phrases.length - 1];
    if (last && belongTogether(last, fragment, fragments[at + 1])) {
      absorb(last, fragment);
    } else {
      phrases.push(fragment);
    }
  });
  return { phrases, loose };
};
