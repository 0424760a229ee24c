import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { createMove } from '../../../server/demo/sample/move.js';
import { loadFont } from '../../../server/fonts.js';
import {
  listScriptFonts,
  printable,
  unprintableNotice,
} from '../../../src/domain/documents/characters.js';
import { fontCoverage } from '../../../src/domain/documents/fontCoverage.js';
import { findLevels, orderSpans } from '../../../src/domain/pdf/direction.js';
import { openFace } from '../../../src/domain/pdf/face.js';
import { bundledFonts } from '../../../src/domain/pdf/fonts.js';
import { renderPdf } from '../../../src/domain/pdf/index.js';
import { scriptFonts } from '../../../src/domain/pdf/scriptFonts.js';
import { createWordShaper } from '../../../src/domain/pdf/shapedWords.js';
import { styles } from '../../../src/domain/pdf/styles.js';
import { createTypesetter } from '../../../src/domain/pdf/typesetter.js';
import { wrap } from '../../../src/domain/pdf/wrap.js';

const scripts = {};
let latin;

beforeAll(async () => {
  latin = await bundledFonts();
  for (const [name, font] of Object.entries(scriptFonts)) {
    scripts[name] = await loadFont(font);
  }
});

const newDocument = () => new PDFDocument({ font: null });

const listCodes = name =>
  fontCoverage[name].flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, at) => first + at),
  );

test('each font has every character that it is listed for', () => {
  const files = [
    ['latin', latin.regular],
    ['latin', latin.bold],
    ...Object.entries(scripts),
  ];
  for (const [name, bytes] of files) {
    const { font } = openFace(newDocument(), bytes, name);
    expect(
      listCodes(name).filter(code => !font.hasGlyphForCodePoint(code)),
    ).toEqual([]);
  }
});

test('a signer is warned only of characters that no font has', () => {
  expect(
    unprintableNotice(['王秀英 🏺❤️', 'محمد', '\u202a555\u202c']),
  ).toBeNull();
  expect(unprintableNotice({ name: 'ქ' })).toContain('[U+10E5]');
});

test('a document loads only the fonts that it needs', async () => {
  const listLoaded = async customerName => {
    const move = createMove({ order: { customerName } });
    move.addItem('B1');
    const loaded = [];
    await renderPdf({
      ...move.sign({ purpose: 'inventory' })[0],
      loadFont: font => {
        loaded.push(font);
        return loadFont(font);
      },
    });
    return loaded;
  };
  expect(await listLoaded('Zoë Đặng Жукова')).toEqual([]);
  expect(await listLoaded('דוד כהן')).toEqual([scriptFonts.hebrew]);
  expect(listScriptFonts({ name: '김민준'.normalize('NFD') })).toEqual([
    'korean',
  ]);
});

describe('direction', () => {
  // Capitals stand for Hebrew letters, so that this file reads left to right.
  const swap = (text, from, to) =>
    text.replace(/./g, letter => to[from.indexOf(letter)] ?? letter);
  const [CAPITALS, HEBREW] = ['ABCDEF', '\u05d0\u05d1\u05d2\u05d3\u05d4\u05d5'];
  const print = text => {
    const levels = findLevels(swap(text, CAPITALS, HEBREW));
    const spans = [...text].map((letter, at) => ({
      letter,
      level: levels[at],
    }));
    return orderSpans(spans)
      .map(span => span.letter)
      .join('');
  };

  test.each([
    ['for ABC DEF today', 'for FED CBA today'],
    ['ABC DEF ABC DEF refused.', 'FED CBA FED CBA refused.'],
    ['ABC · 3 items', 'CBA · 3 items'],
    ['ABC, 3 shades', 'CBA, 3 shades'],
    ['ABC 12, cairo', '12 CBA, cairo'],
    ['ABC 12 tv DEF.', '.FED tv 12 CBA'],
  ])('%s prints as %s', (text, printed) => expect(print(text)).toBe(printed));
});

describe('shaping', () => {
  const listGlyphs = (name, text, isRightToLeft) => {
    const doc = newDocument();
    const shaper = createWordShaper(doc, openFace(doc, scripts[name], name));
    const { glyphs } = shaper.shapeWords(text, isRightToLeft, 0);
    return glyphs.map(({ glyph }) => glyph.id);
  };

  test('an Arabic letter has three forms in one word', () => {
    expect(new Set(listGlyphs('arabic', 'ههه', true)).size).toBe(3);
  });

  test('the Devanagari vowel i prints before its consonant', () => {
    const [consonant] = listGlyphs('devanagari', 'क');
    expect(listGlyphs('devanagari', 'कि').indexOf(consonant)).toBe(1);
    expect(listGlyphs('devanagari', 'क्ष')).toHaveLength(1);
  });
});

test('any mix of scripts wraps whole, fits and draws', () => {
  const doc = newDocument();
  const addContent = jest.spyOn(doc, 'addContent');
  const typesetter = createTypesetter(doc, { ...latin, scripts });
  const words = Object.keys(fontCoverage).map(name => {
    const codes = [...listCodes(name), 0x200c, 0x200d];
    const letter = fc
      .nat(codes.length - 1)
      .map(at => String.fromCodePoint(codes[at]));
    return fc.string({ unit: letter, minLength: 1, maxLength: 30 });
  });
  const unspaced = text => text.replace(/[ \n]/g, '');
  fc.assert(
    fc.property(fc.array(fc.oneof(...words), { maxLength: 6 }), list => {
      const text = list.join(' ');
      const lines = wrap(typesetter, text, styles.strong, 150);
      expect(unspaced(lines.join(''))).toBe(unspaced(printable(text)));
      for (const line of lines) {
        // Letters that join can be a little wider together than apart.
        expect(typesetter.measureWidth(line, styles.strong)).toBeLessThan(154);
      }
      typesetter.draw(
        lines.map(line => ({ text: line, x: 0, y: 9, style: styles.strong })),
      );
      expect(addContent.mock.lastCall[0]).not.toMatch(
        /NaN|undefined|Infinity|\(null\)/,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
