import fc from 'fast-check';
import { ana, ben, createMove } from '../../server/demo/sample/move.js';
import { lineOfCode } from '../../src/domain/custody/checkOff/codes.js';
import { followChecklist } from '../../src/domain/custody/checkOff/liveChecklist.js';
import {
  addExtra,
  buildChecklist,
  currentHandOff,
  findingEdits,
  checkItem,
  markRestPresent,
  matchExtra,
  markRestStaying,
  uncheckItem,
} from '../../src/domain/custody/index.js';
import { isOutstanding } from '../../src/domain/custody/line.js';
import {
  blankDamage,
  listDamages,
} from '../../src/domain/inventory/damages.js';
import { RuleError } from '../../src/domain/errors/index.js';
import { furnish } from '../support/smallHouse.js';

const TAGS = ['B1', 'B2', 'B6', 'B7', 'B8', 'B9'];

// A delivery, after a pickup at which B9 was missing.
const atDelivery = () => {
  const move = createMove();
  furnish(move);
  const handOffId = move.start('pickup', { kind: 'crew', userId: ben.id });
  move.check('B9', { result: 'missing' });
  move.save(markRestPresent(move.job, { handOffId }));
  move.sign({ purpose: 'handOff', handOffId });
  move.start('delivery', { kind: 'customer' });
  return { move, job: move.job, handOff: currentHandOff(move.job) };
};

const steps = {
  tap: checkItem,
  scan: (job, at, user) => checkItem(job, { ...at, method: 'scanned' }, user),
  miss: (job, at, user) => checkItem(job, { ...at, result: 'missing' }, user),
  short: (job, at, user) => checkItem(job, { ...at, shortBy: 1 }, user),
  undo: uncheckItem,
  stay: (job, at, user) =>
    checkItem(job, { ...at, staying: 1, stayReason: 'storage' }, user),
  leave: (job, at) => markRestStaying(job, { ...at, stayReason: 'nextTruck' }),
  rest: (job, at) => markRestPresent(job, { ...at, room: 'Living room' }),
  damage: (job, at, user) =>
    findingEdits(
      job,
      { ...at, damages: [{ ...blankDamage(), note: 'Bent' }] },
      user,
    ),
  mend: (job, at, user) =>
    findingEdits(
      job,
      {
        ...at,
        damages: [],
        before: listDamages(job, at.itemId, at.handOffId),
      },
      user,
    ),
  extra: (job, at) => addExtra(job, { ...at, description: 'Box' }),
  match: (job, at) =>
    job.contents
      .all('extras')
      .slice(-1)
      .flatMap(({ id }) => matchExtra(job, { ...at, extraId: id, count: 1 })),
  move: (job, { itemId }) => [
    { type: 'items', id: itemId, fields: { room: 'Garage' } },
  ],
};

test('the live checklist always equals one worked out afresh', () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(steps)),
    fc.constantFrom(...TAGS),
    fc.constantFrom(ana, ben),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: 'max' }), script => {
      const { move, job, handOff } = atDelivery();
      const live = followChecklist(job, handOff);
      live.watch();
      for (const [name, itemId, user] of script) {
        move.user = user;
        try {
          move.save(
            steps[name](job, { handOffId: handOff.id, itemId }, move.user),
          );
        } catch (error) {
          expect(error).toBeInstanceOf(RuleError);
        }
        live.refresh();
        const { lines, extras, counts } = live.whole();
        expect({ lines, extras, counts }).toEqual(buildChecklist(job, handOff));
        expect(live.outstandingIn({ room: 'Living room' })).toBe(
          lines
            .filter(isOutstanding)
            .filter(({ item }) => item.room === 'Living room').length,
        );
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('a check leaves the listing and every other line as they were', () => {
  const { move, job, handOff } = atDelivery();
  const live = followChecklist(job, handOff);
  live.watch();
  const before = live.whole();
  move.check('B2');
  expect(live.refresh()).toBe(true);
  const after = live.whole();
  expect(after.listing).toBe(before.listing);
  expect(after.lines.filter(line => !before.lines.includes(line))).toEqual([
    live.line('B2'),
  ]);
  expect(live.refresh()).toBe(false);
});

test('a write made before watching began is not missed', () => {
  const { move, job, handOff } = atDelivery();
  const live = followChecklist(job, handOff);
  move.check('B2');
  live.watch();
  live.refresh();
  expect(live.line('B2').result).toBe('present');
});

test('a scanned piece stays scanned when it is tapped or damaged', () => {
  const { move, job, handOff } = atDelivery();
  for (const name of ['scan', 'tap', 'damage']) {
    move.save(
      steps[name](job, { handOffId: handOff.id, itemId: 'B2' }, move.user),
    );
  }
  expect(lineOfCode(job, handOff, 'B2')).toMatchObject({
    result: 'damaged',
    method: 'scanned',
  });
});

describe('a code', () => {
  test('finds a received piece whose line was deleted', () => {
    const { move, job, handOff } = atDelivery();
    move.edit('items', 'B8', { deleted: true });
    expect(lineOfCode(job, handOff, 'b8').item.id).toBe('B8');
  });

  test('finds the unseen one of two pieces with one tag', () => {
    const { move, job, handOff } = atDelivery();
    move.addItem('B8', { id: 'twin' });
    move.check(lineOfCode(job, handOff, 'B8').item.id);
    expect(lineOfCode(job, handOff, 'B8').result).toBeNull();
  });

  test('with no prefix must fit only one piece', () => {
    const { move, job, handOff } = atDelivery();
    move.addRoll('G');
    move.addItem('G8');
    expect(lineOfCode(job, handOff, '7').item.id).toBe('B7');
    expect(() => lineOfCode(job, handOff, '8')).toThrow('Which one: B8 or G8?');
  });
});
