import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import {
  currentHandOff,
  markRestPresent,
} from '../../../src/domain/custody/index.js';
import {
  checkSitting,
  contentChanged,
  documentFileName,
  draftSitting,
  sealSitting,
  signingWarnings,
  unprintableCharacters,
  unprintableNotice,
} from '../../../src/domain/documents/index.js';
import { summariseMethods } from '../../../src/domain/documents/handOff/sheetContent.js';
import { inEnglish, readInEnglish } from '../../support/phrases.js';
import { sha256 } from '../../support/sha256.js';

const house = options => {
  const move = createMove(options);
  ['B1', 'B2', 'B3'].forEach(tag => move.addItem(tag));
  return move;
};

const pickupWithLoss = () => {
  const move = house();
  const handOffId = move.start('pickup', { kind: 'crew', userId: ana.id });
  move.check('B1', { result: 'missing' });
  move.check('B2', { method: 'scanned' });
  move.save(markRestPresent(move.job, { handOffId }));
  return { move, request: { purpose: 'handOff', handOffId } };
};

const methodSummary = sheets => inEnglish(summariseMethods(sheets));
const lastChange = move => JSON.parse(JSON.stringify(move.changes.at(-1)));

describe('signing', () => {
  test('an inventory holds what it prints, without the order’s notes', () => {
    const move = house({ order: { notes: 'Gate code 4471#' } });
    move.addVoid('B4', 'Torn');
    move.addVoid('B3', 'Voided on a phone that had not seen B3');
    move.addDamage('B2', { conditionCodes: ['SC'], locationCodes: ['top'] });
    const [signed] = move.sign({
      purpose: 'inventory',
      remarks: [{ side: 'giving', itemId: 'B2', text: 'It was not scratched' }],
    });
    const { inventory, remarks } = readInEnglish(signed);
    expect(signed.document.contentHash).toBe(sha256(signed.snapshotText));
    expect(signed.snapshotText).not.toContain('Gate code');
    expect(inventory.lines.map(({ tag }) => tag)).toEqual([
      'B1',
      'B2',
      'B3',
      'B4',
    ]);
    expect(inventory.lines[1].damages).toMatchObject([
      { codes: 'SC 10', words: 'Scratched: top' },
    ]);
    expect(remarks).toMatchObject([
      { tag: 'B2', by: 'Maria Schmidt (customer)' },
    ]);
    expect(move.job.shipment.status).toBe('inventoried');
    expect(() => move.prepare({ purpose: 'inventory' })).toThrow(
      'already signed',
    );
  });

  test('inventory and pickup share one sitting, with no second walk', () => {
    const move = house();
    const [inventory, receipt] = move.sign({ purpose: 'inventoryAndPickup' });
    expect(inventory.document.sittingId).toBe(receipt.document.sittingId);
    expect(readInEnglish(receipt).inventory).toBeUndefined();
    expect(methodSummary(readInEnglish(receipt).handOff.sheets)).toBe(
      '3 taken from the inventory',
    );
    expect(move.job.shipment).toMatchObject({
      status: 'in_transit',
      custodianUserId: 'ana',
    });
  });

  test('a missing item forces an exception report, and the receipt locks the items', () => {
    const { move, request } = pickupWithLoss();
    const [receipt, report] = move.sign(request);
    const { handOff } = readInEnglish(receipt);
    expect(handOff.reconciliation).toBe('3 listed = 2 received + 1 missing');
    expect(methodSummary(handOff.sheets)).toBe(
      '1 scanned, 1 tapped, 1 marked in bulk',
    );
    expect(receipt.document.locksItems).toBe(true);
    expect(readInEnglish(report).exceptions.missing).toMatchObject([
      { tag: 'B1', custody: 'Maria Schmidt' },
    ]);
    expect(move.job.shipment.status).toBe('in_transit');
  });

  test('a report sets the signed origin condition beside earlier and new findings', () => {
    const move = house();
    const originId = move.addDamage('B1', { conditionCodes: ['SC'] });
    move.sign({ purpose: 'inventoryAndPickup' });
    const handOver = (event, to, code) => {
      const handOffId = move.start(event, to);
      move.addFinding('B1', { conditionCodes: [code] });
      move.save(markRestPresent(move.job, { handOffId }));
      return move.sign({ purpose: 'handOff', handOffId });
    };
    handOver('transfer', { kind: 'crew', userId: ben.id }, 'G');
    move.edit('damages', originId, { conditionCodes: ['BR'] });
    const { exceptions } = readInEnglish(
      handOver('delivery', { kind: 'customer' }, 'BR')[1],
    );
    expect(exceptions.damaged).toMatchObject([
      {
        custody: ben.name,
        origin: [{ codes: 'SC' }],
        earlier: [{ codes: 'G', custody: ana.name }],
        findings: [{ codes: 'BR' }],
      },
    ]);
    expect(exceptions.changes).toMatchObject([{ tag: 'B1', kind: 'edited' }]);
  });

  test('a refusal is sealed by the crew alone, and the hand-off stays open', () => {
    const { move, request } = pickupWithLoss();
    const documents = move.sign({
      ...request,
      refusal: { side: 'giving', reason: 'absent' },
    });
    expect(documents).toMatchObject([
      {
        document: { kind: 'exception', refusal: 'absent', locksItems: false },
        signatures: [{ side: 'crew', signerName: ana.name }],
      },
    ]);
    expect(checkSitting(lastChange(move)).handOff).toMatchObject({
      state: 'open',
      completedAt: null,
    });
    expect(currentHandOff(move.job).id).toBe(request.handOffId);
    expect(move.job.shipment.status).toBe('inventorying');
  });

  test('a change to printed content starts signing again; another does not', () => {
    const move = house();
    const draft = draftSitting(
      move.job,
      { purpose: 'inventory' },
      { user: ana, now: move.tick() },
    );
    const stored = JSON.parse(
      JSON.stringify(move.prepare({ purpose: 'inventory' })),
    );
    move.edit('shipments', 'schmidt', { notes: 'Park behind' });
    expect([draft, stored].map(s => contentChanged(move.job, s, {}))).toEqual([
      false,
      false,
    ]);
    move.addPhoto('B3');
    expect([draft, stored].map(s => contentChanged(move.job, s, {}))).toEqual([
      true,
      true,
    ]);
  });

  test.each([
    [{ strokes: '' }, 'Sign in the box'],
    [{ strokes: 'M10 10 L11 11' }, 'Sign in the box'],
    [{ strokes: 'M0 0 C1 2 3 4 500 6' }, 'absolute path'],
    [{ consent: false }, 'Agree to sign'],
    [{ signerName: '  ' }, 'Enter your name'],
  ])('sealing refuses %j', (fault, message) => {
    const move = house();
    const sitting = move.prepare({ purpose: 'inventory' });
    const [first, second] = move.signingsFor(sitting);
    expect(() =>
      sealSitting(sitting, [first, { ...second, ...fault }]),
    ).toThrow(message);
    expect(() => sealSitting(sitting, [first])).toThrow('Both parties');
  });
});

