import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

let photosMade = 0;

/** A real JPEG, larger than the app keeps, and different on every call. */
export function samplePhoto({ width = 2000, height = 1500, orientation } = {}) {
  photosMade += 1;
  const [r, g, b] = [67, 131, 199].map(step => (photosMade * step) % 256);
  return sharp({
    create: { width, height, channels: 3, background: { r, g, b } },
  })
    .withMetadata({ orientation, exif: { IFD0: { Make: 'Sample camera' } } })
    .jpeg()
    .toBuffer();
}

export function writeTemporaryFile(directory, bytes) {
  mkdirSync(directory, { recursive: true });
  const file = join(directory, `${randomUUID()}.jpg`);
  writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

/** `choice` is a number of new photos, or an array of files' bytes. */
export async function writePickedFiles(directory, choice) {
  const files = Array.isArray(choice)
    ? choice
    : await Promise.all(Array.from({ length: choice }, () => samplePhoto()));
  return files.map(bytes => writeTemporaryFile(directory, bytes));
}

export async function resizeFile(directory, uri, { longEdge, quality }) {
  const { data, info } = await sharp(fileURLToPath(uri))
    .rotate()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { uri: writeTemporaryFile(directory, data), width, height };
}

const namedPicks = {
  sideways: () => samplePhoto({ orientation: 6 }),
  small: () => samplePhoto({ width: 300, height: 200 }),
  text: () => Buffer.from('Not a photo'),
};

/** The bytes of the files that a case of the device contract picks. */
export const contractPicks = names =>
  Promise.all(names.map(name => namedPicks[name]()));
