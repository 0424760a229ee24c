// Puts the PDF fonts into a module, the one form that phones, browsers and the
// server can all load with no file system and no network.
import { readFile, writeFile } from 'node:fs/promises';

const read = async weight =>
  readFile(
    new URL(`../src/assets/fonts/NotoSans-${weight}.ttf`, import.meta.url),
    'base64',
  );

await writeFile(
  new URL('../src/domain/pdf/fonts.generated.js', import.meta.url),
  `export const regular = '${await read('Regular')}';
export const bold = '${await read('Bold')}';
`,
);
