import { describeLinkTrouble } from '../accounts/loads.js';
import { formatShortDate } from '../language/formats.js';
import { english, plural, t } from '../language/index.js';
import { findLikelyPairs } from '../orders/likelyPairs.js';
import { compareText } from '../strings.js';
import { describeSilence, listSilentCrew } from './silentCrew.js';

const describeUploads = ({ photos, pdfs }) => {
  const [first, second] = [
    pdfs > 0 && plural(pdfs, '{count} signed PDF', '{count} signed PDFs'),
    photos > 0 && plural(photos, '{count} photo', '{count} photos'),
  ].filter(Boolean);
  return second
    ? t('{pdfs} and {photos} still on a phone.', {
        pdfs: first,
        photos: second,
      })
    : first && t('{files} still on a phone.', { files: first });
};

const isOverdue = ({ moveDate, status, unsignedEvent }, today) =>
  moveDate < today &&
  !unsignedEvent &&
  (status === 'draft' || status === 'inventorying');

// The gravest first. `describe(shipment, facts)` gives a sentence when the reason
// holds, and `cause` names the place where the office can see it.
export const attentionReasons = {
  missing: {
    label: english('Missing or short'),
    tone: 'error',
    cause: 'findings',
    describe: ({ missingCount }) =>
      missingCount > 0 &&
      plural(
        missingCount,
        '{count} item missing or short.',
        '{count} items missing or short.',
      ),
  },
  damaged: {
    label: english('New damage'),
    tone: 'error',
    cause: 'findings',
    describe: ({ damagedCount }) =>
      damagedCount > 0 &&
      plural(
        damagedCount,
        '{count} item with new damage.',
        '{count} items with new damage.',
      ),
  },
  unreadable: {
    label: english('Record damaged'),
    tone: 'error',
    cause: 'paperwork',
    describe: (_, { review }) =>
      review?.isUnreadable &&
      t('The server cannot read one of its signed records.'),
  },
  signedTwice: {
    label: english('Signed twice'),
    tone: 'warning',
    cause: 'paperwork',
    describe: ({ contested }) =>
      contested && t('Two phones signed for the same items.'),
  },
  unsignedChanges: {
    label: english('Unsigned changes'),
    tone: 'warning',
    cause: 'paperwork',
    describe: (_, { review }) =>
      review?.unsignedChanges > 0 &&
      plural(
        review.unsignedChanges,
        '{count} change after signing, not signed for.',
        '{count} changes after signing, not signed for.',
      ),
  },
  unsignedHandOff: {
    label: english('Hand-off unsigned'),
    tone: 'warning',
    cause: 'paperwork',
    describe: ({ unsignedEvent }) =>
      unsignedEvent && t('Only the crew has signed a hand-off.'),
  },
  overdue: {
    label: english('Past its date, unsigned'),
    tone: 'warning',
    cause: 'shipment',
    describe: (shipment, { today }) =>
      isOverdue(shipment, today) &&
      t('Its move date has passed with no signed inventory.'),
  },
  silentCrew: {
    label: english('Crew silent'),
    tone: 'warning',
    cause: 'shipment',
    describe: (shipment, { crewById, today }) =>
      listSilentCrew(shipment, crewById, today).map(describeSilence).join(' '),
  },
  uploads: {
    label: english('Uploads outstanding'),
    tone: 'warning',
    cause: 'shipment',
    outlastsClosing: true,
    describe: (_, { review = {} }) => describeUploads(review),
  },
  load: {
    label: english('Stale load'),
    tone: 'warning',
    cause: 'load',
    describe: (_, { link }) => describeLinkTrouble(link)?.message,
  },
  duplicate: {
    label: english('Likely duplicate'),
    tone: 'info',
    cause: 'pair',
    describe: (_, { twin }) =>
      twin &&
      t('It may be the same move as {number}, on {date}.', {
        number: twin.number,
        date: formatShortDate(twin.moveDate),
      }),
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
