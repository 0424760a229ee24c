import { findFont } from '../documents/characters.js';

// One embedded font, in which a character is one glyph. This is the only file
// that reads pdfkit's private fields. Widths are in thousandths of the size.

const SPACE = 0x20;
const ESCAPES = { 10: '\\n', 13: '\\r', 40: '\\(', 41: '\\)', 92: '\\\\' };

const literalByte = byte => ESCAPES[byte] ?? String.fromCharCode(byte);

// `name` is the font's name in `fontCoverage`. Text with a character of any
// other font measures NaN and encodes as null, which costs plain text nothing.
export const openFace = (doc, bytes, name) => {
  const embedded = doc.font(bytes)._font;
  const widths = [];
  const literals = [];
  const measured = new Map();
  const encoded = new Map();

  const addGlyph = code => {
    if (code !== SPACE && findFont(code) !== name) {
      return NaN;
    }
    const glyph = embedded.font.glyphForCodePoint(code);
    const index = embedded.subset.includeGlyph(glyph.id);
    widths[code] = glyph.advanceWidth * embedded.scale;
    embedded.widths[index] = widths[code];
    embedded.unicode[index] ??= [code];
    literals[code] =
      literalByte(Math.floor(index / 256)) + literalByte(index % 256);
    return widths[code];
  };

  const measure = text => {
    let width = measured.get(text);
    if (width === undefined) {
      width = 0;
      for (let at = 0; at < text.length; at += 1) {
        let code = text.charCodeAt(at);
        if (code >= 0xd800 && code < 0xdc00) {
          code = text.codePointAt(at);
          at += 1;
        }
        width += widths[code] ?? addGlyph(code);
      }
      measured.set(text, width);
    }
    return width;
  };

  const encode = text => {
    let literal = encoded.get(text);
    if (literal === undefined) {
      literal = '';
      for (let at = 0; at < text.length; at += 1) {
        let code = text.charCodeAt(at);
        if (code >= 0xd800 && code < 0xdc00) {
          code = text.codePointAt(at);
          at += 1;
        }
        if (literals[code] === undefined && Number.isNaN(addGlyph(code))) {
          literal = null;
          break;
        }
        literal += literals[code];
      }
      encoded.set(text, literal);
    }
    return literal;
  };

  // The operator that selects this font on the current page.
  const select = size => {
    doc.page.fonts[embedded.id] = embedded.ref();
    return `/${embedded.id} ${size} Tf `;
  };

  return { name, font: embedded.font, measure, encode, select };
};
