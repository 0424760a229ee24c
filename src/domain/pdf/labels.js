import { printable } from '../documents/characters.js';
import { createPace } from '../pace.js';
import { writeLabelCode } from '../tags/codes.js';
import { formatTag, runLabel } from '../tags/labels.js';
import { rollName } from '../tags/rolls.js';
import { translateColor } from '../tags/translate.js';
import { bundledFonts, loadScriptFonts } from './fonts.js';
import { createPage, drawShapes } from './page.js';
import { drawQrCode } from './qrCode.js';
import { greys } from './styles.js';
import { createTypesetter } from './typesetter.js';

// Shares of a label's height. The margin allows for a printer's drift, and is
// the QR code's white border.
const MARGIN = 0.14;
const BAND = 0.2;
const NUMBER_SIZE = 0.4;
const SMALL_SIZE = 0.11;
const QR_MASK = 2;

const toRgb = hex =>
  [1, 3, 5]
    .map(at => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3))
    .join(' ');

const drawLabel = ({ page, typesetter, sheet, roll, look }, tagNo, x, y) => {
  const { width, height } = sheet;
  const margin = height * MARGIN;
  const side = Math.min(height - 2 * margin, width * 0.36);
  const left = x + 2 * margin + side;
  const room = x + width - margin - left;
  const label = formatTag(roll, tagNo);

  // Text shrinks to fit, so that a long lot never runs on to the next label.
  const write = (text, top, share, grey = greys.ink) => {
    const wanted = { font: 'bold', size: height * share };
    const size =
      Math.floor(
        10 *
          wanted.size *
          Math.min(1, (room - 4) / typesetter.measureWidth(text, wanted)),
      ) / 10;
    const style = { font: 'bold', size, leading: wanted.size, grey };
    page.text(
      text,
      left + (room - typesetter.measureWidth(text, style)) / 2,
      top,
      style,
    );
  };

  drawQrCode(page, writeLabelCode(roll, label), {
    x: x + margin,
    y: y + (height - side) / 2,
    side,
    maskPattern: QR_MASK,
  });
  const band = [left, y + margin, room, height * BAND].map(value =>
    value.toFixed(2),
  );
  page.shapes += `q ${toRgb(look.fill)} rg ${toRgb(look.edge)} RG ${band.join(' ')} re B Q\n`;
  // The color is also named, for a printer with black ink only.
  const bandInk =
    look.ink.toUpperCase() === '#FFFFFF' ? greys.paper : greys.ink;
  write(
    translateColor(roll.colour).toUpperCase(),
    y + margin + (height * (BAND - SMALL_SIZE)) / 2,
    SMALL_SIZE,
    bandInk,
  );
  write(label, y + margin + height * (BAND + 0.01), NUMBER_SIZE);
  if (roll.lotNo) {
    write(
      printable(`Lot ${roll.lotNo}`),
      y + height - margin - height * SMALL_SIZE,
      SMALL_SIZE,
    );
  }
};

// `run` is `{ firstNo, lastNo }`, `sheet` one of `labelSheets`, and `look` the
// roll's `{ fill, edge, ink }` as hexadecimal colors.
export const drawLabels = async (
  { PDFDocument, toBytes },
  { roll, run, sheet, look, loadFont },
) => {
  const pace = createPace();
  const doc = new PDFDocument({
    autoFirstPage: false,
    font: null,
    pdfVersion: '1.7',
    info: {
      Title: `${rollName(roll)}, ${runLabel(roll, run)}`,
      Creator: 'Moving Inventory',
    },
  });
  const bytes = toBytes(doc);
  const typesetter = createTypesetter(doc, {
    ...(await bundledFonts()),
    scripts: await loadScriptFonts(roll.lotNo, loadFont),
  });
  const perSheet = sheet.columns * sheet.rows;
  for (let first = run.firstNo; first <= run.lastNo; first += perSheet) {
    const page = createPage();
    for (let at = 0; at < perSheet && first + at <= run.lastNo; at += 1) {
      const x = sheet.left + (at % sheet.columns) * sheet.pitch;
      const y = sheet.top + Math.floor(at / sheet.columns) * sheet.height;
      drawLabel({ page, typesetter, sheet, roll, look }, first + at, x, y);
      await pace.rest();
    }
    doc.addPage({ size: sheet.page, margin: 0 });
    doc.addContent(drawShapes(page));
    typesetter.draw(page.runs);
  }
  doc.end();
  return bytes;
};
