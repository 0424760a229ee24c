import { strFromU8, unzipSync } from 'fflate';
import { createHouse, deliver } from '../../../server/demo/sample/house.js';
import { createMove } from '../../../server/demo/sample/move.js';
import { writeClaimFile } from '../../../src/domain/documents/claimFile.js';
import {
  checkSitting,
  exceptionRecords,
  prepareSitting,
  translateTitle,
} from '../../../src/domain/documents/index.js';
import { inLocale, setLocale } from '../../../src/domain/language/index.js';
import { readPrinted } from '../../support/printedPages.js';
import { furnish } from '../../support/smallHouse.js';

afterEach(() => setLocale('en-US'));

const inSpanish = work => inLocale('es-US', work);

const createFurnishedMove = () => {
  const move = createMove();
  furnish(move);
  const { signingsFor } = move;
  move.signingsFor = sitting =>
    signingsFor(sitting).map((signing, at) => ({
      ...signing,
      language: ['en', 'es'][at],
    }));
  return move;
};

test('a Spanish phone freezes the very text that an English one does', () => {
  const move = createFurnishedMove();
  // Nobody on this phone knows the author, who then has a stand-in name.
  move.user = { ...move.user, id: 'stranger' };
  move.addItem('B10', { name: 'Bed, queen: headboard', room: 'Bedroom 2' });
  move.user = move.job.directory.get('crew', 'ana');
  const expectSame = request => {
    const { user, snapshots } = move;
    const options = { user, snapshots, now: move.tick(), id: 'sitting' };
    const freeze = () =>
      prepareSitting(move.job, request, options).documents.map(
        document => document.snapshotText,
      );
    expect(inSpanish(freeze)).toEqual(freeze());
  };
  expectSame({ purpose: 'inventory' });
  move.sign({ purpose: 'inventoryAndPickup' });
  move.edit('items', 'B8', { name: 'Mirror, wall', room: 'Garage' });
  const handOffId = move.start('delivery', { kind: 'customer' });
  move.addFinding('B1', { conditionCodes: ['T'], locationCodes: ['seat'] });
  move.check('B9', { result: 'missing' });
  expectSame({ purpose: 'handOff', handOffId, refusal: { reason: 'absent' } });
});

test('what stops a sitting is said in the crew’s language', () => {
  const move = createFurnishedMove();
  move.addItem('B1', { id: 'second-B1' });
  expect(() => inSpanish(() => move.prepare({ purpose: 'inventory' }))).toThrow(
    'Repetidas: B1',
  );
});

test('a bilingual PDF translates standard names, and nobody’s own words', async () => {
  const move = createFurnishedMove();
  move.addItem('B10', { name: 'Grandma’s trunk', room: 'Tom’s den' });
  move.addItem('B11', { name: 'Bed, queen: {left} {left}', notes: 'Garage' });
  const [signed] = move.sign({ purpose: 'inventory' });
  expect(checkSitting(move.changes.at(-1)).documents).toHaveLength(1);
  const { texts } = await readPrinted(signed);
  const after = text => texts[texts.indexOf(text) + 1];
  expect(after('Living room')).toBe('Sala');
  expect(after('Mirror, wall')).toMatch(/^Espejo/);
  expect(after('Torn')).toMatch(/^R/);
  expect(after('Tom’s den')).toBe('Grandma’s trunk');
  expect(after('Grandma’s trunk')).toBe('1');
  expect(after('Garage')).toBe('1');
  expect(texts).toEqual(expect.arrayContaining(['Jun 8, 2026', '8 jun 2026']));
  expect(inSpanish(() => exceptionRecords(move.job, move.snapshots))).toEqual(
    [],
  );

  // A reprint has the signed translations, and none that came later.
  const snapshot = JSON.parse(signed.snapshotText);
  snapshot.wording.es['room:Living room'] = 'Estancia';
  delete snapshot.wording.es['name:Mirror, wall'];
  const { text } = await readPrinted({
    ...signed,
    snapshotText: JSON.stringify(snapshot),
  });
  expect(text).toContain('Living room\nEstancia');
  expect(text).not.toContain('Espejo');
});

test('stored titles and exception records are shown in the app’s language', () => {
  const move = createFurnishedMove();
  move.sign({ purpose: 'inventory', refusal: { reason: 'refused' } });
  move.sign({ purpose: 'inventoryAndPickup' });
  move.edit('items', 'B1', { room: 'Kitchen' });
  setLocale('es-US');
  expect(exceptionRecords(move.job, move.snapshots)).toMatchObject([
    { differences: [{ label: 'Habitación', before: 'Sala', after: 'Cocina' }] },
  ]);
  move.sign({ purpose: 'changes' });
  expect(
    move.job.contents.all('documents').map(one => translateTitle(one.title)),
  ).toEqual([
    'Informe de excepciones: inventario sin firmar',
    'Inventario',
    'Recibo de custodia: recogida',
    'Informe de excepciones: cambios posteriores a la firma',
  ]);
});

test('the claim file is the same from a Spanish phone', async () => {
  const move = createHouse({ items: 30, photos: 2 });
  deliver(move);
  move.edit('items', 'B5', { deleted: true, deletedReason: 'Listed twice' });
  const now = move.tick();
  const readFiles = async locale => {
    setLocale(locale);
    const chunks = [];
    await writeClaimFile(move.job, {
      now,
      snapshots: move.snapshots,
      readPdf: () => null,
      readPhoto: () => null,
      write: bytes => chunks.push(bytes),
    });
    return Object.entries(unzipSync(Buffer.concat(chunks))).map(
      ([name, bytes]) => [name, strFromU8(bytes)],
    );
  };
  const files = await readFiles('es-US');
  expect(files).toEqual(await readFiles('en-US'));
  expect(new Map(files).get('item-history.csv')).toMatch(
    /^"B4",.*Remark \(Inventory\).*Maria Schmidt.*is dust, not damage/m,
  );
});
