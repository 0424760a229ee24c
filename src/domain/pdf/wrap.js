import { printable } from '../documents/characters.js';

// What a line never breaks inside: a missing character's code, or a letter with
// its marks, the letters joined to it and the punctuation that closes it.
const CLUSTER =
  /\[U\+[0-9A-F]{4,6}\]|[\u0e40-\u0e44（「『]?(?:\p{Regional_Indicator}{2}|[^])(?:[\u094d\u200d][^]|[\p{M}\p{Emoji_Modifier}\u0e30\u0e32\u0e33、。，）」』！？]){0,6}/gu;

// Breaks text into lines no wider than `width`. Nothing is dropped: a word
// that is too long for a line runs on to the next.
export const wrap = (typesetter, raw, style, width) => {
  const text = printable(raw);
  const measureWidth = part => typesetter.measureWidth(part, style);
  if (!text.includes('\n') && measureWidth(text) <= width) {
    return [text];
  }
  const space = measureWidth(' ');
  const lines = [];
  for (const paragraph of text.split('\n')) {
    let line = '';
    let used = 0;
    const add = (part, partWidth, separator, separatorWidth) => {
      if (line !== '' && used + separatorWidth + partWidth > width) {
        lines.push(line);
        line = '';
      }
      used = line === '' ? partWidth : used + separatorWidth + partWidth;
      line = line === '' ? part : line + separator + part;
    };
    for (const word of paragraph.split(' ')) {
      const wordWidth = measureWidth(word);
      if (wordWidth <= width) {
        add(word, wordWidth, ' ', space);
        continue;
      }
      word.match(CLUSTER).forEach((letter, at) => {
        add(
          letter,
          measureWidth(letter),
          at === 0 ? ' ' : '',
          at === 0 ? space : 0,
        );
      });
    }
    lines.push(line);
  }
  return lines;
};
