import { sumBy } from '../collections.js';
import { findHeading, nameDotNumber } from '../documents/content/common.js';
import { nameCapacity } from '../documents/content/signatures.js';
import { joined, phrase } from '../documents/phrase.js';
import { signatureBox } from '../documents/strokes.js';
import { drawQrCode } from './qrCode.js';
import { greys, MARGIN, PAGE, RIGHT, styles, WIDTH } from './styles.js';
import { wrap } from './wrap.js';

// What every page carries: the banner and heading above, and the signatures,
// id, hash and page number below.

const TOP = 30;
const FOOT = PAGE.height - 28;
const BANNER = 15;
const BARCODE = 62;
const INK_HEIGHT = 26;
const INK_WIDTH = (INK_HEIGHT * signatureBox.width) / signatureBox.height;
// Enough for the longest name that can be entered. Page one and the signature
// block have no such limit.
const MOST_LINES = 5;

export const drawBarcode = (flow, text) => {
  const left = RIGHT - BARCODE;
  drawQrCode(flow.page, text, { x: left, y: flow.y, side: BARCODE });
  return { left, bottom: flow.y + BARCODE };
};

export const createFrame = (typesetter, paper) => {
  const { snapshot, document, mark, places, voice } = paper;
  const { say, sayAll } = voice;
  const { carrier, shipment } = snapshot;

  const block = (width, ...paragraphs) =>
    paragraphs.flatMap(([text, style]) => {
      const lines = wrap(typesetter, text, style, width);
      return lines.slice(0, MOST_LINES).map((line, at) => ({
        text: at === MOST_LINES - 1 && lines[at + 1] ? `${line}…` : line,
        style,
      }));
    });
  const measureHeight = (...blocks) =>
    Math.max(...blocks.map(lines => sumBy(lines, line => line.style.leading)));
  const draw = (page, lines, x, top, alignment = 0) => {
    let y = top;
    for (const { text, style } of lines) {
      page.text(
        text,
        x - alignment * typesetter.measureWidth(text, style),
        y,
        style,
      );
      y += style.leading;
    }
  };

  const banner = [shipment.training && 'training', mark]
    .filter(Boolean)
    .map(name => sayAll(phrase(`banner.${name}`)))
    .join('   |   ');
  const firstTop = banner ? TOP + BANNER + 10 : TOP + 4;
  const half = WIDTH / 2 - 8;
  const left = block(
    half,
    [carrier.name, styles.value],
    [say(joined(' · ', [carrier.phone, nameDotNumber(carrier)])), styles.body],
  );
  const right = block(
    half,
    [`${sayAll(findHeading(snapshot))} · ${shipment.number}`, styles.value],
    [shipment.customerName, styles.body],
  );
  const headBottom = firstTop + measureHeight(left, right) + 4;

  const captions = places.map(({ label, name, principal, signature, status }) =>
    block(
      half - INK_WIDTH - 6,
      [sayAll(label), styles.smallStrong],
      [signature?.signerName ?? name, styles.small],
      ...(signature?.relation
        ? [[sayAll(nameCapacity({ principal, signature })), styles.small]]
        : []),
      [say(status), styles.small],
    ),
  );
  const identity = block(WIDTH, [
    say(phrase('identity', { id: document.id, hash: document.contentHash })),
    styles.small,
  ]);
  const identityTop = FOOT - measureHeight(identity);
  const footTop =
    identityTop - 4 - Math.max(INK_HEIGHT, measureHeight(...captions));

  const decorate = (page, index, count) => {
    if (banner) {
      page.fill(MARGIN, TOP, WIDTH, BANNER, greys.ink);
      const lines = [{ text: banner, style: styles.reversed }];
      draw(page, lines, PAGE.width / 2, TOP + 2.5, 0.5);
    }
    if (index > 0) {
      draw(page, left, MARGIN, firstTop);
      draw(page, right, RIGHT, firstTop, 1);
      page.fill(MARGIN, headBottom, WIDTH, 1.2, greys.ink);
    }
    page.fill(MARGIN, footTop - 5, WIDTH, 0.8, greys.ink);
    places.forEach(({ signature }, at) => {
      const x = MARGIN + (at * WIDTH) / 2;
      const baseline = footTop + INK_HEIGHT - 1;
      page.hairline(x, baseline, x + INK_WIDTH, baseline);
      if (signature) {
        page.inks.push({
          ink: signature,
          x,
          y: footTop - 2,
          height: INK_HEIGHT,
        });
      }
      draw(page, captions[at], x + INK_WIDTH + 6, footTop);
    });
    draw(page, identity, MARGIN, identityTop);
    const number = {
      text: say(phrase('pageNumber', { page: index + 1, pages: count })),
      style: styles.strong,
    };
    draw(page, [number], RIGHT, identityTop - 1.5, 1);
  };

  return { firstTop, top: headBottom + 11, bottom: footTop - 14, decorate };
};
