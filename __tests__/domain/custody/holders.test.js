import fc from 'fast-check';
import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import { sumBy } from '../../../src/domain/collections.js';
import { accountTerms } from '../../../src/domain/custody/account.js';
import { listLinks } from '../../../src/domain/custody/chain.js';
import { followLinks, listLots } from '../../../src/domain/custody/holders.js';
import {
  checkItem,
  buildChecklist,
  itemStatuses,
  markRestPresent,
  summarise,
} from '../../../src/domain/custody/index.js';
import { buildPartyKey } from '../../../src/domain/custody/lots.js';
import {
  describeGiver,
  describeReceiver,
} from '../../../src/domain/custody/parties.js';
import {
  listEventsFrom,
  listGivers,
  stayReasons,
} from '../../../src/domain/custody/starting.js';
import { buildTwinHandOff } from '../../../src/domain/custody/twins.js';
import { checkSitting } from '../../../src/domain/documents/index.js';
import { RuleError } from '../../../src/domain/errors/index.js';
import { toBen, toCustomer, toWarehouse } from '../../support/custody.js';

const QUANTITIES = { B1: 1, B2: 1, B3: 4, B4: 6 };
const TAGS = Object.keys(QUANTITIES);
const RECEIVERS = [{ kind: 'crew', userId: ana.id }, toBen, toWarehouse];

const pickFrom = (list, number) => list[number % list.length];

const openPhone = at => {
  const move = createMove({ startsAt: Date.parse('2026-06-08') - at * 1e7 });
  TAGS.forEach(tag => move.addItem(tag, { quantity: QUANTITIES[tag] }));
  move.user = [ana, ben][at];
  return move;
};

// Stores sittings' hand-offs as the server does, in their order of arrival.
const receive = signed => {
  const stored = new Map();
  for (const { id, ...fields } of signed) {
    const edit = { type: 'handOffs', id, fields };
    const write = stored.has(id) ? buildTwinHandOff(edit) : edit;
    stored.set(write.id, { id: write.id, ...write.fields });
  }
  return [...stored.values()];
};

const handOffPlan = fc.record({
  phone: fc.nat(1),
  syncsFirst: fc.boolean(),
  followUp: fc.constantFrom(false, false, false, true),
  giver: fc.nat(5),
  event: fc.nat(1),
  receiver: fc.nat(2),
  chosen: fc.option(fc.subarray(TAGS, { minLength: 1 }), { freq: 2 }),
  reason: fc.nat(1),
  marks: fc.array(
    fc.record({
      itemId: fc.constantFrom(...TAGS),
      result: fc.constantFrom(undefined, undefined, 'missing', 'staying'),
      shortBy: fc.constantFrom(undefined, undefined, 0, 1, 3),
      staying: fc.constantFrom(undefined, undefined, 1, 2),
    }),
    { maxLength: 4 },
  ),
});

const unlessAgainstRules = action => {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
    return null;
  }
};

// Gives the hand-off that was signed, with its checklist and its receipt.
const handOver = (move, plan) => {
  const { job, user } = move;
  const giver = pickFrom(listGivers(job, { ...plan, user }), plan.giver);
  if (!giver) {
    return null;
  }
  const event = pickFrom(listEventsFrom(giver.party), plan.event);
  const stayReason = stayReasons[event][plan.reason];
  const held = giver.items.map(({ id }) => id);
  const handOffId = move.start(
    event,
    event === 'delivery' ? toCustomer : RECEIVERS[plan.receiver],
    {
      from: giver.key,
      followUp: plan.followUp,
      itemIds: plan.chosen?.filter(id => held.includes(id)),
      stayReason,
    },
  );
  const marks = plan.followUp
    ? [{ itemId: held[0] }, ...plan.marks]
    : plan.marks;
  for (const mark of marks) {
    unlessAgainstRules(() =>
      move.save(checkItem(job, { handOffId, stayReason, ...mark }, user)),
    );
  }
  move.save(markRestPresent(job, { handOffId }));
  const { lines } = buildChecklist(
    job,
    job.contents.get('handOffs', handOffId),
  );
  const [{ document }] = move.sign({ purpose: 'handOff', handOffId });
  const { handOff } = checkSitting(move.changes[move.changes.length - 1]);
  return { handOff, lines, receipt: move.snapshots[document.contentHash] };
};

