import fc from 'fast-check';
import { limits } from '../../src/domain/limits.js';
import { createSeenDescriber } from '../../src/domain/merge/describeSeen.js';
import { applyChange, mergeCopies } from '../../src/domain/merge/index.js';
import { changedFields } from '../../src/domain/records/edits.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';
import {
  addRoom,
  removeRoom,
  renameRoom,
  roomsOfJob,
} from '../../src/domain/rooms/index.js';
import {
  at,
  change,
  newDamage,
  newItem,
  newOrder,
  newPhoto,
  newRoll,
} from '../support/backendFixtures.js';
import { createFakeStore } from '../support/fakeBackendStore.js';

const users = ['ana', 'ben', 'cy'].map(id => ({
  id,
  orgId: 'org',
  role: 'admin',
}));
const [ana, ben] = users;
const NOW = Date.UTC(2027, 0, 1);

// Sends each change as its author, and again whatever is told to wait.
const deliver = async (store, sent) => {
  const queue = [...sent];
  while (queue.length > 0) {
    const next = queue.shift();
    const { results } = await store.push(next.user, [next.change]);
    expect([200, 424]).toContain(results[0].status);
    if (results[0].status === 424) {
      queue.push(next);
    }
  }
  return store;
};

const newStore = () => createFakeStore(() => NOW);

const readJob = store => {
  const contents = createRecordSet();
  store
    .changedSince({ since: 0 })
    .forEach(({ type, record }) => contents.put(type, record));
  return { shipment: contents.get('shipments', 'job'), contents };
};

const set = (type, id, fields) => [{ type, id, fields }];
const make = ({ type, recordId, fields }) => set(type, recordId, fields);
const pickRoom = (job, n) =>
  roomsOfJob(job)[n % roomsOfJob(job).length] ?? 'Den';
const ROOMS = ['Den', 'Attic', 'Study'];

const deeds = [
  (job, n) => set('items', 'item', { name: `Name ${n}`, notes: `Note ${n}` }),
  (job, n) => set('shipments', 'job', { notes: `Note ${n}` }),
  (job, n) => set('items', 'item', { deleted: n % 3 > 0 }),
  (job, n) => set('damages', 'damage', { deleted: n % 3 > 0 }),
  (job, n) => set('shipments', 'job', { deleted: n % 3 > 0 }),
  (job, n, id) => make(newPhoto(id)),
  (job, n, id) => make(newDamage(id)),
  (job, n, id) => make(newItem(id, { room: pickRoom(job, n) })),
  (job, n) => set('items', 'item', { room: ROOMS[n % 3] }),
  (job, n) => addRoom(job, ROOMS[n % 3]),
  (job, n) => removeRoom(job, pickRoom(job, n)),
  (job, n) => renameRoom(job, pickRoom(job, Math.floor(n / 4)), ROOMS[n % 3]),
  (job, n) =>
    set('shipments', 'job', {
      assignedUserIds: users.slice(n % 3, n % 4).map(({ id }) => id),
    }),
];

const attempt = deed => {
  try {
    return deed();
  } catch (error) {
    expect(error.name).toBe('RuleError');
    return [];
  }
};

// Three phones with any clocks work apart, and now and then pass on their work.
const play = async steps => {
  const all = [newOrder('job'), newItem('item'), newDamage('damage')].map(
    one => ({ change: one, user: ana }),
  );
  const phones = [];
  for (const user of users) {
    phones.push({
      user,
      known: [...all],
      store: await deliver(newStore(), all),
    });
  }
  for (const [step, { who, deed, n, hears, seconds }] of steps.entries()) {
    const { user, known, store } = phones[who];
    const heard = (phones[hears]?.known ?? []).filter(
      one => !known.includes(one),
    );
    known.push(...heard);
    await deliver(store, heard);
    for (const edit of attempt(() =>
      deeds[deed](readJob(store), n, `new-${step}`),
    )) {
      const { shipment, contents } = readJob(store);
      const record = contents.get(edit.type, edit.id);
      const fields = changedFields(record, edit);
      const seen = createSeenDescriber(contents)(shipment, record, {
        ...edit,
        fields,
      });
      const made = {
        change: { ...change(edit.type, edit.id, fields, seconds), seen },
        user,
      };
      all.push(made);
      known.push(made);
      await deliver(store, [made]);
    }
  }
  return all;
};

