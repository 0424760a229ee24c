import fc from 'fast-check';
import { catalog, searchCatalog } from '../../src/domain/catalog/index.js';
import {
  changeDamage,
  damagesIn,
  startDamageForm,
} from '../../src/domain/inventory/damageForm.js';
import {
  blankDamage,
  checkDamage,
} from '../../src/domain/inventory/damages.js';
import { blankForm, withEntry } from '../../src/domain/inventory/itemForm.js';
import {
  deleteItemEdits,
  newItemEdits,
  restoreItemEdits,
  undoItemEdits,
} from '../../src/domain/inventory/items.js';
import { nameWithTypedWords } from '../../src/domain/inventory/naming.js';
import { tilesFor, withPick } from '../../src/domain/inventory/suggestions.js';
import { applyEdit, changedFields } from '../../src/domain/records/edits.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';
import { isContentType } from '../../src/domain/records/types.js';

const user = { id: 'ana', orgId: 'alder', role: 'packer' };
const entryOf = id => catalog.find(entry => entry.id === id);
const formOf = (id, more) => ({
  ...withEntry(blankForm(), entryOf(id)),
  ...more,
});

const createJob = () => {
  const roll = { prefix: 'B', startNo: 0, nextNo: 0, endNo: 5000 };
  const job = {
    shipment: { id: 's', rooms: [] },
    directory: createRecordSet({
      tagRolls: [{ id: 'r', shipmentId: 's', ...roll }],
    }),
    contents: createRecordSet(),
  };
  const stamp = { updatedAt: '2027-01-06T09:00:00.000Z', user };
  const apply = edits => {
    for (const edit of edits) {
      const set = isContentType(edit.type) ? job.contents : job.directory;
      const old = set.get(edit.type, edit.id);
      const fields = changedFields(old, edit);
      set.put(edit.type, applyEdit(old, { ...edit, fields }, stamp));
    }
    return edits.filter(edit => edit.type === 'items').map(edit => edit.id);
  };
  const add = form => apply(newItemEdits(job, user, form));
  return { job, apply, add, items: () => job.contents.all('items') };
};

test.each([
  ['dress', 'dresser-double', 'Dresser, double'],
  ['old oak nightstand', 'nightstand', 'Nightstand (old oak)'],
  ['An old oak night stand.', 'nightstand', 'Nightstand (old oak)'],
  ['nitestand', 'nightstand', 'Nightstand'],
  ['table end', 'table-end', 'Table, end'],
  ['end tbls', 'table-end', 'Table, end'],
  ['55 inch tv', 'tv-40-to-59-in', 'TV, 40 to 59 in (55 inch)'],
  ['grandma’s couch', 'sofa-3-cushion', 'Sofa, 3 cushion (grandma’s)'],
  ['nightstand 床头柜', 'nightstand', 'Nightstand (床头柜)'],
])(
  'a pick after typing "%s" keeps what the entry does not say',
  (typed, id, name) => {
    expect(nameWithTypedWords(entryOf(id), typed, searchCatalog)).toBe(name);
  },
);

test('a pick fills an empty room, and leaves a chosen one', () => {
  const guessed = formOf('nightstand');
  expect(guessed.room).toBe(entryOf('nightstand').defaultRoom);
  expect(withEntry(guessed, entryOf('refrigerator')).room).toBe('Kitchen');
  const carried = blankForm({ room: 'Attic' });
  expect(withEntry(carried, entryOf('refrigerator')).room).toBe('Attic');
});

test('high value from one pick does not pass to the next, unless declared', () => {
  const valuable = formOf(catalog.find(entry => entry.highValue).id);
  expect(valuable.highValue).toBe(true);
  expect(withEntry(valuable, entryOf('desk')).highValue).toBe(false);
  const declared = formOf('crib', { highValue: true });
  expect(withEntry(declared, entryOf('desk')).highValue).toBe(true);
});

test('parts become linked tags, and a damage goes on the part that it names', () => {
  const { job, add, items } = createJob();
  const { parts, cubicFeet } = entryOf('bed-queen');
  const torn = { ...blankDamage(), conditionCodes: ['T'], part: 'mattress' };
  add(formOf('bed-queen', { parts, damages: [torn] }));

  expect(items().map(item => [item.tagLabel, item.partNo])).toEqual(
    parts.map((part, at) => [`B${at}`, at + 1]),
  );
  expect(new Set(items().map(item => item.setId)).size).toBe(1);
  expect(items().reduce((sum, item) => sum + item.cubicFeet, 0)).toBe(
    cubicFeet,
  );
  const [{ itemId }] = job.contents.all('damages');
  expect(job.contents.get('items', itemId).name).toBe('Bed, queen: mattress');
});

