import fc from 'fast-check';
import { newId } from '../../src/domain/ids.js';
import {
  at,
  change,
  newDamage,
  newItem,
  newOrder,
  newPhoto,
} from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

const idsIn = records => records.map(record => record.id);

describeBothBackends(world => {
  beforeEach(() => world.packer.send(newOrder('job')));

  const push = (...changes) => world.packer.push({ changes, omitMade: true });

  test('a new record comes back unless the sender asks to omit it', async () => {
    const whole = await world.packer.send(newItem('first'));
    expect(idsIn(whole.items)).toEqual(['first']);
    expect(whole.results[0].made).toBeUndefined();

    const sent = newItem('second');
    const brief = await push(sent);
    expect(brief.items).toEqual([]);
    expect(brief.results).toEqual([{ id: sent.id, status: 200, made: true }]);
    expect(brief.shipments).toMatchObject([{ itemCount: 2 }]);

    // By the time of a repeat, someone else may have edited it.
    const repeat = await push(sent);
    expect(idsIn(repeat.items)).toEqual(['second']);
    expect(repeat.results[0].made).toBeUndefined();
  });

  test('each named record comes back, or is just what its change made', async () => {
    const deeds = [
      ids => newItem(ids.items),
      ids => newDamage(ids.damages, { itemId: ids.items }),
      ids => newPhoto(ids.photos, { ownerId: ids.damages }),
      ids => change('items', ids.items, { name: 'Desk' }, 1),
      ids => change('items', ids.items, { quantity: 0 }, 1),
      ids => change('items', ids.items, { name: 'Overtaken' }, -1),
    ];
    const seen = { made: 0, returned: 0 };

    const holdsFor = async chosen => {
      const ids = { items: newId(), damages: newId(), photos: newId() };
      const changes = chosen.map(deed => deed(ids));
      const reply = await push(...changes);
      const stored = await world.driver.pull({ shipment: 'job' });
      changes.forEach(({ type, recordId, fields }, index) => {
        const find = lists => lists[type].find(({ id }) => id === recordId);
        if (reply.results[index].made) {
          seen.made += 1;
          expect(find(reply)).toBeUndefined();
          expect(find(stored)).toMatchObject({ ...fields, updatedAt: at(0) });
          expect(find(stored).photoIds ?? []).toEqual([]);
        } else {
          seen.returned += 1;
          expect(find(reply)).toEqual(find(stored));
        }
      });
    };

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.subarray(deeds),
          fc.array(fc.constantFrom(...deeds), { maxLength: 6 }),
        ),
        holdsFor,
      ),
      { seed: 7, numRuns: 120 },
    );
    expect(Math.min(seen.made, seen.returned)).toBeGreaterThan(10);
  });
});
