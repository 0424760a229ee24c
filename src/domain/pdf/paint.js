import { sumBy } from '../collections.js';
import { parseStrokes, signatureBox } from '../documents/strokes.js';
import { toCubic } from './curves.js';
import { drawShapes } from './page.js';
import { choosePrintSize } from './printSizes.js';
import { greys, PAGE, styles } from './styles.js';

const PEN_WIDTH = 3.5;

const inkOperators = strokes => {
  const point = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  let [penX, penY] = [0, 0];
  let path = '';
  for (const [letter, ...numbers] of parseStrokes(strokes)) {
    const [x, y] = numbers.slice(-2);
    if (letter === 'Q') {
      const points = toCubic([penX, penY], numbers);
      path += `${points.map(pair => point(...pair)).join(' ')} c\n`;
    } else {
      path += `${point(x, y)} ${letter.toLowerCase()}\n`;
    }
    [penX, penY] = [x, y];
  }
  return `0 G ${PEN_WIDTH} w 1 J 1 j\n${path}S`;
};

// A signature is stored once, however many pages show it.
const createInkPainter = doc => {
  const forms = new Map();
  const { width, height } = signatureBox;
  return ({ ink, x, y, height: printed }) => {
    if (!forms.has(ink.side)) {
      const BBox = [
        -PEN_WIDTH,
        -PEN_WIDTH,
        width + PEN_WIDTH,
        height + PEN_WIDTH,
      ];
      const form = doc.ref({
        Type: 'XObject',
        Subtype: 'Form',
        BBox,
        Resources: {},
      });
      form.end(inkOperators(ink.strokes));
      forms.set(ink.side, form);
    }
    const scale = printed / height;
    doc.page.xobjects[ink.side] = forms.get(ink.side);
    doc.addContent(`q ${scale} 0 0 ${scale} ${x} ${y} cm /${ink.side} Do Q`);
  };
};

const drawPlaceholder = (page, { photo, x, y, width, height }) => {
  page.fill(x, y, width, height, greys.shade);
  const top = y + height / 2 - 20;
  page.text('Photo not on this device', x + 5, top, styles.strong);
  ['SHA-256', photo.hash.slice(0, 32), photo.hash.slice(32)].forEach(
    (text, at) =>
      page.text(
        text,
        x + 5,
        top + 13 + at * styles.small.leading,
        styles.small,
      ),
  );
};

export const paintPages = async (
  doc,
  pages,
  { typesetter, pace, loadPhoto, onProgress },
) => {
  const paintInk = createInkPainter(doc);
  const images = new Map();
  const size = choosePrintSize(
    new Set(pages.flatMap(page => page.photos.map(({ photo }) => photo.id)))
      .size,
  );
  const steps = sumBy(pages, page => 1 + page.photos.length);
  let done = 0;
  const advance = () => {
    done += 1;
    onProgress(done / steps);
    return pace.rest();
  };

  for (const page of pages) {
    doc.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
    for (const placed of page.photos) {
      const { photo, x, y, width, height } = placed;
      if (!images.has(photo.id)) {
        const bytes = await loadPhoto(photo, size);
        images.set(photo.id, bytes && doc.openImage(bytes));
      }
      if (images.get(photo.id)) {
        doc.image(images.get(photo.id), x, y, { fit: [width, height] });
      } else {
        drawPlaceholder(page, placed);
      }
      await advance();
    }
    doc.addContent(drawShapes(page));
    page.inks.forEach(paintInk);
    typesetter.draw(page.runs);
    await advance();
  }
};
