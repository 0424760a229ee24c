import { translateRoom } from '../../catalog/rooms.js';
import { readSpanish } from '../../catalog/spanish.js';
import { capitalised } from '../../strings.js';
import {
  ENGLISH_ROOM,
  JOINED_NAME,
  PATTER,
  REASSURANCE,
  ROOM_LEAD,
  SERIAL,
  SPANISH_ROOM,
  articles,
  facts,
  separators,
} from './vocabulary.js';
import { isFigure, quote, readTerms } from './words.js';

// Finds the fixed phrases of a line: rooms, who packed, serial numbers. Their
// words get a `fact` or a `room`, and take no part in naming the item.

const LONGEST_OWN_ROOM = 4;
const HIGHEST_ROOM_NUMBER = 9;

const compile = source => new RegExp(`(?:^| )(${source})(?= |$)`, 'g');
const patterns = {
  facts: facts.map(([source, read]) => [compile(source), read]),
  serial: compile(SERIAL),
  joined: compile(JOINED_NAME),
  patter: compile(PATTER),
  reassurance: compile(REASSURANCE),
  room: compile(
    `(${ROOM_LEAD} |the )?(${SPANISH_ROOM}|${ENGLISH_ROOM}|\\S+s (?:bed)?room)`,
  ),
};

const createFinder = words => {
  const wordAt = new Map();
  let text = '';
  words.forEach((word, at) => {
    wordAt.set(text.length, at);
    text += `${word.text} `;
  });
  const countWords = phrase => phrase.trim().split(' ').length;
  return pattern =>
    Array.from(text.trimEnd().matchAll(pattern), match => {
      const from = wordAt.get(match.index + match[0].length - match[1].length);
      const to = from + countWords(match[1]);
      return { from, to, groups: match.slice(2), said: words.slice(from, to) };
    }).filter(({ said }) => said.length > 0 && !said.some(word => word.fact));
};

const isBreak = word =>
  !word || Boolean(word.fact || word.room) || separators.has(word.text);

const readSmallNumber = word => {
  const spanish = ['uno', 'dos', 'tres', 'cuatro'].indexOf(word?.text) + 1;
  const number = spanish || Number(word && readTerms(word.text)[0]);
  return Number.isInteger(number) ? number : undefined;
};

const startsCount = word =>
  Boolean(word) &&
  (articles.has(word.text) ||
    readSmallNumber(word) !== undefined ||
    /^(cinco|seis|siete|ocho|nueve|diez|eleven|twelve|\w+teen|twenty|thirty|has|tiene)$/.test(
      word.text,
    ));

// "Bedroom 2, dresser" numbers the room, and "bedroom two dressers" does not.
const isRoomNumber = (words, at) => {
  const following = words.slice(at + 1, at + 4);
  const end = following.findIndex(isBreak);
  return (
    readSmallNumber(words[at]) <= HIGHEST_ROOM_NUMBER &&
    !/^(drawer|door|poster|piece|shelf|point)$/.test(following[0]?.text) &&
    (end === 0 ||
      startsCount(following[0]) ||
      (readSmallNumber(words[at]) > 1 &&
        !following
          .slice(0, end < 0 ? undefined : end)
          .some(({ text }) => /[^s]s$/.test(text))))
  );
};

const NUMBERED_ROOM =
  /room|bdrm|bath|recamara|cuarto|habitacion|dormitorio|bano/;
const ROOM_OR_THING =
  /^(comedor|pantry|shed|closet|cobertizo|(home )?gym|lounge)$/;
const FAMILY_ROOM = /^(kid|boy|girl|baby|son|daughter|children)s /;

const isSpanishNoun = word => {
  const [phrase] = word ? readSpanish([word.text]) : [];
  return phrase?.nouns.length > 0 && !phrase.modifier;
};

// Whether the words from `from` to `end` can only be a room: "in the den",
// "Kitchen:", "garage two bikes", "master bedroom".
const isSurelyRoom = (words, { from, end, lead, name, isSpecific }) => {
  const { [from - 1]: before, [end]: next } = words;
  const opens = isBreak(before) && before?.text !== 'with';
  const closes = isBreak(next) && !/^(with|con)$/.test(next?.text);
  if (/^(now|moving|going|in|from|into|inside|out|en)\b/.test(lead)) {
    return opens || closes || startsCount(next) || next.damage.kind !== 'other';
  }
  const standsAlone =
    closes &&
    (!ROOM_OR_THING.test(name) || (from === 0 && startsCount(words[end + 1])));
  return (
    opens &&
    (isSpecific ||
      standsAlone ||
      (name === 'cocina' && from === 0 && isSpanishNoun(next)) ||
      startsCount(next) ||
      next?.text === ':')
  );
};

