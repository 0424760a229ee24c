import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { createHouse, deliver } from '../../../server/demo/sample/house.js';
import { ana, createMove } from '../../../server/demo/sample/move.js';
import { printable } from '../../../src/domain/documents/characters.js';
import {
  checkSitting,
  snapshotPhotos,
} from '../../../src/domain/documents/index.js';
import { createPace, pause } from '../../../src/domain/pace.js';
import { bundledFonts } from '../../../src/domain/pdf/fonts.js';
import { renderPdf } from '../../../src/domain/pdf/index.js';
import { layOut } from '../../../src/domain/pdf/layOut.js';
import { MARGIN, PAGE, RIGHT, styles } from '../../../src/domain/pdf/styles.js';
import { createTypesetter } from '../../../src/domain/pdf/typesetter.js';
import { wrap } from '../../../src/domain/pdf/wrap.js';
import { samplePhoto } from '../../support/photoFiles.js';

let fonts;
let typesetter;

const newDocument = () => new PDFDocument({ font: null });

beforeAll(async () => {
  fonts = await bundledFonts();
  typesetter = createTypesetter(newDocument(), fonts);
});

const pagesOf = ({ document, snapshotText, signatures }, mark = null) =>
  layOut(
    { document, snapshot: JSON.parse(snapshotText), signatures, mark },
    { typesetter, pace: createPace() },
  );

const textOf = page => page.runs.map(({ text }) => text).join(' ');

describe('the typesetter', () => {
  test('it measures as pdfkit does without kerning', () => {
    const doc = newDocument().font(fonts.bold, styles.strong.size);
    const text = 'Nguyễn Παππάς Жуков (1)';
    expect(typesetter.measureWidth(text, styles.strong)).toBeCloseTo(
      doc.widthOfString(text, { features: { kern: false } }),
    );
  });

  test('wrapping keeps every character and fits the width', () => {
    const unspaced = text => text.replace(/[ \n]/g, '');
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 200 }),
        fc.lorem(),
        (odd, words) => {
          const text = `${words} ${odd} ${'W'.repeat(40)}`;
          const lines = wrap(typesetter, text, styles.body, 60);
          expect(unspaced(lines.join(''))).toBe(unspaced(printable(text)));
          for (const line of lines) {
            expect(
              typesetter.measureWidth(line, styles.body),
            ).toBeLessThanOrEqual(60.001);
          }
        },
      ),
      { seed: 1 },
    );
  });
});

