import { rename, writeFile } from 'node:fs/promises';
import bwip from 'bwip-js';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const NO_COLOUR = 128;

// Writes a y4m video of one barcode, for Chromium's fake camera. Chromium opens
// the file each time the camera starts, so one browser can be shown several.
export const writeBarcodeVideo = async (path, kind, text) => {
  const barcode = await bwip.toBuffer({ bcid: kind, text, scale: 3 });
  const brightness = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite([{ input: barcode }])
    .extractChannel(0)
    .raw()
    .toBuffer();
  await writeFile(`${path}.new`, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
  await rename(`${path}.new`, path);
};

const CODE_SIDE = 480;
const MARGIN = 240;
const FILMED_SIDE = CODE_SIDE + 2 * MARGIN;

// Films a moving code as it is drawn on a page, and writes a y4m video of it
// that misses every fifth frame.
export const filmMovingCode = async (path, page, frameCount) => {
  const code = page.getByRole('img', { name: 'Moving code' });
  const pictures = await code.evaluate(
    (node, count) =>
      new Promise(resolve => {
        const drawn = [];
        new MutationObserver(() => {
          drawn.push(new XMLSerializer().serializeToString(node.firstChild));
          if (drawn.length === count) {
            resolve([...drawn]);
          }
        }).observe(node, { attributeFilter: ['d'], subtree: true });
      }),
    frameCount,
  );
  const chunks = [
    `YUV4MPEG2 W${FILMED_SIDE} H${FILMED_SIDE} F5:1 Ip A1:1 C420jpeg\n`,
  ];
  for (const picture of pictures.filter((_, at) => at % 5 !== 4)) {
    const brightness = await sharp(Buffer.from(picture), { density: 400 })
      .resize(CODE_SIDE, CODE_SIDE)
      .extend({
        top: MARGIN,
        bottom: MARGIN,
        left: MARGIN,
        right: MARGIN,
        background: 'white',
      })
      .flatten({ background: 'white' })
      .extractChannel(0)
      .raw()
      .toBuffer();
    chunks.push(
      'FRAME\n',
      brightness,
      Buffer.alloc(FILMED_SIDE ** 2 / 2, NO_COLOUR),
    );
  }
  await writeFile(`${path}.new`, chunks);
  await rename(`${path}.new`, path);
};
