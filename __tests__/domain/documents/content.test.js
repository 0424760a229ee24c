import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import { markRestPresent } from '../../../src/domain/custody/index.js';
import { parseDollars } from '../../../src/domain/documents/declaredValues.js';
import {
  canReplaceInventory,
  checkSitting,
  exceptionRecords,
  sealSitting,
} from '../../../src/domain/documents/index.js';
import { lineFields } from '../../../src/domain/documents/lineFields.js';
import { phraseTable } from '../../../src/domain/documents/phrases/index.js';
import { finish, house, loaded, toWarehouse } from '../../support/custody.js';
import { readPrinted } from '../../support/printedPages.js';
import { sha256 } from '../../support/sha256.js';

const printInventory = async (move, request) =>
  readPrinted(move.sign({ purpose: 'inventory', ...request })[0]);

// Signs with each signing amended, in the signers' order.
const signWith = (move, request, ...amendments) => {
  const { signingsFor } = move;
  move.signingsFor = sitting =>
    signingsFor(sitting).map((one, at) => ({ ...one, ...amendments[at] }));
  return move.sign(request);
};

describe('wording', () => {
  test('each phrase has both languages, with the same facts', () => {
    const listFacts = text => (text?.match(/\{\w+\}/g) ?? []).sort().join();
    const faulty = Object.entries(phraseTable).filter(
      ([, [english, spanish]]) =>
        !english || !spanish || listFacts(english) !== listFacts(spanish),
    );
    expect(faulty).toEqual([]);
    for (const { name } of lineFields) {
      expect(phraseTable).toHaveProperty([`field.${name}`]);
    }
  });

  test('a later rewording makes no exception, and changes no reprint', async () => {
    const move = house();
    move.edit('items', 'B1', { partNo: 1, partCount: 2 });
    move.addDamage('B1', { conditionCodes: ['SC'], locationCodes: ['top'] });
    const [signed] = move.sign({ purpose: 'inventory' });
    const before = await readPrinted(signed);
    expect(before.texts).toContain('Part 1 of 2');
    const rewordings = [
      jest.replaceProperty(phraseTable, 'partOf', ['{number}/{parts}']),
      jest.replaceProperty(phraseTable, 'condition.SC', ['Scuffed']),
    ];
    try {
      expect(exceptionRecords(move.job, move.snapshots)).toEqual([]);
      expect(await readPrinted(signed)).toEqual(before);
    } finally {
      rewordings.forEach(rewording => rewording.restore());
    }
  });

  test('a person’s own text is never read as wording', async () => {
    const move = house();
    move.edit('items', 'B1', { serial: '{value} {constructor} $&' });
    expect((await printInventory(move)).texts).toContain(
      'Serial {value} {constructor} $&',
    );
  });

  test.each([
    ['wording that repeats a fact', '"Signatures"', '"{a}{a}"'],
    [
      'a phrase without end',
      '{"say":"statement.inventory"}',
      `${'['.repeat(20)}${']'.repeat(20)}`,
    ],
  ])('the server rejects %s', (_, from, to) => {
    const move = house();
    move.sign({ purpose: 'inventory' });
    const { fields, snapshots } = move.changes.at(-1);
    const text = Object.values(snapshots)[0].replace(from, to);
    const documents = [{ ...fields.documents[0], contentHash: sha256(text) }];
    expect(() =>
      checkSitting({
        fields: { ...fields, documents },
        snapshots: { [sha256(text)]: text },
      }),
    ).toThrow('malformed');
  });

  test('the PDF adds Spanish only when a signer read it, and says who did', async () => {
    const inSpanish = house();
    inSpanish.addDamage('B1', { conditionCodes: ['T'], note: 'By the zip' });
    const [signed] = signWith(
      inSpanish,
      { purpose: 'inventory' },
      { language: 'en' },
      { language: 'es' },
    );
    expect(checkSitting(inSpanish.changes.at(-1))).toBeTruthy();
    expect((await readPrinted(signed)).texts).toEqual(
      expect.arrayContaining([
        ...['Inventory', 'Inventario', 'Read in English', 'Read in Spanish'],
        ...['Torn. By the zip', 'Rasgado. By the zip'],
      ]),
    );
    expect(exceptionRecords(inSpanish.job, inSpanish.snapshots)).toEqual([]);
    expect((await printInventory(house())).text).not.toContain('Inventario');
  });
});

