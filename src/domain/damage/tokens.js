import { fold, wordSet } from '../words.js';
import { locations } from './codes.js';
import { alsoEnglish } from './spanish.js';
import { longestPhrase, meanings, translations, units } from './vocabulary.js';

const TOKEN =
  /[a-z\u00c0-\u00d6\u00d8-\u1fff]+(?:['’][a-z]+)?|\d+(?:(?:st|nd|rd|th)\b)?|\n|\S/gi;
const locationsByNumber = new Map(
  locations.map(({ word, number }) => [number, word]),
);
const edge = { kind: 'stop', text: '' };
const rangeSigns = new Set(['x', '×', 'by', 'to', '-', '/', '.']);
const notADirection = new Set([
  'on',
  'at',
  'in',
  'by',
  'there',
  'here',
  'next',
  'above',
  'below',
  'under',
  'across',
  'through',
  'down',
  'where',
  'now',
  'a',
  'near',
  'along',
]);

const split = line =>
  Array.from(line.matchAll(TOKEN), ({ 0: raw, index: start }) => ({
    text: raw.length > 1 || /[à-ÿ]/i.test(raw) ? fold(raw) : raw.toLowerCase(),
    capitals: raw === raw.toUpperCase(),
    start,
    end: start + raw.length,
  }));

const readSign = (word, next) => {
  if (/^\d+$/.test(word.text)) {
    return { kind: 'number', value: Number(word.text) };
  }
  const isFullStop = word.text === '.' && next?.start !== word.end;
  return word.text === '\n' || isFullStop ? { kind: 'stop' } : undefined;
};

const ambiguous = wordSet(alsoEnglish);

const isSurelySpanish = ({ text }) =>
  translations.has(text) && !ambiguous.has(text) && !meanings.has(text);

// The longest known phrase wins, and may be hyphenated ("moth-eaten").
const lookUp = (words, isSpanish) => {
  const find = text => {
    const translation = isSpanish && translations.get(text);
    return translation
      ? {
          kind: 'other',
          isSpanish,
          ...translation,
          ...meanings.get(translation.text),
        }
      : meanings.has(text) && { text, ...meanings.get(text) };
  };
  const tokens = [];
  for (let at = 0; at < words.length; at += 1) {
    let token = {
      ...words[at],
      ...(find(words[at].text) || { kind: 'other' }),
      ...readSign(words[at], words[at + 1]),
    };
    let phrase = words[at].text;
    const first = at;
    const limit = Math.min(words.length, at + longestPhrase);
    for (let last = first + 1; last < limit; last += 1) {
      if (words[last].text !== '-') {
        phrase += `_${words[last].text.replace('&', 'and')}`;
        const meaning = find(phrase);
        if (meaning) {
          token = { ...words[first], end: words[last].end, ...meaning };
          at = last;
        }
      }
    }
    tokens.push(token);
  }
  return tokens;
};

const isSign = token =>
  token.kind === 'comma' || (token.kind === 'link' && !/\w/.test(token.text));

// For each token, the nearest one in a direction that `skip` does not pass over.
const neighbours = (tokens, step, skip) => {
  const found = [];
  let nearest = edge;
  for (let at = step < 0 ? 0 : tokens.length - 1; tokens[at]; at -= step) {
    found[at] = nearest;
    nearest = skip(tokens[at]) ? nearest : tokens[at];
  }
  return found;
};

// "2 inch", "1.5 cm", "2-3 in long" and "2 x 3" are sizes, not locations.
const markSizes = tokens =>
  tokens.forEach((token, at) => {
    const { [at + 1]: next = edge, [at + 2]: after = edge } = tokens;
    if (token.kind !== 'number') {
      return;
    }
    const inches =
      next.text === 'in' &&
      (next.start === token.end ||
        !['location', 'article'].includes(after.kind));
    if (units.has(next.text) || inches) {
      const isRange =
        rangeSigns.has(tokens[at - 1]?.text) &&
        tokens[at - 2]?.kind === 'number';
      const isMixed =
        isRange &&
        tokens[at - 1].text === '/' &&
        tokens[at - 3]?.kind === 'number';
      const from = at - (isRange ? 2 : 0) - (isMixed ? 1 : 0);
      tokens.slice(from, at + 2).forEach(part => (part.kind = 'other'));
    } else if (/^(x|×|by)$/.test(next.text) && after.kind === 'number') {
      [token, next, after].forEach(part => (part.kind = 'other'));
    }
  });

// Words that are a code in one sentence and plain English in another.
const settleWords = tokens =>
  tokens.forEach((token, at) => {
    const { [at - 1]: before = edge, [at + 1]: next = edge } = tokens;
    if (/^marks?$/.test(token.text) && before.kind === 'condition') {
      token.kind = 'link';
    } else if (
      /^(right|left)$/.test(token.text) &&
      notADirection.has(next.text) &&
      !['location', 'article', 'link'].includes(before.kind)
    ) {
      token.kind = 'other';
    } else if (
      /^(foot|feet)$/.test(token.text) &&
      /^(long|wide)$/.test(next.text)
    ) {
      token.kind = 'other';
    } else if (/^(just|only)$/.test(token.text) && next.kind === 'other') {
      token.kind = 'other';
    }
  });

const findCounted = (tokens, at) => {
  const following = tokens.slice(at + 1, at + 4);
  const end = following.findIndex(
    token => !['other', 'condition', 'location'].includes(token.kind),
  );
  return following
    .slice(0, end < 0 ? undefined : end)
    .find(token => token.kind !== 'other' && /s$|feet/.test(token.text));
};

// A number counts things in "2 scratches", "one deep chip" and "two broken legs", and names one in "drawer 2".
const markCounts = tokens => {
  const before = neighbours(
    tokens,
    -1,
    token => isSign(token) || ['number', 'and'].includes(token.kind),
  );
  tokens.forEach((token, at) => {
    if (token.kind !== 'number') {
      token.counted =
        token.text === 'both' ? findCounted(tokens, at) : undefined;
      return;
    }
    const { [at + 1]: next = edge, [at + 2]: after = edge } = tokens;
    const inList = tokens[at - 1]?.kind === 'number';
    const countsNext =
      ['other', 'location'].includes(next.kind) ||
      next.text === 'of' ||
      (next.kind === 'condition' &&
        (!/(ed|en|nt|rn|se)$/.test(next.text) || after.kind === 'location'));
    const inShorthand =
      (before[at].kind === 'letters' &&
        !/^(so|be)$/.test(before[at].text) &&
        !(next.kind === 'condition' && next.text.endsWith('s'))) ||
      (inList && !next.text.endsWith('s'));
    const namesOne = /^(drawer|shelf|door|leg|number|#)$/.test(
      tokens[at - 1]?.text,
    );
    // "broken in two", "short by one", "this one is scratched"
    const isProse =
      (token.text === 'one' &&
        (next.kind === 'condition' || tokens[at - 1]?.kind === 'location')) ||
      /^(in|into|by|this|that|short)$/.test(tokens[at - 1]?.text) ||
      /^(is|are|was|were|has|have)$/.test(next.text);
    if (
      !locationsByNumber.has(token.value) ||
      ((countsNext || namesOne || isProse) && !inShorthand)
    ) {
      token.kind = 'other';
      token.counted = namesOne ? tokens[at - 1] : findCounted(tokens, at);
    }
  });
};

// "SC" is always a code. "so", "be" and single letters are codes only among other shorthand.
const settleLetters = tokens => {
  const skip = token =>
    isSign(token) ||
    token.kind === 'and' ||
    (token.kind === 'letters' && !isSure(token));
  const before = neighbours(tokens, -1, skip);
  const after = neighbours(tokens, 1, skip);
  const hasCondition = tokens.some(
    token =>
      token.kind === 'condition' || (token.kind === 'letters' && isSure(token)),
  );
  const isProse = tokens.some(token => token.kind === 'condition');
  const kinds = tokens.map((token, at) => {
    if (token.kind !== 'letters' || isSure(token)) {
      return token.kind;
    }
    const next = tokens[at + 1] ?? edge;
    if (
      /^[lr]$/.test(token.text) &&
      next.kind === 'location' &&
      hasCondition &&
      !/^(left|right)$/.test(next.value)
    ) {
      token.value = token.text === 'l' ? 'left' : 'right';
      return 'location';
    }
    const around = [before[at].kind, after[at].kind];
    const isEnglish = token.text.length === 2 && !token.capitals;
    const isCode =
      (around.includes('number') && !(isEnglish && around.includes('other'))) ||
      (!isEnglish && around.includes('letters')) ||
      (!isEnglish &&
        !isProse &&
        around.every(kind => kind === 'stop' || kind === 'location')) ||
      (!isEnglish &&
        !isProse &&
        token.capitals &&
        before[at].kind === 'stop' &&
        /^(on|at)$/.test(next.text));
    return isCode ? 'letters' : 'other';
  });
  tokens.forEach((token, at) => (token.kind = kinds[at]));
};

const isSure = token => token.text.length > 1 && !/^(so|be)$/.test(token.text);

// What is left of the numbers are locations, if they stand beside a code or alone.
const settleNumbers = tokens => {
  const skip = token => ['number', 'comma', 'and', 'link'].includes(token.kind);
  const before = neighbours(tokens, -1, skip);
  const after = neighbours(tokens, 1, skip);
  const anchors = ['letters', 'condition'];
  tokens.forEach((token, at) => {
    if (token.kind === 'number') {
      const around = [before[at].kind, after[at].kind];
      const isLocation =
        around.some(kind => anchors.includes(kind)) ||
        around.every(kind => kind === 'stop');
      token.kind = isLocation ? 'location' : 'other';
      token.value = locationsByNumber.get(token.value);
      token.numbered = true;
    }
  });
  tokens
    .filter(token => token.kind === 'letters')
    .forEach(token => (token.kind = 'condition'));
};

/** Splits a line into conditions, locations, grammar and words that are not understood ("other"). */
export const readTokens = (line, { isSpanish = false } = {}) => {
  const words = split(line);
  const hasSpanish =
    isSpanish ||
    /[áéíóúñ]/i.test(line) ||
    words.some(isSurelySpanish) ||
    words.every(word => translations.has(word.text) && word.text.length > 3) ||
    words.filter(word => ambiguous.has(word.text) && word.text.length > 1)
      .length > 1;
  const tokens = lookUp(words, hasSpanish);
  [markSizes, settleWords, markCounts, settleLetters, settleNumbers].forEach(
    pass => pass(tokens),
  );
  return tokens;
};