test('parts are numbered again after a deletion, until they are signed for', () => {
  const { job, apply, add, items } = createJob();
  const parts = ['top', 'base', 'leaf'];
  const [top, base] = add(formOf('bed-queen', { parts }));
  const numbers = () =>
    items().map(item => [item.partNo, item.partCount].join('/'));

  apply(deleteItemEdits(job, [base]));
  expect(numbers()).toEqual(['1/2', '2/2']);
  apply(deleteItemEdits(job, [top]));
  expect(numbers()).toEqual(['/']);
  apply(restoreItemEdits(job, user, [base, top]));
  expect(numbers()).toEqual(['1/3', '2/3', '3/3']);

  job.contents.put('documents', { id: 'd', locksItems: true });
  apply(deleteItemEdits(job, [base]));
  expect(numbers()).toEqual(['1/3', '3/3']);
});

test('several lines share the quantity, and not the serial', () => {
  const { add, items } = createJob();
  add(formOf('monitor', { lines: 3, quantity: 2, serial: 'X1' }));
  expect(items().map(item => [item.quantity, item.serial])).toEqual([
    [2, 'X1'],
    [2, ''],
    [2, ''],
  ]);
});

test('item 2,001, quantity 100 and photo 7 are refused', () => {
  const { add } = createJob();
  const photos = Array.from({ length: 7 }, (_, at) => ({ id: `p${at}` }));
  expect(() => add(formOf('desk', { quantity: '100' }))).toThrow(
    'Quantity must be a whole number from 1 to 99',
  );
  expect(() => add(formOf('desk', { photos }))).toThrow('At most 6 photos');
  add(formOf('desk', { lines: 1999 }));
  expect(() => add(formOf('desk', { lines: 2 }))).toThrow('at most 2,000');
  add(formOf('desk'));
  expect(() => add(formOf('desk'))).toThrow('at most 2,000 items');
});

test('a barcode belongs to one item', () => {
  const { add } = createJob();
  add(formOf('desk', { barcode: '4006381333931' }));
  expect(() => add(formOf('crib', { barcode: '4006381333931' }))).toThrow(
    'Tag in use by Desk',
  );
});

test('saves and undos in any order leave the tags in an unbroken run', () => {
  const steps = fc.array(fc.integer({ min: 0, max: 4 }), { maxLength: 20 });
  fc.assert(
    fc.property(steps, counts => {
      const { job, apply, add, items } = createJob();
      const batches = [];
      for (const lines of counts) {
        if (lines > 0) {
          batches.push(add(formOf('desk', { lines })));
        } else if (batches.length > 0) {
          apply(undoItemEdits(job, batches.pop()));
        }
      }
      expect(items().map(item => item.tagNo)).toEqual(
        batches.flat().map((_, at) => at),
      );
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('tiles offer the usual furniture, then what was picked lately', () => {
  const picks = withPick([], formOf('treadmill'));
  const ids = tilesFor('Bedroom 2', picks, entryOf).map(entry => entry.id);
  expect(ids[0]).toBe('nightstand');
  expect(ids.slice(0, 10)).toContain('treadmill');
  expect(new Set(ids).size).toBe(ids.length);
});

describe('the damage form', () => {
  test('a line gives one damage a spot, and a photo taken first stays', () => {
    const form = startDamageForm();
    const damages = damagesIn({
      ...changeDamage(form, form.openId, () => ({ photos: [{ id: 'p' }] })),
      line: 'scratched top left front and a chip on the right rear leg',
    });
    expect(damages).toMatchObject([
      { conditionCodes: ['SC'], photos: [{ id: 'p' }] },
      { conditionCodes: ['CH'], locationCodes: ['right', 'rear', 'leg'] },
    ]);
  });

  test('a denial records nothing, and a place alone is no damage', () => {
    expect(damagesIn({ ...startDamageForm(), line: 'No scratches' })).toEqual(
      [],
    );
    expect(() =>
      checkDamage({ ...blankDamage(), locationCodes: ['top'] }),
    ).toThrow('Say what the damage is');
  });
});
