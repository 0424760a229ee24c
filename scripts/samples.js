// Writes one of each document, signed and rendered by the product's own code.
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { hashContent } from '../src/domain/documents/canonical.js';
import { DAY } from '../src/domain/durations.js';
import { renderPdf } from '../src/domain/pdf/index.js';
import { createHouse, deliver } from '../server/demo/sample/house.js';
import { drawPhotos } from '../server/demo/sample/pictures.js';
import { storeAndRelease } from '../server/demo/sample/storage.js';
import { loadFont } from '../server/fonts.js';
import { atPrintSize } from '../server/printPhotos.js';

const [name] = process.argv.slice(2);
if (!name) {
  console.error('Name a folder: npm run samples -- DIR');
  process.exit(2);
}
// npm runs scripts in the project's root, not where the user stands.
const folder = resolve(process.env.INIT_CWD ?? '.', name);
await mkdir(folder, { recursive: true });

const photos = await drawPhotos(11);
const { inventory, exception, receipt } = deliver(
  createHouse({
    items: 120,
    photos: 9,
    photoHash: id => hashContent(photos.get(id)),
  }),
);
const [large] = createHouse({ items: 2000 }).sign({ purpose: 'inventory' });
const release = storeAndRelease(createHouse({ items: 33 }), {
  releaseCount: 12,
  storedFor: 40 * DAY,
}).pop();

for (const [file, signed] of Object.entries({
  'inventory.pdf': inventory,
  'exception.pdf': exception,
  'handoff-receipt.pdf': receipt,
  'storage-release.pdf': release,
  'inventory-2000.pdf': large,
})) {
  const loadPhoto = ({ id }, size) => atPrintSize(photos.get(id), size);
  await writeFile(
    join(folder, file),
    await renderPdf({ ...signed, loadPhoto, loadFont }),
  );
  console.log(join(folder, file));
}
