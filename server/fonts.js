import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

// The `loadFont` of `renderPdf`, under Node.
export const loadFont = ({ modulePath }) =>
  readFile(createRequire(import.meta.url).resolve(modulePath));
