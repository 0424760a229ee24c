import { groupBy } from '../collections.js';
import { compact } from '../words.js';
import { likelyDuplicates } from './duplicates.js';
import { lastName } from './names.js';

const PHONE_DIGITS = 10;

const listClues = ({ customerName, phone = '', reference = '' }) =>
  [
    compact(lastName(customerName)),
    phone.replace(/\D/g, '').slice(-PHONE_DIGITS),
    compact(reference),
  ].filter(Boolean);

export const isJoinableLocalOrder = shipment =>
  shipment.source === 'local' && !shipment.deleted;

export const isJoinableOfficeOrder = shipment =>
  shipment.source === 'assigned' && !shipment.deleted;

// A crew often starts a job before dispatch has entered it. This gives each
// such local order with the office's order that is probably the same move, as
// `{ local, office, reason }`. The reason is 'reference' when one order names
// the other's number, and otherwise 'customer'.
export const findLikelyPairs = shipments => {
  const locals = shipments.filter(
    shipment => isJoinableLocalOrder(shipment) && shipment.status !== 'closed',
  );
  const offices =
    locals.length > 0 ? shipments.filter(isJoinableOfficeOrder) : [];
  const byNumber = groupBy(offices, office => compact(office.number));
  const byClue = groupBy(
    offices.flatMap(office =>
      listClues(office).map(clue => ({ clue, office })),
    ),
    ({ clue }) => clue,
  );
  const findByClue = clue => (byClue.get(clue) ?? []).map(one => one.office);

  return locals.flatMap(local => {
    const reference = compact(local.reference ?? '');
    const [named] = [
      ...((reference && byNumber.get(reference)) || []),
      ...findByClue(compact(local.number)),
    ];
    if (named) {
      return { local, office: named, reason: 'reference' };
    }
    const suspects = new Set(listClues(local).flatMap(findByClue));
    const [office] = likelyDuplicates(local, Array.from(suspects));
    return office ? { local, office, reason: 'customer' } : [];
  });
};
