// A wrong code on a signed page is worse than a word left in the note. These
// passes take the code from each word that, in its sentence, reports no damage.

const edge = { kind: 'stop', text: '' };
const reach = 5;

const among = words => {
  const set = new Set(words.split(/\s+/));
  return token => set.has(token?.text);
};

const isHedge = among(`could may might will would should if prone prevent avoid
  worried risk possible possibly maybe perhaps probably used_to
  check_for watch_for look_for`);
const isSlight = among(`light lightly slight slightly minor mild mildly little
  gently usual average everyday`);
const isQuality = among(`resistant proof repellent colored coloured pattern
  inlay effect`);
const isSound = among(
  'fine ok okay good perfect clean intact undamaged flawless',
);
const isCopula = among('is are was were looks look');
const isExcepting = among('except but apart_from other_than');
const isCorrection = among(`no_wait i_mean i_meant sorry correction actually
  make_that strike_that`);
const isPerson = among(`customer owner shipper mover movers packer packers crew
  driver they we he she i`);
const isPronoun = among('it this that them these those us him her');
const isReturning = among('came come comes got sent brought put went it while');
// Mark, Nick and Rusty are people too.
const isSpeaking = among('says said signed');
const isDismantling = among('break broke broken tear tore torn');

const isTerm = ({ kind }) => kind === 'condition' || kind === 'location';
const isSmall = ({ kind }) => kind === 'link' || kind === 'article';
const endsClause = ({ kind }) => ['stop', 'comma', 'and'].includes(kind);

const toNote = token => (token.kind = 'other');

// Still a condition, so its locations are not handed to a neighbouring one.
const uncode = token => Object.assign(token, { value: undefined, noted: true });

const skipping = (tokens, from, test) => {
  let at = from;
  while (at < from + 2 * reach && tokens[at] && test(tokens[at])) {
    at += 1;
  }
  return at;
};

// "stain-resistant", "broken down for transport", "short side", "light wear"
const settleCondition = (tokens, at) => {
  const {
    [at - 1]: before = edge,
    [at]: token,
    [at + 1]: next = edge,
  } = tokens;
  const nextWord = next.text === '-' ? tokens[at + 2] : next;
  const particle = at + (isPronoun(next) ? 2 : 1);
  const isTakenApart =
    isDismantling(token) &&
    tokens[particle]?.text === 'down' &&
    tokens[skipping(tokens, particle + 1, isSmall)]?.kind !== 'location';
  if (
    isQuality(nextWord) ||
    isTakenApart ||
    (token.text === 'short' &&
      ((isTerm(next) && !next.numbered) || next.text === 'end')) ||
    (token.text === 'lose' && next.kind === 'article') ||
    isSpeaking(next)
  ) {
    toNote(token);
  } else if (
    (token.value === 'W' &&
      (isSlight(before) || (token.isSpanish && isSlight(next)))) ||
    (token.text === 'marked' && next.kind === 'other') ||
    /^(easily|\?)$/.test(next.text)
  ) {
    uncode(token);
  }
};

// "may be cracked", "check for dents or chips"
const settleHedge = (tokens, at) => {
  const end = skipping(
    tokens,
    at + 1,
    token => !endsClause(token) || token.text === 'or',
  );
  tokens
    .slice(at + 1, end)
    .filter(token => token.kind === 'condition')
    .forEach(uncode);
};

// "top and sides are fine", but not "scratched top, good otherwise"
const settleSound = (tokens, at) => {
  let start = at;
  while (
    start > Math.max(0, at - 2 * reach) &&
    ['location', 'link', 'article', 'and'].includes(tokens[start - 1].kind)
  ) {
    start -= 1;
  }
  const span = tokens.slice(start, at);
  const isAdjective =
    tokens[at + 1]?.kind === 'condition' || tokens[at - 1]?.kind === 'article';
  if (isAdjective && /^(fine|good|clean)$/.test(tokens[at].text)) {
    return;
  }
  const and = span.findIndex(token => token.kind === 'and');
  if (tokens[start - 1]?.kind !== 'condition') {
    span.forEach(toNote);
  } else if (and >= 0 || span.some(isCopula)) {
    span.slice(and + 1).forEach(toNote);
  }
};

// "everywhere except the top", but not "except the top is chipped"
const settleException = (tokens, at) => {
  const end = skipping(
    tokens,
    at + 1,
    token =>
      isSmall(token) ||
      ['location', 'and'].includes(token.kind) ||
      token.text === 'for',
  );
  if (endsClause(tokens[end] ?? edge)) {
    tokens.slice(at, end).forEach(toNote);
  }
};

// "the owner left it", "came back dented"
const isVerbOrAdverb = (tokens, at) => {
  const { [at - 1]: before, [at]: token, [at + 1]: next } = tokens;
  return token.text === 'left'
    ? isPerson(before) || isPronoun(next)
    : token.text === 'back' && isReturning(before);
};

// How much of the line a speaker takes back cannot be told.
const takesBack = tokens => {
  const first = tokens.findIndex(isTerm);
  return tokens.some(
    (token, at) =>
      first >= 0 &&
      at > first &&
      (isCorrection(token) ||
        (token.text === 'scratch' &&
          tokens[at + 1]?.text === 'that' &&
          !['article', 'other', 'and'].includes(tokens[at - 1].kind))),
  );
};

export const settleSenses = (tokens, { hasSeveralItems } = {}) => {
  // A correction to one item must leave the others their damage.
  if (!hasSeveralItems && takesBack(tokens)) {
    tokens.forEach(toNote);
    return;
  }
  tokens.forEach((token, at) => {
    if (token.kind === 'condition') {
      settleCondition(tokens, at);
    } else if (isVerbOrAdverb(tokens, at)) {
      toNote(token);
    } else if (isHedge(token)) {
      settleHedge(tokens, at);
    } else if (isSound(token)) {
      settleSound(tokens, at);
    } else if (isExcepting(token)) {
      settleException(tokens, at);
    }
  });
};
