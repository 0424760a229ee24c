import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { sha256 } from '../__tests__/support/sha256.js';
import { createMove } from '../server/demo/sample/move.js';
import { renderPdf } from '../src/domain/pdf/index.js';
import { readCodes } from './support/barcodes.js';

const folder = mkdtempSync(join(tmpdir(), 'samples-'));

const run = (command, ...args) =>
  execFileSync(command, args, { maxBuffer: 2 ** 28 });

const pageImage = (file, page, dpi) =>
  run('pdftoppm', '-png', '-gray', '-r', dpi, '-f', page, '-l', page, file);

const attachment = (file, name) =>
  run('qpdf', `--show-attachment=${name}`, file);

const tagsOf = ({ inventory, handOff, exceptions }) =>
  [
    ...(inventory?.lines ?? []),
    ...(handOff?.sheets.flatMap(sheet => sheet.cells) ?? []),
    ...['missing', 'damaged', 'changes'].flatMap(
      list => exceptions?.[list] ?? [],
    ),
  ].map(({ tag }) => tag);

before(() => {
  run('npm', 'run', 'samples', '--', folder);
});

after(() => rmSync(folder, { recursive: true }));

for (const [name, tagCount] of Object.entries({
  'inventory.pdf': 121,
  'exception.pdf': 4,
  'handoff-receipt.pdf': 121,
  'storage-release.pdf': 34,
  'inventory-2000.pdf': 2005,
})) {
  test(`${name} is sound, complete and readable`, async () => {
    const file = join(folder, name);
    run('qpdf', '--check', file);

    const snapshotText = attachment(file, 'snapshot.json');
    const snapshot = JSON.parse(snapshotText);
    const text = run('pdftotext', '-layout', file, '-').toString();
    const pages = text.split('\f').slice(0, -1);
    const words = new Set(text.split(/\s+/));
    const tags = tagsOf(snapshot);
    assert.equal(tags.length, tagCount);
    assert.deepEqual(
      tags.filter(tag => !words.has(tag)),
      [],
    );
    assert.ok(words.has(sha256(attachment(file, 'seal.json'))));
    pages.forEach((page, at) => {
      assert.ok(page.includes(sha256(snapshotText)));
      assert.ok(page.includes(`Page ${at + 1} of ${pages.length}`));
    });

    for (const page of [1, Math.ceil(pages.length / 2), pages.length]) {
      const { channels } = await sharp(pageImage(file, page, 50)).stats();
      assert.ok(channels[0].mean < 253, `Page ${page} is blank`);
    }
    assert.deepEqual(await readCodes(pageImage(file, 1, 100)), ['MI:schmidt']);
  });
}

test('names print in Vietnamese, Greek and Cyrillic, and nothing is dropped', async () => {
  const names = ['Nguyễn Thị Hồng', 'Παπαδοπούλου', 'Жукова (Ёлка) \\'];
  const move = createMove({
    order: { customerName: names.join(' ').normalize('NFD') },
  });
  move.addItem('B1', { name: 'Vase ქ' });
  move.addPhoto('B1', { hash: 'c'.repeat(64) });
  const file = join(folder, 'names.pdf');
  writeFileSync(file, await renderPdf(move.sign({ purpose: 'inventory' })[0]));
  run('qpdf', '--check', file);
  const text = run('pdftotext', file, '-').toString();
  for (const part of [
    ...names,
    'Vase [U+10E5]',
    'Photo not on this device',
    'c'.repeat(32),
  ]) {
    assert.ok(text.includes(part), part);
  }
});

test('storage-release.pdf hands over 12 of 33, and none is missing', () => {
  const file = join(folder, 'storage-release.pdf');
  const text = run('pdftotext', file, '-').toString().replace(/\s+/g, ' ');
  assert.match(text, /33 listed = 12 received \+ 20 staying \+ 1 kept/);
  assert.doesNotMatch(text, /missing/i);
});
