import fc from 'fast-check';
import { defaultFields } from '../../src/domain/records/types.js';
import {
  change,
  newDamage,
  newItem,
  newOrder,
  newPhoto,
} from '../support/backendFixtures.js';
import { createFakeStore } from '../support/fakeBackendStore.js';

const user = { id: 'ana', orgId: 'org', role: 'driver' };
const NOW = Date.UTC(2027, 0, 1);
const settings = { seed: 20270106, numRuns: 150 };

const itemIds = ['item', 'second', 'third'];

const creations = () => [
  newOrder('job'),
  ...itemIds.map(id => newItem(id)),
  newDamage('damage'),
  newPhoto('a'),
  newPhoto('b'),
];

const word = fc.constantFrom('Desk', 'Sofa', 'Den', 'Attic');
const editOf = (type, ids, fields) =>
  fc.tuple(
    fc.constant(type),
    fc.constantFrom(...ids),
    fc.record(fields, { requiredKeys: [] }),
  );

// Each edit has a stamp of its own, so the right result is one and only one.
const histories = fc
  .array(
    fc.oneof(
      editOf('items', itemIds, {
        name: word,
        room: word,
        deleted: fc.boolean(),
      }),
      editOf('photos', ['a', 'b'], { deleted: fc.boolean() }),
      editOf('shipments', ['job'], { customerName: word, notes: word }),
    ),
    { maxLength: 25 },
  )
  .map(edits => [
    ...creations(),
    ...edits.map((edit, index) => change(...edit, index + 1)),
  ]);

// A history, and any order of it with repeats, cut into batches.
const deliveries = histories.chain(changes =>
  fc.record({
    changes: fc.constant(changes),
    order: fc.shuffledSubarray([...changes, ...changes], {
      minLength: changes.length * 2,
    }),
    size: fc.integer({ min: 1, max: 12 }),
  }),
);

// As a phone does, sends again whatever is told to wait.
const deliver = async (changes, size, afterBatch) => {
  const store = createFakeStore(() => NOW);
  const queue = [...changes];
  while (queue.length > 0) {
    const batch = queue.splice(0, size);
    const { results } = await store.push(user, batch);
    queue.push(...batch.filter((_, index) => results[index].status === 424));
    afterBatch?.(store);
  }
  return store;
};

const recordsOf = store =>
  Object.fromEntries(
    store
      .changedSince({ since: 0 })
      .map(({ record: { contentsAt, ...record } }) => [record.id, record]),
  );

test('the result does not depend on order, repeats or batches', () =>
  fc.assert(
    fc.asyncProperty(deliveries, async ({ changes, order, size }) => {
      expect(recordsOf(await deliver(order, size))).toEqual(
        recordsOf(await deliver(changes, 1)),
      );
    }),
    settings,
  ));

test('each field holds its latest value, and the history holds them all', () =>
  fc.assert(
    fc.asyncProperty(deliveries, async ({ changes, order, size }) => {
      const store = await deliver(order, size);
      const expected = {};
      for (const { id, type, recordId, fields } of changes) {
        const defaults = expected[recordId] ? {} : defaultFields[type];
        expected[recordId] = { ...expected[recordId], ...fields };
        expect(store.history.get(id).fields).toEqual({
          ...defaults,
          ...fields,
        });
      }
      const records = recordsOf(store);
      const live = ids => ids.filter(id => !expected[id].deleted);
      expect(records).toMatchObject(expected);
      expect(records.job.itemCount).toBe(live(itemIds).length);
      expect(records.damage.photoIds).toEqual(live(['a', 'b']));
    }),
    settings,
  ));

test('a phone that follows the cursor and contentsAt has every record', () =>
  fc.assert(
    fc.asyncProperty(deliveries, async ({ order, size }) => {
      const copy = new Map();
      const cursors = { directory: 0, contents: 0 };
      const follow = (store, feed, query) => {
        for (const row of store.changedSince({
          ...query,
          since: cursors[feed],
        })) {
          expect(row.seq).toBeGreaterThan(cursors[feed]);
          cursors[feed] = row.seq;
          copy.set(row.record.id, row.record);
        }
      };
      const server = await deliver(order, size, store => {
        follow(store, 'directory', { scope: 'directory' });
        if (copy.get('job')?.contentsAt > cursors.contents) {
          follow(store, 'contents', { shipment: 'job' });
        }
      });
      const all = server.changedSince({ since: 0 });
      expect(copy).toEqual(
        new Map(all.map(({ record }) => [record.id, record])),
      );
    }),
    settings,
  ));