const upTo = max => fc.nat({ max });
const stories = fc.array(
  fc.record({
    who: upTo(2),
    deed: upTo(deeds.length - 1),
    n: upTo(47),
    hears: upTo(7),
    seconds: fc.integer({ min: 1, max: 12 }),
  }),
  { minLength: 6, maxLength: 24 },
);

// A lone first version says nothing, and a status never moves back.
const listRecords = store =>
  Object.fromEntries(
    store
      .changedSince({ since: 0 })
      .map(({ record: { contentsAt, versions = {}, ...record } }) => [
        record.id,
        {
          ...record,
          versions: Object.fromEntries(
            Object.entries(versions).filter(([, list]) => list.length > 1),
          ),
        },
      ]),
  );

test('the result does not depend on route, order or repeats', () =>
  fc.assert(
    fc.asyncProperty(stories, fc.gen(), async (steps, generate) => {
      const all = await play(steps);
      const shuffled = generate(fc.shuffledSubarray, [...all, ...all], {
        minLength: all.length * 2,
      });
      expect(listRecords(await deliver(newStore(), shuffled))).toEqual(
        listRecords(await deliver(newStore(), all)),
      );
    }),
    { seed: 20270106, numRuns: 100 },
  ));

describe('one record', () => {
  const sofa = () =>
    applyChange(null, { ...newItem('item', { notes: '' }), seen: {} }, ana);
  const edit = (record, fields, seconds) => ({
    ...change('items', 'item', fields, seconds),
    seen: createSeenDescriber(createRecordSet())(null, record, {
      type: 'items',
      fields,
    }),
  });

  test('a change that it holds, or its own making, leaves it alone', () => {
    const renaming = edit(sofa(), { name: 'Desk' }, 1);
    const desk = applyChange(sofa(), renaming, ben);
    expect(applyChange(desk, renaming, ben)).toBe(desk);
    expect(applyChange(desk, { ...newItem('item'), seen: {} }, ana)).toBe(desk);
    expect(applyChange(desk, newItem('item'), ana)).toBe(desk);
  });

  test('an edit beats what its author saw, whatever the clocks say', () => {
    const ahead = applyChange(
      sofa(),
      edit(sofa(), { name: 'Ahead' }, 900),
      ana,
    );
    expect(
      applyChange(ahead, edit(ahead, { name: 'Seen it' }, 5), ben).name,
    ).toBe('Seen it');
  });

  test('two copies merge into what all their changes give', () => {
    const mine = edit(sofa(), { name: 'Mine', notes: 'A' }, 2);
    const theirs = edit(sofa(), { name: 'Theirs', room: 'Den' }, 1);
    const [a, b] = [
      applyChange(sofa(), mine, ana),
      applyChange(sofa(), theirs, ben),
    ];
    expect(mergeCopies('items', a, b)).toEqual(applyChange(a, theirs, ben));
    expect(mergeCopies('items', b, a)).toEqual(applyChange(a, theirs, ben));
  });

  test('keeps its first and its latest values, however often it is edited', () => {
    let record = sofa();
    for (let n = 1; n <= 500; n += 1) {
      record = applyChange(record, edit(record, { name: `Name ${n}` }, n), ben);
    }
    const values = record.versions.name.map(({ value }) => value);
    expect(values).toHaveLength(limits.versionsPerField + 1);
    expect([values[0], values.at(-1), record.name]).toEqual([
      'Dresser',
      'Name 500',
      'Name 500',
    ]);
  });

  test('that is a roll is the same whether or not a skipped move arrived', () => {
    const roll = applyChange(null, { ...newRoll('roll'), seen: {} }, ana);
    const move = (nextNo, seenId) => ({
      ...change('tagRolls', 'roll', { nextNo }, nextNo),
      seen: { versions: { nextNo: [seenId] } },
    });
    const skipped = move(2, 'first-ana');
    const last = move(3, skipped.id);
    expect(applyChange(roll, last, ana)).toEqual(
      applyChange(applyChange(roll, skipped, ana), last, ana),
    );
  });

  test('of 0.2.0 keeps its stamps against an unsent change of 0.2.0', () => {
    const stored = {
      ...sofa(),
      name: 'Later',
      updatedAt: at(9),
      updatedBy: 'ben',
    };
    const merged = applyChange(
      stored,
      change('items', 'item', { name: 'Earlier' }, 3),
      ana,
      { name: at(9) },
    );
    expect(merged.name).toBe('Later');
    expect(merged.versions.name).toMatchObject([
      { value: 'Earlier', by: 'ana' },
      { value: 'Later', by: 'ben' },
    ]);
  });
});
