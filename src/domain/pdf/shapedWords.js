import { toCubic } from './curves.js';

// Shapes words of a script whose letters join, stack or change places, and
// draws them as outlines. Such glyphs do not map back to letters one for one,
// so the typesetter lays the letters over them as invisible text. That is the
// one form which every reader extracts alike.

const EM = 1000;

const traceGlyph = (glyph, scale) => {
  const point = (x, y) => `${Math.round(x * scale)} ${Math.round(y * scale)}`;
  let pen = [0, 0];
  let path = '';
  for (const { command, args } of glyph.path.commands) {
    if (command === 'quadraticCurveTo') {
      path += `${toCubic(pen, args)
        .map(([x, y]) => point(x, y))
        .join(' ')} c\n`;
    } else if (command === 'closePath') {
      path += 'h\n';
    } else {
      path += `${point(...args)} ${command === 'moveTo' ? 'm' : 'l'}\n`;
    }
    pen = args.slice(-2);
  }
  return path;
};

// fontkit throws on a few sequences of marks that no language writes. They
// print unshaped, since a signed document must print whatever it says.
const shape = (font, text, direction) => {
  try {
    return font.layout(text, [], undefined, undefined, direction);
  } catch {
    const glyphs = font.glyphsForString(text);
    if (direction === 'rtl') {
      glyphs.reverse();
    }
    const positions = glyphs.map(({ advanceWidth: xAdvance }) => ({
      xAdvance,
      xOffset: 0,
      yOffset: 0,
    }));
    return { glyphs, positions };
  }
};

export const createWordShaper = (doc, { name, font }) => {
  const scale = EM / font.unitsPerEm;
  const shaped = new Map();
  const forms = new Map();

  const shapeWord = (text, direction) => {
    const key = direction + text;
    if (!shaped.has(key)) {
      shaped.set(key, shape(font, text, direction));
    }
    return shaped.get(key);
  };

  // `{ width, glyphs }`, from left to right, in thousandths of the size. Each
  // word is shaped alone, so a line is as wide as its words were measured.
  const shapeWords = (text, isRightToLeft, spaceWidth) => {
    const words = text.split(' ');
    const placed = [];
    let width = -spaceWidth;
    for (const word of isRightToLeft ? words.reverse() : words) {
      const { glyphs, positions } = shapeWord(
        word,
        isRightToLeft ? 'rtl' : 'ltr',
      );
      width += spaceWidth;
      for (const [at, { xAdvance, xOffset, yOffset }] of positions.entries()) {
        const x = Math.round(width + xOffset * scale);
        placed.push({ glyph: glyphs[at], x, y: Math.round(yOffset * scale) });
        width += xAdvance * scale;
      }
    }
    return { width, glyphs: placed };
  };

  // An outline is stored once, however often it prints.
  const nameOutline = (glyph, isBold) => {
    const formName = `${name}${glyph.id}${isBold ? 'b' : ''}`;
    if (!forms.has(formName)) {
      const path = traceGlyph(glyph, scale);
      const form = doc.ref({
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [-2 * EM, -2 * EM, 12 * EM, 3 * EM],
        Resources: {},
      });
      form.end(path && `${path}${isBold ? 'B' : 'f'}`);
      forms.set(formName, form);
    }
    doc.page.xobjects[formName] = forms.get(formName);
    return formName;
  };

  // The operators that draw shaped words, in their own units.
  const drawWords = ({ glyphs }, isBold) =>
    glyphs
      .map(
        ({ glyph, x, y }) =>
          `q 1 0 0 1 ${x} ${y} cm /${nameOutline(glyph, isBold)} Do Q\n`,
      )
      .join('');

  return { shapeWords, drawWords };
};