describe('warnings', () => {
  test('the crew hears of each gap, and only duplicates block', () => {
    const move = house();
    move.addRoll('R', { colour: 'red', holderUserId: ben.id });
    move.addItem('B6', { highValue: true });
    move.addItem('B7', { carton: true });
    move.addItem('B7', { id: 'twin' });
    const warnings = signingWarnings(move.job, {
      user: ana,
      purpose: 'inventory',
      absentPhotos: 2,
    });
    expect(warnings.map(({ message }) => message)).toEqual([
      'Retag before signing. Used twice: B7',
      '2 tags neither used nor void: B4–B5',
      '1 high-value item with no description: B6',
      '1 high-value item with no photo: B6',
      '1 carton with no contents: B7',
      expect.stringContaining('2 photos not on this phone'),
    ]);
    expect(warnings.filter(({ blocks }) => blocks)).toHaveLength(1);
    expect(() => move.prepare({ purpose: 'inventory' })).toThrow(
      'Used twice: B7',
    );
  });

  test('the signer is told of characters that the font lacks', () => {
    expect(
      unprintableNotice(['Nguye\u0302\u0303n', 'Παππάς\nЖуков']),
    ).toBeNull();
    expect(
      unprintableCharacters({ lines: [{ name: 'ქ 王 vase 🏺 𓀀' }] }),
    ).toEqual(['ქ', '𓀀']);
    expect(unprintableNotice('ქ')).toContain('[U+10E5]');
  });
});

describe('the server’s check', () => {
  const honest = () => {
    const { move, request } = pickupWithLoss();
    move.sign(request);
    return lastChange(move);
  };

  const rehash = (change, rewrite) => {
    const [document] = change.fields.documents;
    const text = rewrite(change.snapshots[document.contentHash]);
    delete change.snapshots[document.contentHash];
    document.contentHash = sha256(text);
    change.snapshots[document.contentHash] = text;
  };

  test('an honest sitting passes', () => {
    const change = honest();
    expect(checkSitting(change)).toEqual(change.fields);
  });

  test.each([
    ['no snapshots', c => delete c.snapshots, 'lacks "snapshots"'],
    [
      'an edited text',
      c => (c.snapshots[c.fields.documents[0].contentHash] += ' '),
      'content hash',
    ],
    [
      'an edited text with a new hash',
      c => rehash(c, text => text.replace('Chair', 'Stool')),
      'seal',
    ],
    [
      'a text that is not canonical',
      c => rehash(c, text => `${text} `),
      'canonical',
    ],
    [
      'an unknown version',
      c => rehash(c, text => text.replace('"version":2', '"version":3')),
      'version',
    ],
    [
      'another signer',
      c => (c.fields.signatures[0].signerName = 'Eve'),
      'seal',
    ],
    ['one signature', c => c.fields.signatures.splice(1, 1), 'Both parties'],
    [
      'other checks',
      c => (c.fields.handOff.checks[0].result = 'present'),
      'handOff',
    ],
    ['another custodian', c => (c.fields.handOff.toUserId = 'ben'), 'handOff'],
    ['another shipment', c => (c.fields.shipmentId = 'other'), 'shipmentId'],
    [
      'a dropped report',
      c => c.fields.documents.pop(),
      'document of the sitting is missing',
    ],
  ])('%s is refused', (_, tamper, message) => {
    const change = honest();
    tamper(change);
    expect(() => checkSitting(change)).toThrow(message);
  });
});

test('a file name keeps the customer’s letters and nothing unsafe', () => {
  const shipment = {
    number: '../AB/1',
    customerName: 'Đỗ O’Brien "; rm',
    source: 'training',
  };
  expect(
    documentFileName(shipment, {
      id: '7f3a9',
      title: 'Hand-off receipt: delivery',
    }),
  ).toBe('TRAINING_AB-1_Đỗ-OBrien-rm_Hand-off-receipt-delivery_7f3a.pdf');
});
