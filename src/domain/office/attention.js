import moment from 'moment';
import { describeLinkTrouble } from '../accounts/loads.js';
import { findLikelyPairs } from '../orders/likelyPairs.js';
import { counted } from '../plural.js';
import { compareText } from '../strings.js';
import { describeSilence, listSilentCrew } from './silentCrew.js';

const describeUploads = ({ photos, pdfs }) =>
  [
    pdfs > 0 && counted(pdfs, 'signed PDF'),
    photos > 0 && counted(photos, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');

const isOverdue = ({ moveDate, status, unsignedEvent }, today) =>
  moveDate < today &&
  !unsignedEvent &&
  (status === 'draft' || status === 'inventorying');

// The gravest first. `describe(shipment, facts)` gives a sentence when the reason
// holds, and `cause` names the place where the office can see it.
export const attentionReasons = {
  missing: {
    label: 'Missing or short',
    tone: 'error',
    cause: 'findings',
    describe: ({ missingCount }) =>
      missingCount > 0 && `${counted(missingCount, 'item')} missing or short.`,
  },
  damaged: {
    label: 'New damage',
    tone: 'error',
    cause: 'findings',
    describe: ({ damagedCount }) =>
      damagedCount > 0 && `${counted(damagedCount, 'item')} with new damage.`,
  },
  unreadable: {
    label: 'Record damaged',
    tone: 'error',
    cause: 'paperwork',
    describe: (_, { review }) =>
      review?.isUnreadable &&
      'The server cannot read one of its signed records.',
  },
  signedTwice: {
    label: 'Signed twice',
    tone: 'warning',
    cause: 'paperwork',
    describe: ({ contested }) =>
      contested && 'Two phones signed for the same items.',
  },
  unsignedChanges: {
    label: 'Unsigned changes',
    tone: 'warning',
    cause: 'paperwork',
    describe: (_, { review }) =>
      review?.unsignedChanges > 0 &&
      `${counted(review.unsignedChanges, 'change')} after signing, not signed for.`,
  },
  unsignedHandOff: {
    label: 'Hand-off unsigned',
    tone: 'warning',
    cause: 'paperwork',
    describe: ({ unsignedEvent }) =>
      unsignedEvent && 'Only the crew has signed a hand-off.',
  },
  overdue: {
    label: 'Past its date, unsigned',
    tone: 'warning',
    cause: 'shipment',
    describe: (shipment, { today }) =>
      isOverdue(shipment, today) &&
      'Its move date has passed with no signed inventory.',
  },
  silentCrew: {
    label: 'Crew silent',
    tone: 'warning',
    cause: 'shipment',
    describe: (shipment, { crewById, today }) =>
      listSilentCrew(shipment, crewById, today).map(describeSilence).join(' '),
  },
  uploads: {
    label: 'Uploads outstanding',
    tone: 'warning',
    cause: 'shipment',
    outlastsClosing: true,
    describe: (_, { review = {} }) =>
      describeUploads(review) && `${describeUploads(review)} still on a phone.`,
  },
  load: {
    label: 'Stale load',
    tone: 'warning',
    cause: 'load',
    describe: (_, { link }) => describeLinkTrouble(link)?.message,
  },
  duplicate: {
    label: 'Likely duplicate',
    tone: 'info',
    cause: 'pair',
    describe: (_, { twin }) =>
      twin &&
      `It may be the same move as ${twin.number}, on ${moment(twin.moveDate).format('D MMM')}.`,
  },
};

const reasonEntries = Object.entries(attentionReasons);

const gatherFacts = (
  { directory, crew = [], reviews = [], today },
  pairs = [],
) => {
  const crewById = new Map(crew.map(member => [member.id, member]));
  const reviewsById = new Map(reviews.map(one => [one.shipmentId, one]));
  const twins = new Map(pairs.map(({ local, office }) => [local.id, office]));
  return ({ id }) => ({
    today,
    crewById,
    review: reviewsById.get(id),
    link: directory.get('loadLinks', id),
    twin: twins.get(id),
  });
};

// Closing a shipment is how the office says that it has dealt with it.
const listRows = (shipment, facts) => {
  const rows = [];
  for (const [reason, { describe, outlastsClosing }] of reasonEntries) {
    const message =
      (shipment.status !== 'closed' || outlastsClosing) &&
      describe(shipment, facts);
    if (message) {
      rows.push({
        id: `${reason}/${shipment.id}`,
        reason,
        shipment,
        message,
        twin: facts.twin,
      });
    }
  }
  return rows;
};

// Both take `{ directory, crew, reviews, today }`, of which the server gives
// `crew` and `reviews`, and give rows of `{ id, reason, shipment, message }`.

export const listShipmentAttention = (shipment, sources) =>
  listRows(shipment, gatherFacts(sources)(shipment));

/** The whole carrier's rows: `all` by gravity and latest move, and `byShipment`. */
export function listAttention(sources) {
  const shipments = sources.directory
    .all('shipments')
    .filter(one => one.source !== 'training');
  const findFacts = gatherFacts(
    sources,
    findLikelyPairs(shipments.filter(one => one.status !== 'closed')),
  );
  const byReason = Object.fromEntries(
    reasonEntries.map(([reason]) => [reason, []]),
  );
  const byShipment = new Map();
  for (const shipment of shipments) {
    const rows = listRows(shipment, findFacts(shipment));
    if (rows.length > 0) {
      byShipment.set(shipment.id, rows);
      rows.forEach(row => byReason[row.reason].push(row));
    }
  }
  const lists = Object.values(byReason);
  lists.forEach(rows =>
    rows.sort((a, b) => compareText(b.shipment.moveDate, a.shipment.moveDate)),
  );
  return { all: lists.flat(), byReason, byShipment };
}