const markRoom = (line, words, { from, to, groups: [lead = '', name] }) => {
  const first = to - name.split(' ').length;
  // "Ana's room", but not "glass room".
  const isOwned = /s (bed)?room$/.test(name) && !FAMILY_ROOM.test(name);
  if (isOwned && !/['’]|^[A-Z]/.test(words[to - 2].raw)) {
    return;
  }
  const isNumbered = NUMBERED_ROOM.test(name) && isRoomNumber(words, to);
  const end = isNumbered ? to + 1 : to;
  const kind =
    translateRoom(name) ?? capitalised(quote(line, words.slice(first, to)));
  const room = isNumbered ? `${kind} ${readSmallNumber(words[to])}` : kind;
  const isSpecific =
    isNumbered ||
    (!lead &&
      (isOwned ||
        to - first > 2 ||
        /^(master|primary|guest|spare) \w/.test(name)));
  if (isSurelyRoom(words, { from, end, lead, name, isSpecific })) {
    words.slice(from, end).forEach(word => (word.room = room));
  } else {
    // A "kitchen table" is a kind of table, and a "garage fridge" is not.
    const start = /^(de |del|for|on)/.test(lead) ? from : first;
    words.slice(start, end).forEach(word => (word.nearbyRoom = room));
  }
};

// The words of a sentence's opening that ends at the colon at `at`, if they are few.
const readHeading = (words, at) => {
  const said = words.slice(Math.max(0, at - LONGEST_OWN_ROOM - 1), at);
  const stop = said.findLastIndex(word => separators.has(word.text));
  const opensSentence =
    stop < 0
      ? at <= LONGEST_OWN_ROOM
      : separators.get(said[stop].text) === 'stop';
  return opensSentence ? said.slice(stop + 1) : [];
};

// "Unit 7:" names a room, where "Dresser:", "Kitchen table:" and "Gong: dented" name items.
const namesOwnRoom = (said, next, lexicon) => {
  const last = said.at(-1);
  const isOther = word =>
    word.entry || word.fact || word.damage.kind === 'condition';
  if (!last || last.room || startsCount(said[0]) || said.some(isOther)) {
    return false;
  }
  if (said.some(word => word.room || word.nearbyRoom)) {
    return Boolean(last.nearbyRoom) || !lexicon.isWholeName(last.text);
  }
  const namesThing = word =>
    !isFigure(word) && lexicon.search(`${word.text} `).length > 0;
  return (
    next?.damage.kind !== 'condition' &&
    (said.some(word => /^(room|area|unit|floor)$/.test(word.text)) ||
      !said.some(namesThing))
  );
};

const markOwnRooms = (line, words, lexicon) =>
  words.forEach((word, at) => {
    const said = word.text === ':' ? readHeading(words, at) : [];
    if (namesOwnRoom(said, words[at + 1], lexicon)) {
      const room = capitalised(quote(line, said));
      said.forEach(one => (one.room = room));
    }
  });

// A serial is one run of letters and digits, or several if they were spelled out.
const markSerial = (line, words, { from, to }) => {
  let end = to + 1;
  while (
    words[end] &&
    !separators.has(words[end].text) &&
    (words[end].isGlued ||
      (isFigure(words[end]) &&
        (words[end].text.length > 1 ||
          !/^[a-z]{2}/.test(words[end + 1]?.text ?? ''))) ||
      /^[A-Z]$/.test(words[end].raw))
  ) {
    end += 1;
  }
  const fact = { serial: line.slice(words[to].start, words[end - 1].end) };
  words.slice(from, end).forEach(word => (word.fact = fact));
};

export const markFacts = (line, words, lexicon) => {
  const find = createFinder(words);
  find(patterns.joined).forEach(({ said }) =>
    said.forEach(word => (word.isJoined = true)),
  );
  find(patterns.reassurance).forEach(({ said }) => {
    said[0].isReassuring = true;
  });
  for (const [pattern, read] of patterns.facts) {
    for (const { said, groups } of find(pattern)) {
      const fact = read(...groups);
      said.forEach(word => (word.fact = fact));
    }
  }
  find(patterns.serial).forEach(match => markSerial(line, words, match));
  const markPatter = () =>
    find(patterns.patter).forEach(({ from, to, said }) => {
      const isHesitation = /^(u[mh]+|er|please)$/.test(said[0].text);
      const isAboutDamage = words
        .slice(to, to + 3)
        .some(word => word.damage.kind === 'condition');
      if (
        isHesitation ||
        (isBreak(words[from - 1]) && (from === 0 || !isAboutDamage))
      ) {
        said.forEach(word => (word.fact = {}));
      }
    });
  markPatter();
  find(patterns.room).forEach(match => markRoom(line, words, match));
  markPatter();
  markOwnRooms(line, words, lexicon);
};
