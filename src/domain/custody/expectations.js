import { sortByTag } from '../tags/labels.js';
import {
  findCustody,
  findFirstStep,
  listAccountableItems,
  listLots,
} from './holders.js';
import { countUnits, isIn, isWith } from './lots.js';
import { describeGiver, describeReceiver } from './parties.js';
import { nameEveryPlace } from './places.js';

// What a hand-off should find of an item, before anyone checks it. The counts
// are of units, and add up to the item's quantity:
//   due          the giver has them
//   shortBefore  they were already missing
//   before       they were handed over earlier
//   elsewhere    someone else has them
//   kept         the customer kept them
// `expected` says that the item was chosen and must be checked, and `fromPlace`
// is where the giver keeps it. `reported` is its check on the crew's report.

const buildExpectations = (job, handOff) => {
  const custody = findCustody(job, handOff);
  const chosen = handOff.itemIds && new Set(handOff.itemIds);
  const giver = describeGiver(job, handOff);
  const isGivers = isWith(giver);
  const firstStep = findFirstStep(findCustody(job), handOff);
  const wasKept = lot =>
    lot.state === 'kept' && giver.kind === 'customer' && lot.step < firstStep;
  const isReceivers = isWith(describeReceiver(handOff));

  const reported = new Map(
    (handOff.unsigned ? handOff.checks : []).map(check => [
      check.itemId,
      check,
    ]),
  );
  const isPast = lot =>
    lot.state === 'delivered' ||
    (lot.state === 'held' && (handOff.event === 'pickup' || isReceivers(lot)));

  return sortByTag(listAccountableItems(job, custody)).map(item => {
    const lots = listLots(custody, item);
    // What the customer kept is due only if it was chosen since.
    const isDue = lot =>
      !handOff.followUp &&
      (isGivers(lot) || (wasKept(lot) && Boolean(chosen?.has(item.id))));
    const dueLots = lots.filter(isDue);
    const [due, shortBefore, before, kept] = [
      isDue,
      isIn('missing'),
      isPast,
      lot => lot.state === 'kept' && !isDue(lot),
    ].map(passes => countUnits(lots, passes));
    return {
      item,
      lots,
      dueLots,
      due,
      shortBefore,
      before,
      kept,
      elsewhere: item.quantity - due - shortBefore - before - kept,
      expected: due > 0 && (!chosen || chosen.has(item.id)),
      reported: reported.get(item.id),
      fromPlace: nameEveryPlace(dueLots),
    };
  });
};

const caches = new WeakMap();

// `all` the inventory, and the part that can be `checked` here. Checking an
// item changes neither items nor hand-offs, so this is reused.
export const listExpectations = (job, handOff) => {
  const { contents } = job;
  const key = [contents.version('items'), contents.version('handOffs')].join();
  if (caches.get(contents.identity)?.key !== key) {
    caches.set(contents.identity, { key, byHandOff: new Map() });
  }
  const { byHandOff } = caches.get(contents.identity);
  if (!byHandOff.has(handOff.id)) {
    const stored = contents.get('handOffs', handOff.id) ?? handOff;
    const all = buildExpectations(job, stored);
    const checkable = all.filter(one => one.due + one.shortBefore > 0);
    byHandOff.set(handOff.id, {
      all,
      checkable,
      byItemId: new Map(checkable.map(one => [one.item.id, one])),
      hasWork: stored.followUp
        ? checkable.length > 0
        : checkable.some(one => one.expected),
    });
  }
  return byHandOff.get(handOff.id);
};

export const findExpectation = (job, handOff, itemId) =>
  listExpectations(job, handOff).byItemId.get(itemId);
