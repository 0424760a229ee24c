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
