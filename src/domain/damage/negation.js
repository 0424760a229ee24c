const reach = 5;
const longestList = 16;
const verbs =
  /^(work|working|works|close|closing|open|opening|sure|shut|latch|lock|turn|sit|fit|power|level|new)$/;

// "no visible scratches" reaches a condition; "does not close, dented" does not.
const deniedAfter = (tokens, at) => {
  for (let next = at + 1; next <= at + reach && tokens[next]; next += 1) {
    const { kind, text } = tokens[next];
    if (kind === 'condition') {
      return next;
    }
    const listsAdjectives = text === 'or';
    if (
      verbs.test(text) ||
      (!['other', 'article', 'link'].includes(kind) && !listsAdjectives)
    ) {
      break;
    }
  }
  return -1;
};

// A denial runs on through "dents, chips or cracks", but not into "a dent on the top".
const endOfList = (tokens, first) => {
  let end = first;
  let bare = first;
  let afterOr = false;
  for (let at = first + 1; at <= first + longestList; at += 1) {
    const token = tokens[at];
    if (!token || token.kind === 'stop') {
      return Math.max(end, bare);
    }
    if (token.kind === 'condition') {
      end = afterOr ? at : end;
      const sameForm =
        token.text.endsWith('s') && tokens[first].text.endsWith('s');
      bare = sameForm ? at : bare;
      afterOr = false;
    } else if (/^n?or$/.test(token.text) || token.text === '/') {
      afterOr = true;
    } else if (!afterOr && token.kind !== 'comma' && token.kind !== 'and') {
      break;
    } else if (token.kind === 'location') {
      break;
    }
  }
  return end;
};

const deny = span =>
  span.forEach(token => {
    token.noted = true;
    token.denied = true;
    if (token.kind !== 'condition') {
      token.kind = 'other';
    }
  });

// "scratch-free" and "scratches: none"
const denyBefore = (tokens, at) => {
  const from = tokens[at - 1]?.kind === 'link' ? at - 2 : at - 1;
  if (tokens[from]?.kind === 'condition') {
    deny(tokens.slice(from, at + 1));
  }
};

// "not on the side" and "no legs" name no damaged spot, and "no top scratches" no damage.
const denyPlace = (tokens, at) => {
  let end = at;
  for (
    let next = at + 1;
    next <= at + reach &&
    ['link', 'article', 'location'].includes(tokens[next]?.kind);
    next += 1
  ) {
    end = tokens[next].kind === 'location' ? next : end;
  }
  const after = tokens[end + 1];
  if (
    end > at &&
    after?.kind === 'condition' &&
    /(s|damage)$/.test(after.text)
  ) {
    deny(tokens.slice(at, end + 2));
  } else {
    tokens.slice(at, end + 1).forEach(token => (token.kind = 'other'));
  }
};

/** Marks the conditions that the line says are absent. */
export const markDenials = tokens =>
  tokens.forEach((token, at) => {
    if (token.kind === 'not') {
      const first = deniedAfter(tokens, at);
      token.kind = 'other';
      if (first >= 0) {
        deny(tokens.slice(at, endOfList(tokens, first) + 1));
      } else if (token.text === 'none') {
        denyBefore(tokens, at);
      } else {
        denyPlace(tokens, at);
      }
    } else if (token.text === 'free') {
      denyBefore(tokens, at);
    }
  });