describe('the pages', () => {
  test('each names the carrier, shipment and document, with both signatures', async () => {
    const move = createHouse({ items: 60, order: { source: 'training' } });
    for (const signed of Object.values(deliver(move))) {
      const pages = await pagesOf(signed);
      pages.forEach((page, at) => {
        for (const text of [
          'TRAINING',
          'Front Range Van Lines',
          'USDOT 0000000',
          'Maria Schmidt',
          'AB-204471',
          `Page ${at + 1} of ${pages.length}`,
          signed.document.id,
          signed.document.contentHash,
        ]) {
          expect(textOf(page)).toContain(text);
        }
        expect(new Set(page.inks.map(({ ink }) => ink.side)).size).toBe(2);
      });
    }
    move.changes
      .filter(({ type }) => type === 'sittings')
      .forEach(checkSitting);
  });

  test('the longest texts run on across pages and stay inside the margins', async () => {
    const move = createMove({
      order: {
        customerName: 'ქ'.repeat(200),
        originAddress: 'W'.repeat(400),
        number: 'N'.repeat(60),
      },
    });
    const words = Array.from({ length: 650 }, (_, at) => `w${at}x`);
    move.addItem('B1', { notes: words.join('\n'), name: 'M'.repeat(200) });
    const [signed] = move.sign({ purpose: 'inventory' });
    const runs = (await pagesOf(signed)).flatMap(page => page.runs);
    expect(
      runs.map(({ text }) => text).filter(text => /^w\d+x$/.test(text)),
    ).toEqual(words);
    const outside = runs.filter(
      ({ text, x, y, style }) =>
        x < MARGIN ||
        x + typesetter.measureWidth(text, style) > RIGHT + 0.01 ||
        y > PAGE.height - 24,
    );
    expect(outside).toEqual([]);
    expect(runs.some(({ text }) => text.includes('[U+10E5]'))).toBe(true);
    expect(signed.snapshotText).toContain('ქ');
  });

  test('a party who refused never prints as having signed', async () => {
    const move = createHouse({ items: 3 });
    const handOffId = move.start('pickup', { kind: 'crew', userId: ana.id });
    const refusal = { side: 'giving', reason: 'refused' };
    const pages = await pagesOf(
      move.sign({ purpose: 'handOff', handOffId, refusal })[0],
    );
    expect(textOf(pages[0])).toContain('Maria Schmidt refused to sign.');
    expect(textOf(pages[0])).toContain('3 not checked');
    for (const page of pages) {
      expect(textOf(page)).toContain('Maria Schmidt Refused to sign');
      expect(page.inks.every(({ ink }) => ink.signerName === ana.name)).toBe(
        true,
      );
    }
  });

  test('drafts and reprints say so on every page', async () => {
    const [signed] = createHouse({ items: 40 }).sign({ purpose: 'inventory' });
    const draft = await pagesOf({ ...signed, signatures: [] }, 'draft');
    const reprint = await pagesOf(signed, 'reprint');
    expect(
      draft.every(
        page => textOf(page).includes('DRAFT') && page.inks.length === 0,
      ),
    ).toBe(true);
    expect(reprint.every(page => textOf(page).includes('REPRINT'))).toBe(true);
  });
});

describe('rendering', () => {
  test('an edit after signing changes no byte', async () => {
    const move = createHouse({ items: 5 });
    const [{ document }] = move.sign({ purpose: 'inventory' });
    const before = await renderPdf(move.signed(document));
    move.edit('items', 'B1', { name: 'Stool' });
    expect(Buffer.compare(await renderPdf(move.signed(document)), before)).toBe(
      0,
    );
  });

  test('photos load one at a time, and progress rises to the end', async () => {
    const { exception } = deliver(createHouse({ items: 30, photos: 8 }));
    const jpeg = await samplePhoto({ width: 64, height: 48 });
    const events = [];
    const progress = [];
    await renderPdf({
      ...exception,
      onProgress: fraction => progress.push(fraction),
      loadPhoto: async ({ id }) => {
        events.push(id);
        await pause(1);
        events.push(id);
        return jpeg;
      },
    });
    const ids = snapshotPhotos(JSON.parse(exception.snapshotText)).map(
      ({ id }) => id,
    );
    expect(events).toEqual(ids.flatMap(id => [id, id]));
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  test('a document is not rendered as signed without its signatures', async () => {
    const [signed] = createHouse({ items: 1 }).sign({ purpose: 'inventory' });
    await expect(
      renderPdf({ ...signed, signatures: signed.signatures.slice(1) }),
    ).rejects.toThrow('lacks a signature');
  });
});

test('a row that runs over pages names its tag on each', async () => {
  const move = createMove();
  move.addItem('B7', { notes: 'overleaf\n'.repeat(200) });
  const [inventory] = move.sign({ purpose: 'inventory' });
  const texts = (await pagesOf(inventory))
    .map(textOf)
    .filter(text => text.includes('overleaf'));
  expect(texts.length).toBeGreaterThan(2);
  texts.forEach(text => expect(text).toContain('B7'));
});

test('no empty box is ruled beside the last photo', async () => {
  const rulesWith = async count => {
    const move = createMove();
    move.addItem('B1');
    Array.from({ length: count }, () => move.addPhoto('B1'));
    const [inventory] = move.sign({ purpose: 'inventory' });
    return (await pagesOf(inventory))
      .map(page => page.hairlines)
      .join('')
      .match(/ l/g).length;
  };
  expect((await rulesWith(3)) - (await rulesWith(1))).toBe(2);
});
