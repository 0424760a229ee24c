// Hand-offs of parts of a shipment, and what must hold of them in the end.
import assert from 'node:assert/strict';
import { listLots, findCustody } from '../../../src/domain/custody/holders.js';
import {
  buildChecklist,
  listCarryOvers,
  listLateFindings,
  listOpenHandOffs,
  listUnsignedLateFindings,
} from '../../../src/domain/custody/index.js';
import { countUnits, isWith } from '../../../src/domain/custody/lots.js';
import { isFinding } from '../../../src/domain/custody/marks.js';
import { describeGiver } from '../../../src/domain/custody/parties.js';
import {
  listEventsFrom,
  listGivers,
  stayReasons,
} from '../../../src/domain/custody/starting.js';
import * as actions from '../../../src/store/actions/handOffs.js';
import { signAndPrint } from './signing.js';

const WAREHOUSE = {
  kind: 'outside',
  name: 'Lee Park',
  company: 'Mesa Storage',
};

const start = (workspace, job, { random, crew }) => {
  const followUp = job.shipment.missingCount > 0 && random.chance(0.4);
  const giver = random.pick(
    listGivers(job, { followUp, user: workspace.user }),
  );
  if (!giver) {
    return null;
  }
  const event = random.pick(listEventsFrom(giver.party));
  const receivers = [
    ...crew.slice(0, 2).map(({ id }) => ({ kind: 'crew', userId: id })),
    WAREHOUSE,
  ];
  return actions.beginHandOff(workspace, job.shipment.id, {
    event,
    followUp,
    from: giver.key,
    to: event === 'delivery' ? { kind: 'customer' } : random.pick(receivers),
    itemIds: random.chance(0.3)
      ? giver.items.filter(() => random.chance(0.5)).map(({ id }) => id)
      : null,
    stayReason: random.pick(stayReasons[event]),
  });
};

const atHandOff = deed => (workspace, job, world) => {
  const handOff = world.random.pick(listOpenHandOffs(job));
  return handOff
    ? deed(workspace, job, world, handOff)
    : start(workspace, job, world);
};

// Everyone marks the same few items, so that they meet.
const mark = atHandOff((workspace, job, { random }, handOff) => {
  const entry = random.pick(buildChecklist(job, handOff).lines.slice(0, 3));
  const itemId = entry?.item.id;
  const stayReason = random.pick(stayReasons[handOff.event]);
  return random.chance(0.15)
    ? actions.uncheckItem(workspace, handOff, { itemId })
    : actions.checkItem(workspace, handOff, {
        itemId,
        ...random.pick([
          {},
          { place: '14' },
          { result: 'missing' },
          { shortBy: 1 },
          { staying: 1, stayReason },
        ]),
      });
});

const rethink = atHandOff((workspace, job, world, handOff) => {
  const offer = world.random.pick(listCarryOvers(job, handOff));
  if (offer) {
    return actions.carryOver(workspace, handOff, { sourceId: offer.source.id });
  }
  return world.random.chance(0.4)
    ? actions.cancelHandOff(workspace, handOff)
    : actions.addExtra(workspace, handOff, { description: 'Rake' });
});

const finish = atHandOff(async (workspace, job, world, handOff) => {
  const { random } = world;
  for (const { item, words, isDisputed } of buildChecklist(job, handOff)
    .lines) {
    if (isDisputed) {
      const markId = random.pick(words).mark.id;
      await actions.settleDisagreement(workspace, handOff, {
        itemId: item.id,
        markId,
      });
    }
  }
  const stayReason = random.pick(stayReasons[handOff.event]);
  await (random.chance(0.2)
    ? actions.leaveTheRest(workspace, handOff, { stayReason })
    : actions.checkTheRest(workspace, handOff, {}));
  await signAndPrint(workspace, job, world, {
    purpose: 'handOff',
    handOffId: handOff.id,
    rejection: random.chance(0.1) ? { reason: 'absent' } : null,
  });
});

const signLateFindings = (workspace, job, world) => {
  const finding = world.random.pick(listUnsignedLateFindings(job));
  return (
    finding &&
    signAndPrint(workspace, job, world, {
      purpose: 'lateFindings',
      handOffId: finding.link.handOff.id,
    })
  );
};

export const handOffDeeds = [
  [start, 1],
  [mark, 7],
  [rethink, 1],
  [finish, 5],
  [signLateFindings, 1],
];

// Its giver still has the item, and will be offered the mark with it.
const isStillOnOffer = (job, { itemId }, handOff) => {
  const item = job.contents.get('items', itemId);
  const lots = listLots(findCustody(job), item);
  return item.deleted || lots.some(isWith(describeGiver(job, handOff)));
};

// A loss that was marked is on a checklist, a receipt or the list of late
// findings, or is offered to the next hand-off, unless someone who had seen it
// replaced it or cancelled its hand-off.
const lossesShow = job => {
  const open = listOpenHandOffs(job);
  const { movesByItem } = findCustody(job);
  const lateIds = new Set(listLateFindings(job).map(({ id }) => id));
  const isLoss = one =>
    isFinding(one) &&
    (one.result === 'missing' || one.shortBy > one.shortBefore);
  for (const loss of job.contents.all('checks').filter(isLoss)) {
    const handOff = job.contents.get('handOffs', loss.handOffId);
    const isOnChecklist = () =>
      buildChecklist(job, handOff).lines.some(({ words }) =>
        words.some(word => word.mark.id === loss.id),
      );
    const moves = movesByItem.get(loss.itemId) ?? [];
    assert.ok(
      lateIds.has(loss.id) ||
        moves.some(({ check }) => check?.lost > 0) ||
        handOff.seenIds?.includes(loss.id) ||
        (open.includes(handOff) && isOnChecklist()) ||
        (handOff.state !== 'signed' && isStillOnOffer(job, loss, handOff)),
      `A loss that was marked at a ${handOff.state} hand-off is on no screen`,
    );
  }
};

export const judgeCustody = job => {
  const custody = findCustody(job);
  for (const item of job.contents.all('items')) {
    const lots = listLots(custody, item);
    assert.equal(countUnits(lots), item.quantity, 'Units are unaccounted for');
    assert.equal(
      item.status === 'missing',
      lots.every(({ state }) => state === 'missing'),
      'An item’s status differs from its holders',
    );
  }
  lossesShow(job);
};