const play = plans => {
  const phones = [0, 1].map(openPhone);
  const sittings = [];
  for (const plan of plans) {
    const move = phones[plan.phone];
    if (plan.syncsFirst) {
      receive(sittings.map(one => one.handOff)).forEach(record =>
        move.job.contents.put('handOffs', record),
      );
    }
    const sitting = unlessAgainstRules(() => handOver(move, plan));
    if (sitting) {
      sittings.push({ ...sitting, job: move.job });
    }
  }
  return sittings;
};

const nameShare = (state, party) =>
  ['held', 'missing'].includes(state)
    ? `${state} ${buildPartyKey(party)}`
    : state;

// Each item's units, counted by who has them.
const readShares = handOffs => {
  const custody = followLinks(listLinks(handOffs));
  return TAGS.map(id => {
    const shares = {};
    for (const lot of listLots(custody, { id, quantity: QUANTITIES[id] })) {
      const name = nameShare(lot.state, lot.party);
      shares[name] = (shares[name] ?? 0) + lot.count;
    }
    return shares;
  });
};

const readHeader = handOffs =>
  summarise({ status: 'draft' }, { itemCount: 4, documents: [], handOffs });

const plans = fc.array(handOffPlan, {
  minLength: 2,
  maxLength: 9,
  size: 'max',
});

test('every unit has one holder or is reported missing, in any order of arrival', () => {
  const seen = { conflicts: 0, twins: 0, splits: 0 };
  fc.assert(
    fc.property(plans, fc.infiniteStream(fc.nat()), (script, randoms) => {
      const signed = play(script).map(sitting => sitting.handOff);
      const shuffled = signed
        .map(handOff => [randoms.next().value, handOff])
        .sort(([a], [b]) => a - b)
        .map(([, handOff]) => handOff);

      for (let arrived = 0; arrived <= shuffled.length; arrived += 1) {
        readShares(receive(shuffled.slice(0, arrived))).forEach(
          (shares, at) => {
            const counts = Object.values(shares);
            expect(Math.min(...counts)).toBeGreaterThan(0);
            expect(sumBy(counts, Number)).toBe(QUANTITIES[TAGS[at]]);
          },
        );
      }
      const [inOrder, outOfOrder] = [signed, shuffled].map(receive);
      for (const read of [readShares, readHeader, itemStatuses]) {
        expect(read(outOfOrder)).toEqual(read(inOrder));
      }
      seen.conflicts += readHeader(inOrder).contested;
      seen.twins += inOrder.some(handOff => handOff.twinOf);
      seen.splits += readShares(inOrder).some(
        one => Object.keys(one).length > 1,
      );
    }),
    { seed: 15, numRuns: 100 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(2);
});

test('phones that sync first never conflict, and each receipt adds up', () => {
  fc.assert(
    fc.property(plans, script => {
      const sittings = play(
        script.map(plan => ({ ...plan, syncsFirst: true })),
      );
      // The units are counted here from what the screens showed at signing.
      const expected = TAGS.map(tag => ({ origin: QUANTITIES[tag] }));
      for (const { handOff, lines, receipt, job } of sittings) {
        const giver = describeGiver(job, handOff);
        const from = nameShare(
          giver.kind === 'customer' ? 'origin' : 'held',
          giver,
        );
        const to = nameShare(
          handOff.event === 'delivery' ? 'delivered' : 'held',
          describeReceiver(handOff),
        );
        for (const {
          item,
          handed,
          found,
          lost,
          staying,
          stayReason,
        } of lines) {
          const shares = expected[TAGS.indexOf(item.id)];
          const kept = stayReason === 'kept' ? staying : 0;
          const changes = [
            [from, found - handed - lost - kept],
            [to, handed],
            ['missing', lost - found],
            ['kept', kept],
          ];
          for (const [name, change] of changes) {
            shares[name] = (shares[name] ?? 0) + change;
            if (shares[name] === 0) {
              delete shares[name];
            }
          }
        }
        const { counts } = receipt.handOff;
        expect(sumBy(accountTerms, term => counts[term])).toBe(TAGS.length);
      }

      const handOffs = sittings.map(sitting => sitting.handOff);
      const withoutBlame = shares => {
        const merged = {};
        for (const [name, count] of Object.entries(shares)) {
          const key = name.startsWith('missing') ? 'missing' : name;
          merged[key] = (merged[key] ?? 0) + count;
        }
        return merged;
      };
      expect(readShares(handOffs).map(withoutBlame)).toEqual(expected);
      expect(readHeader(handOffs).contested).toBe(false);
    }),
    { seed: 16, numRuns: 100 },
  );
});
