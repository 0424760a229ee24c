import { openFace } from './face.js';
import { createMixedLines } from './mixedLines.js';

const OPEN_BLOCK = 'BT 1 0 0 -1 0 0 Tm\n';

// Sets text several times faster than pdfkit's text(), which shapes every word
// and opens a text block for every call. Here a character is one glyph, and a
// page is one block. Only a line with another script takes the slower way.
//
// Text must have been through `printable`, so that every character has a glyph.
export const createTypesetter = (doc, fonts) => {
  const faces = {
    regular: openFace(doc, fonts.regular, 'latin'),
    bold: openFace(doc, fonts.bold, 'latin'),
  };
  const mixedLines = createMixedLines(doc, faces, fonts.scripts);

  const measureWidth = (text, { font, size }) => {
    const width = faces[font].measure(text);
    return (
      ((width >= 0 ? width : mixedLines.measure(text, font)) * size) / 1000
    );
  };

  // Each run is `{ text, x, y, style }`, with y at its baseline.
  const draw = runs => {
    let content = OPEN_BLOCK;
    let current = {};
    let penX = 0;
    let penY = 0;
    for (const run of runs) {
      const { text, x, y, style } = run;
      const face = faces[style.font];
      const literal = face.encode(text);
      if (literal === null) {
        content += `ET\n${mixedLines.draw(run)}${OPEN_BLOCK}`;
        penX = 0;
        penY = 0;
        continue;
      }
      if (style.font !== current.font || style.size !== current.size) {
        content += face.select(style.size);
      }
      if (style.grey !== current.grey) {
        content += `${style.grey} g `;
      }
      current = style;
      // Whole tenths, so that relative moves add up without drift.
      const toX = Math.round(x * 10);
      const toY = Math.round(y * 10);
      content += `${(toX - penX) / 10} ${(penY - toY) / 10} Td(${literal})Tj\n`;
      penX = toX;
      penY = toY;
    }
    doc.addContent(`${content}ET`);
  };

  return { measureWidth, draw };
};
