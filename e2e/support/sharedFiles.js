import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { until } from './until.js';

export const readPdfText = bytes =>
  execFileSync('pdftotext', ['-', '-'], { input: bytes, maxBuffer: 2 ** 26 })
    .toString()
    .replace(/\s+/g, ' ');

// Taps a button that shares, and gives the files that left the phone.
export const shareFiles = async (phone, name, count = 1) => {
  const downloads = [];
  const note = download => downloads.push(download);
  phone.page.on('download', note);
  await phone.tap(name);
  await until(() => downloads.length === count);
  phone.page.off('download', note);
  return Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
};