describe('the trade’s words', () => {
  test('the parties are Customer, Carrier and the warehouse, on a rider', async () => {
    const move = loaded();
    move.start('transfer', toWarehouse);
    const rider = await readPrinted(finish(move)[0]);
    expect(rider.texts).toEqual(
      expect.arrayContaining(['Carrier', 'Mesa Storage']),
    );
    expect(rider.text).toMatch(/rider/);
    expect(rider.text).not.toMatch(/(giving|receiving) party/i);
    expect(rider.text).toMatch(/4100 Depot Road.*\n303-555-0142/);
  });

  test('CP and PBO print only for what was packed', async () => {
    const move = createMove();
    move.addItem('B1', { name: 'Sofa' });
    move.addItem('B2', { name: 'Motorcycle', packedBy: 'owner' });
    move.addItem('B3', { name: 'Carton', carton: true });
    move.addItem('B4', { name: 'Trunk', contents: 'Wool', packedBy: 'owner' });
    const { texts } = await printInventory(move);
    expect(texts.filter(text => /^(B\d|CP|PBO)$/.test(text)).join(' ')).toMatch(
      /^B1 B2 B3 CP B4 PBO /,
    );
  });
});

describe('the high-value list', () => {
  test('gives each value and their total, and names what it leaves out', async () => {
    const move = house();
    move.edit('items', 'B1', { highValue: true, declaredValue: 12500 });
    move.edit('items', 'B2', { highValue: true, declaredValue: 900 });
    move.edit('items', 'B3', { highValue: true });
    move.edit('items', 'B4', { declaredValue: 77 });
    const { texts, text } = await printInventory(move);
    expect(texts).toEqual(
      expect.arrayContaining([
        ...['$12,500', '$900', 'No value given'],
        'Total declared value: $13,400',
        '1 article has no value given, and is not in the total.',
      ]),
    );
    expect(text).not.toContain('$77');
    move.edit('items', 'B2', { declaredValue: 9000 });
    expect(exceptionRecords(move.job, move.snapshots)).toMatchObject([
      { differences: [{ before: '$900', after: '$9,000' }] },
    ]);
  });

  test('is signed when there is none', async () => {
    const { text } = await printInventory(house());
    expect(text).toMatch(/None declared\.\nThe customer declares no article/);
  });

  test('declares nothing for a customer who did not sign', async () => {
    const refusal = { side: 'giving', reason: 'refused' };
    const { text } = await printInventory(house(), { refusal });
    expect(text).toContain('None listed.');
    expect(text).not.toMatch(/None declared|declares/);
  });

  test('takes a value as people write it, and no other', () => {
    expect(['$1,200', ' 75 ', '1200.00', ''].map(parseDollars)).toEqual([
      1200,
      75,
      1200,
      null,
    ]);
    for (const typed of ['1,2', '12.50', '-5', '0', '1e3', '100,000,000']) {
      expect(() => parseDollars(typed)).toThrow('whole dollars');
    }
  });
});

describe('an agent', () => {
  const agent = { signerName: 'Lena Schmidt', relation: 'daughter' };

  test('is printed with their name and relation, under the seal', async () => {
    const move = house();
    const [signed] = signWith(move, { purpose: 'inventory' }, {}, agent);
    const { text } = await readPrinted(signed);
    expect(text).toContain(
      'Lena Schmidt\nAgent for Maria Schmidt. Relation: daughter',
    );
    const change = JSON.parse(JSON.stringify(move.changes.at(-1)));
    expect(checkSitting(change)).toEqual(change.fields);
    change.fields.signatures[1].relation = 'attorney';
    expect(() => checkSitting(change)).toThrow('seal');
  });

  test('cannot sign for the carrier', () => {
    const move = house();
    const sitting = move.prepare({ purpose: 'inventory' });
    const [crew, customer] = move.signingsFor(sitting);
    expect(() =>
      sealSitting(sitting, [{ ...crew, ...agent }, customer]),
    ).toThrow('only for the customer');
  });
});

