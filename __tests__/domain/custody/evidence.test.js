import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import { followChecklist } from '../../../src/domain/custody/checkOff/liveChecklist.js';
import {
  addExtra,
  currentHandOff,
  itemTimeline,
  checkItem,
  markRestPresent,
  matchExtra,
  removeExtra,
  uncheckItem,
} from '../../../src/domain/custody/index.js';
import { writeClaimFile } from '../../../src/domain/documents/claimFile.js';
import {
  checkSitting,
  signingWarnings,
} from '../../../src/domain/documents/index.js';
import { listOf, toBen } from '../../support/custody.js';
import { inEnglish } from '../../support/phrases.js';

const toCustomer = { kind: 'customer' };

const loaded = (prepare = () => {}) => {
  const move = createMove();
  ['B1', 'B2'].forEach(tag => move.addItem(tag));
  move.addItem('B3', { quantity: 4 });
  prepare(move);
  move.sign({ purpose: 'inventoryAndPickup' });
  return move;
};

// Signs the open hand-off, and gives its snapshots by kind.
const finish = move => {
  const handOffId = currentHandOff(move.job).id;
  move.save(markRestPresent(move.job, { handOffId }));
  const signed = move.sign({ purpose: 'handOff', handOffId });
  checkSitting(move.changes[move.changes.length - 1]);
  return Object.fromEntries(
    signed.map(({ document }) => [
      document.kind,
      inEnglish(move.snapshots[document.contentHash]),
    ]),
  );
};

describe('a bulk mark', () => {
  test('stays through a deliberate check, and an uncheck clears both', () => {
    const move = loaded();
    const piece = { handOffId: move.start('transfer', toBen), itemId: 'B1' };
    const live = followChecklist(move.job, currentHandOff(move.job));
    live.watch();
    const resultAfter = edits => {
      move.save(edits);
      live.refresh();
      expect(live.line('B1')).toEqual(listOf(move).lines[0]);
      return live.line('B1').result;
    };
    expect(resultAfter(markRestPresent(move.job, piece))).toBe('present');
    expect(
      resultAfter(checkItem(move.job, { ...piece, result: 'missing' }, ana)),
    ).toBe('missing');
    expect(resultAfter(uncheckItem(move.job, piece, ana))).toBeNull();
  });

  test('that was signed for shows the word that came too late', () => {
    const move = loaded();
    const handOffId = move.start('transfer', toBen);
    const late = checkItem(
      move.job,
      {
        handOffId,
        itemId: 'B1',
        result: 'missing',
      },
      ben,
    );
    finish(move);
    move.user = ben;
    move.save(late);
    expect(itemTimeline(move.job, 'B1').slice(-2)).toMatchObject([
      { title: 'Transfer', result: 'present', by: ana.name },
      {
        title: 'Marked missing on another phone, not on the receipt',
        by: ben.name,
      },
    ]);
  });
});

describe('an extra piece with no match', () => {
  const transferred = () => {
    const move = loaded();
    const handOffId = move.start('transfer', toBen);
    move.check('B1', { result: 'missing' });
    move.save(addExtra(move.job, { handOffId, description: 'Rake' }));
    finish(move);
    return move;
  };

  test('is listed at each later hand-off, and not on a found-later receipt', () => {
    const move = transferred();
    move.start('transfer', toBen, { followUp: true });
    move.check('B1');
    expect(finish(move).handoff_receipt.handOff.extras).toEqual([]);
    for (const [event, to] of [
      ['transfer', { kind: 'crew', userId: ana.id }],
      ['delivery', toCustomer],
    ]) {
      move.start(event, to);
      expect(finish(move).exception.exceptions.extras).toEqual([
        {
          id: expect.any(String),
          description: 'Rake (first logged at the transfer)',
        },
      ]);
    }
  });

  test('can be matched later', () => {
    const move = transferred();
    const handOffId = move.start('delivery', toCustomer);
    const [{ id: extraId }] = listOf(move).extras;
    move.save(matchExtra(move.job, { handOffId, extraId, itemId: 'B1' }));
    expect(listOf(move).extras).toHaveLength(1);
    const { handoff_receipt: receipt, exception } = finish(move);
    expect(receipt.handOff.counts.found).toBe(1);
    expect(exception).toBeUndefined();
  });

  test('is reported once if its holder does not hand it over', () => {
    const move = transferred();
    const handOffId = move.start('transfer', { kind: 'crew', userId: ana.id });
    const extraId = listOf(move).extras[0].id;
    move.save(removeExtra(move.job, { handOffId, extraId }));
    expect(finish(move).exception.exceptions.extras).toMatchObject([
      {
        description: 'Not handed over: Rake (first logged at the transfer)',
        withheld: true,
      },
    ]);
    move.start('delivery', toCustomer);
    expect(finish(move).handoff_receipt.handOff.extras).toEqual([]);
  });
});

test('a shortage is charged to the holder only as far as it is new', () => {
  const move = loaded();
  move.start('transfer', toBen);
  move.check('B3', { shortBy: 1 });
  finish(move);
  move.start('delivery', toCustomer);
  move.check('B3', { shortBy: 2 });
  expect(finish(move).exception.exceptions.missing).toMatchObject([
    { finding: '2 of 4 short (1 already short before)', custody: ben.name },
  ]);
  move.start('delivery', toCustomer, { followUp: true });
  expect(() => move.check('B3', { shortBy: 3 })).toThrow('covers only the 2');
});

describe('origin damage that changes after signing', () => {
  const altered = () => {
    const move = loaded(({ addDamage, edit }) => {
      addDamage('B1', { id: 'slip', conditionCodes: ['D'] });
      edit('damages', 'slip', { deleted: true });
      addDamage('B1', { id: 'scratch', conditionCodes: ['SC'] });
      addDamage('B2', { id: 'chip', conditionCodes: ['CH'] });
    });
    move.edit('damages', 'scratch', { deleted: true });
    move.sign({ purpose: 'changes' });
    move.edit('damages', 'chip', { conditionCodes: ['BR'] });
    return move;
  };

  test('stays in the timeline, unlike a slip', () => {
    const steps = itemTimeline(altered().job, 'B1').map(
      ({ title, damages }) => [
        title,
        damages.flatMap(damage => damage.conditionCodes),
      ],
    );
    expect(steps).toEqual([
      ['Listed', ['SC']],
      ['Pickup', []],
      ['Damage removed after signing', ['SC']],
    ]);
  });

  test('is in the claim file as it was signed', async () => {
    const { job, snapshots, tick } = altered();
    const chunks = [];
    await writeClaimFile(job, {
      snapshots,
      now: tick(),
      readPdf: () => null,
      readPhoto: () => null,
      write: bytes => chunks.push(bytes),
    });
    const csv = strFromU8(unzipSync(Buffer.concat(chunks))['item-history.csv']);
    const changes = Papa.parse(csv, { header: true })
      .data.filter(row => row['As signed'])
      .map(row => [row.Event, row['As signed'], row['Changed to']]);
    expect(changes).toEqual([
      ['Changed after signing: damage', 'Scratched', ''],
      ['Changed after signing, not signed for: damage', 'Chipped', 'Broken'],
    ]);
  });
});

test('a mistyped tag far down a roll is one gap', () => {
  const move = createMove();
  ['B1', 'B3', 'B999999'].forEach(tag => move.addItem(tag));
  const [{ message }] = signingWarnings(move.job, {
    user: ana,
    purpose: 'inventory',
  });
  expect(message).toBe('999996 tags neither used nor void: B2, B4–B999998');
});
