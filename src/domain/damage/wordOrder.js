import { opposites } from './vocabulary.js';

const placesAPart = token =>
  token?.kind === 'location' &&
  !token.comesFirst &&
  (opposites.has(token.value) || /^(center|inside|side)$/.test(token.value));

const isJoining = token =>
  token?.kind === 'article' || /^(of|on)$/.test(token?.text);

// The index after the words that place the part at `at`: "trasera izquierda",
// "de atrás", "izquierda y derecha". Before "y arriba" the part has ended.
const findEndOfPlaces = (tokens, at) => {
  let end = at + 1;
  for (;;) {
    let next = end;
    while (next < end + 2 && isJoining(tokens[next])) {
      next += 1;
    }
    const isPair =
      tokens[end]?.kind === 'and' &&
      end > at + 1 &&
      opposites.get(tokens[end - 1].value) === tokens[end + 1]?.value;
    next += isPair ? 1 : 0;
    if (!placesAPart(tokens[next])) {
      return end;
    }
    end = next + 1;
  }
};

// Cloth that is "rota" is torn.
const isCloth = token => /^(fabric|cushion|seam)$/.test(token?.text);

/** "pata trasera izquierda" becomes "trasera izquierda pata", which pairs as English does. */
export const putInEnglishOrder = tokens => {
  const ordered = [];
  for (let at = 0; at < tokens.length; at += 1) {
    const token = tokens[at];
    if (token.isSpanish && token.value === 'BR' && isCloth(tokens[at - 1])) {
      token.value = 'T';
    }
    if (token.comesFirst && token.kind === 'location') {
      const end = findEndOfPlaces(tokens, at);
      ordered.push(
        ...tokens.slice(at + 1, end).filter(one => !isJoining(one)),
        token,
      );
      at = end - 1;
    } else {
      ordered.push(token);
    }
  }
  return ordered;
};