describe('a complete inventory again', () => {
  const again = { purpose: 'inventory', isReplacement: true };

  test('names the one that it replaces, and settles every difference', async () => {
    const move = house();
    const [first] = move.sign({ purpose: 'inventory' });
    const before = await readPrinted(first);
    move.addItem('B5', { name: 'Bicycle' });
    move.edit('items', 'B1', { deleted: true });
    const [second, ...others] = move.sign(again);
    expect(others).toEqual([]);
    expect(checkSitting(move.changes.at(-1))).toBeTruthy();
    const { text } = await readPrinted(second);
    expect(text).toContain(
      `replaces the one signed Jun 8, 2026, 8:01 AM UTC-06:00 (document ${first.document.id})`,
    );
    expect(text).toMatch(/Changed since it was last signed[^]*Bicycle/);
    expect(await readPrinted(move.signed(first.document))).toEqual(before);
    expect(exceptionRecords(move.job, move.snapshots)).toEqual([]);
    expect(move.job.shipment.contested).toBe(false);
  });

  test('can go with the pickup, and not after it', () => {
    const move = house();
    move.sign({ purpose: 'inventory' });
    move.addItem('B5');
    expect(canReplaceInventory(move.job)).toBe(true);
    expect(
      move
        .sign({ ...again, purpose: 'inventoryAndPickup' })
        .map(({ document }) => document.kind),
    ).toEqual(['inventory', 'handoff_receipt']);
    expect(() => move.prepare(again)).toThrow('Everything has been picked up');
  });
});

test('photos keep the order in which they were taken', async () => {
  const move = house();
  ['c', 'a', 'b'].forEach((id, at) =>
    move.addPhoto('B1', { id, takenAt: `2026-06-08T10:0${9 - at}:00.000Z` }),
  );
  expect((await printInventory(move)).photoIds).toEqual(['b', 'a', 'c']);
});

test('a photo that the signers could not see is only ever printed as such', async () => {
  const move = house();
  ['here', 'elsewhere'].forEach(id => move.addPhoto('B1', { id }));
  const [signed] = move.sign({
    purpose: 'inventory',
    unseenPhotoIds: ['elsewhere'],
  });
  const original = await readPrinted(signed);
  const reprint = await readPrinted(signed, 'reprint');
  expect(original.photoIds).toEqual(['here']);
  expect(reprint.photoIds).toEqual(['here', 'elsewhere']);
  for (const { text } of [original, reprint]) {
    expect(text.match(/the signers did not see it/g)).toHaveLength(1);
  }
});

test('a changed photo is shown, and not named by its hash', async () => {
  const move = house();
  move.sign({ purpose: 'inventory' });
  move.addPhoto('B1', { id: 'late' });
  const { text, photoIds } = await readPrinted(
    move.sign({ purpose: 'changes' })[0],
  );
  expect(photoIds).toEqual(['late']);
  expect(text).not.toContain('aaaaaa');
});

test('the signed-in person cannot be the absent party', () => {
  const move = loaded();
  const handOffId = move.start('transfer', { kind: 'crew', userId: ben.id });
  move.save(markRestPresent(move.job, { handOffId }));
  const report = side =>
    move.prepare({
      purpose: 'handOff',
      handOffId,
      refusal: { side, reason: 'absent' },
    });
  expect(move.user).toBe(ana);
  expect(() => report('giving')).toThrow('You are signed in');
  expect(report(undefined).documents[0].snapshot.refusal.name).toBe(ben.name);
});

test('a report of an unsigned hand-off says between whom it was, and not that it was received', async () => {
  const move = createMove();
  move.addItem('B1');
  move.sign({ purpose: 'inventoryAndPickup' });
  const handOffId = move.start('transfer', {
    kind: 'outside',
    name: 'Lee Park',
    company: 'Mesa Storage',
  });
  move.check('B1', { result: 'missing' });
  const refusal = { reason: 'absent' };
  const [report] = move.sign({ purpose: 'handOff', handOffId, refusal });
  const { text } = await readPrinted(report);
  expect(text).toContain('FROM\nAna Ruiz\nTO\nLee Park\nMesa Storage');
  expect(text).not.toMatch(/Received by/i);
  expect(text).not.toMatch(/^tapped$/m);
});
