import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

// The texts of the codes in a picture, as a camera would read them.
export const readCodes = async png =>
  (await readBarcodes(png)).map(code => code.text);
