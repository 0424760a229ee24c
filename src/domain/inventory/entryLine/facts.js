import { translateRoom } from '../../catalog/rooms.js';
import { capitalised } from '../../strings.js';
import {
  articles,
  ENGLISH_ROOM,
  facts,
  JOINED_NAME,
  PATTER,
  ROOM_LEAD,
  separators,
  SERIAL,
  SPANISH_ROOM,
} from './vocabulary.js';
import { isFigure, readTerms } from './words.js';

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

const markRoom = (line, words, { from, to, groups: [lead = '', name] }) => {
  const first = to - name.split(' ').length;
  const isOwned =
    /s (bed)?room$/.test(name) &&
    !/^(kid|boy|girl|baby|son|daughter|children)s /.test(name);
  if (isOwned && !/['’]|^[A-Z]/.test(words[to - 2].raw)) {
    return;
  }
  const isNumbered =
    /room|bdrm|bath|recamara|cuarto|habitacion|dormitorio|bano/.test(name) &&
    isRoomNumber(words, to);
  const end = isNumbered ? to + 1 : to;
  const spoken = line
    .slice(words[first].start, words[to - 1].end)
    .replace(/\s+/g, ' ');
  const room = [
    translateRoom(name) ?? capitalised(spoken),
    ...(isNumbered ? [readSmallNumber(words[to])] : []),
  ].join(' ');
  const opens = isBreak(words[from - 1]) && words[from - 1]?.text !== 'with';
  const closes = isBreak(words[end]) && !/^(with|con)$/.test(words[end]?.text);
  const isAlsoThing =
    /^(comedor|pantry|shed|closet|cobertizo|(home )?gym|lounge)$/.test(name);
  const isSure = /^(now|moving|going|in|from|into|inside|out|en)\b/.test(lead)
    ? closes ||
      opens ||
      startsCount(words[end]) ||
      words[end].damage.kind !== 'other'
    : opens &&
      (startsCount(words[end]) ||
        isNumbered ||
        words[end]?.text === ':' ||
        (closes &&
          (!isAlsoThing || (from === 0 && startsCount(words[end + 1])))));
  const hasPlace =
    to - first > 2 || /^(master|primary|guest|spare) \w/.test(name) || isOwned;
  if (isSure || (hasPlace && opens && !lead)) {
    words.slice(from, end).forEach(word => (word.room = room));
  } else {
    // A "kitchen table" is a kind of table, and a "garage fridge" is not.
    const isLed = /^(de |del|for|on)/.test(lead);
    words
      .slice(isLed ? from : first, end)
      .forEach(word => (word.nearbyRoom = room));
  }
};

// Any few words before a colon name a room, unless they name an item.
const markOwnRooms = (line, words, lexicon) =>
  words.forEach((word, at) => {
    if (word.text !== ':' || isBreak(words[at - 1])) {
      return;
    }
    let from = at - 1;
    while (
      at - from <= LONGEST_OWN_ROOM &&
      words[from - 1] &&
      !separators.has(words[from - 1].text)
    ) {
      from -= 1;
    }
    const said = words.slice(from, at);
    const isRoom =
      said.length <= LONGEST_OWN_ROOM &&
      (from === 0 || separators.get(words[from - 1].text) === 'stop') &&
      !startsCount(said[0]) &&
      !said.some(one => one.entry) &&
      (words[at + 1]?.damage.kind !== 'condition' ||
        said.some(one => one.room)) &&
      !said.some(one => one.fact || one.damage.kind === 'condition') &&
      (said.some(
        one =>
          one.room ||
          one.nearbyRoom ||
          /^(room|area|unit|floor)$/.test(one.text),
      ) ||
        !said.some(
          one => lexicon.search(`${one.text} `).length > 0 && !isFigure(one),
        ));
    const endsOnThing =
      !said[said.length - 1].nearbyRoom &&
      readTerms(said[said.length - 1].text).some(lexicon.isWholeName);
    if (
      isRoom &&
      !(endsOnThing && said.some(one => one.room || one.nearbyRoom))
    ) {
      const room = capitalised(
        line.slice(said[0].start, said[said.length - 1].end),
      );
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
