import { sumBy } from '../collections.js';
import { findFont, isJoiner, spellCode } from '../documents/characters.js';
import { findLevels, orderSpans, reverseText } from './direction.js';
import { openFace } from './face.js';
import { scriptFonts } from './scriptFonts.js';
import { createWordShaper } from './shapedWords.js';

// The other scripts come in one weight, so bold is drawn with a pen this wide,
// in thousandths of the size.
const BOLD_PEN = 28;

const JOINERS = /\u200c|\u200d/g;

// PDF's text rendering modes.
const [FILLED, OUTLINED, INVISIBLE] = [0, 2, 3];

// Spans of one font and one direction, in reading order.
const splitLine = text => {
  const levels = findLevels(text);
  const spans = [];
  let at = 0;
  for (const character of text) {
    const code = character.codePointAt(0);
    const last = spans[spans.length - 1];
    const level = levels?.[at] ?? 0;
    const font = findFont(code);
    const previous = spans[spans.length - 2];
    if (isJoiner(code)) {
      if (scriptFonts[last?.font]?.isShaped) {
        last.text += character;
      }
    } else if (last?.font === font && last.level === level) {
      last.text += character;
    } else if (
      scriptFonts[font]?.isShaped &&
      last?.text === ' ' &&
      previous?.font === font &&
      previous.level === level
    ) {
      // Readers keep words in order only while the font does not change.
      previous.text += spans.pop().text + character;
    } else {
      spans.push({ text: character, font, level });
    }
    at += character.length;
  }
  return spans;
};

const round = number => Math.round(number * 1000) / 1000;

// Sets the lines that the app's own font cannot set alone. `scripts` holds the
// bytes of the fonts that were loaded, by name.
export const createMixedLines = (doc, latinFaces, scripts = {}) => {
  const opened = {};
  const lines = new Map();

  const openScript = name => {
    if (!opened[name]) {
      const face = openFace(doc, scripts[name], name);
      const shaper = scriptFonts[name].isShaped && createWordShaper(doc, face);
      opened[name] = { face, shaper };
    }
    return opened[name];
  };

  const setSpan = ({ text, font, level }, weight) => {
    const isRightToLeft = level % 2 === 1;
    const letters = text.replace(JOINERS, '');
    const printed = isRightToLeft ? reverseText(letters) : letters;
    if (!scripts[font]) {
      const face = latinFaces[weight];
      const drawn = Array.from(printed, letter =>
        face.encode(letter) ? letter : spellCode(letter),
      ).join('');
      return { face, text: drawn, width: face.measure(drawn) };
    }
    const { face, shaper } = openScript(font);
    const words =
      shaper &&
      shaper.shapeWords(text, isRightToLeft, latinFaces[weight].measure(' '));
    const shown = face.encode(printed) === null ? letters : printed;
    return {
      face,
      text: shown,
      width: words ? words.width : face.measure(shown),
      isThickened: weight === 'bold',
      words,
      shaper,
    };
  };

  const setLine = (text, weight) => {
    const key = `${weight} ${text}`;
    if (!lines.has(key)) {
      const spans = orderSpans(splitLine(text)).map(span =>
        setSpan(span, weight),
      );
      lines.set(key, { spans, width: sumBy(spans, span => span.width) });
    }
    return lines.get(key);
  };

  const drawSpan = ({ face, text, width, isThickened, words, shaper }, x) => {
    const show = (mode, stretch = 1) =>
      `BT ${face.select(1000)}${mode} Tr ${round(stretch)} 0 0 1 ${round(x)} 0 Tm(${face.encode(text)})Tj ET\n`;
    if (!words) {
      return show(isThickened ? OUTLINED : FILLED);
    }
    const measured = face.measure(text);
    const outlines = `q 1 0 0 1 ${round(x)} 0 cm\n${shaper.drawWords(words, isThickened)}Q\n`;
    return (
      outlines +
      show(INVISIBLE, measured > 0 && width > 0 ? width / measured : 1)
    );
  };

  // The operators for a run `{ text, x, y, style }`, with y at its baseline.
  const draw = ({ text, x, y, style: { font, size, grey } }) => {
    const unit = size / 1000;
    let content = `q ${grey} g ${grey} G ${unit} 0 0 ${-unit} ${round(x)} ${round(y)} cm ${BOLD_PEN} w 1 j\n`;
    let pen = 0;
    for (const span of setLine(text, font).spans) {
      content += drawSpan(span, pen);
      pen += span.width;
    }
    return `${content}Q\n`;
  };

  return { measure: (text, weight) => setLine(text, weight).width, draw };
};
