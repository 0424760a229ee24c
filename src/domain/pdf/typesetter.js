// Sets text several times faster than pdfkit's text(), which shapes every word
// and opens a text block for every call. Here a character is one glyph, and a
// page is one block. This is the only file that reads pdfkit's private fields.

const ESCAPES = { 10: '\\n', 13: '\\r', 40: '\\(', 41: '\\)', 92: '\\\\' };

const literalByte = byte => ESCAPES[byte] ?? String.fromCharCode(byte);

const openFace = (doc, bytes) => {
  const embedded = doc.font(bytes)._font;
  const widths = [];
  const literals = [];
  const measured = new Map();
  const encoded = new Map();

  const addGlyph = code => {
    const glyph = embedded.font.glyphForCodePoint(code);
    const index = embedded.subset.includeGlyph(glyph.id);
    widths[code] = glyph.advanceWidth * embedded.scale;
    embedded.widths[index] = widths[code];
    embedded.unicode[index] ??= [code];
    literals[code] =
      literalByte(Math.floor(index / 256)) + literalByte(index % 256);
    return widths[code];
  };

  const widthOf = text => {
    let width = measured.get(text);
    if (width === undefined) {
      width = 0;
      for (let at = 0; at < text.length; at += 1) {
        const code = text.charCodeAt(at);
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
        const code = text.charCodeAt(at);
        if (literals[code] === undefined) {
          addGlyph(code);
        }
        literal += literals[code];
      }
      encoded.set(text, literal);
    }
    return literal;
  };

  return { embedded, widthOf, encode };
};

// Text must have been through `printable`, so that every character has a glyph.
export const createTypesetter = (doc, fonts) => {
  const faces = {
    regular: openFace(doc, fonts.regular),
    bold: openFace(doc, fonts.bold),
  };

  const widthOf = (text, { font, size }) =>
    (faces[font].widthOf(text) * size) / 1000;

  // Each run is `{ text, x, y, style }`, with y at its baseline.
  const draw = runs => {
    let content = 'BT 1 0 0 -1 0 0 Tm\n';
    let current = {};
    let penX = 0;
    let penY = 0;
    for (const { text, x, y, style } of runs) {
      const face = faces[style.font];
      if (style.font !== current.font || style.size !== current.size) {
        doc.page.fonts[face.embedded.id] = face.embedded.ref();
        content += `/${face.embedded.id} ${style.size} Tf `;
      }
      if (style.grey !== current.grey) {
        content += `${style.grey} g `;
      }
      current = style;
      // Whole tenths, so that relative moves add up without drift.
      const toX = Math.round(x * 10);
      const toY = Math.round(y * 10);
      content += `${(toX - penX) / 10} ${(penY - toY) / 10} Td(${face.encode(text)})Tj\n`;
      penX = toX;
      penY = toY;
    }
    doc.addContent(`${content}ET`);
  };

  return { widthOf, draw };
};
