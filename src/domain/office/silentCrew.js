import moment from 'moment';
import { MINUTE } from '../durations.js';
import { formatDateTime } from '../language/formats.js';
import { t } from '../language/index.js';

// The server notes a sync at most once a minute.
const SLACK = 5 * MINUTE;

const listCrewIds = shipment => [
  ...shipment.assignedUserIds,
  shipment.custodianUserId,
  shipment.loadDriverId,
  shipment.source === 'local' && shipment.createdBy,
];

// While a job runs, its crew should have synced that day. Once it is over they
// should have synced after its last work, or at least after that day.
const findSyncDueAt = ({ moveDate, status, contentsAt }, today) => {
  const began = moment(moveDate).valueOf();
  if (moveDate === today && status !== 'delivered') {
    return began;
  }
  const dayEnded = moment(moveDate).endOf('day').valueOf();
  const lastWork = contentsAt ? contentsAt / 1000 : Infinity;
  return Math.max(began, Math.min(dayEnded, lastWork) - SLACK);
};

/**
 * The members of a shipment's crew whose phones may still hold work on it.
 * `crewById` has each member with their `syncedAt`.
 */
export function listSilentCrew(shipment, crewById, today) {
  if (shipment.status === 'closed' || shipment.moveDate > today) {
    return [];
  }
  const crew = [...new Set(listCrewIds(shipment))]
    .map(id => crewById.get(id))
    .filter(member => member && !member.removed);
  const dueAt = crew.length > 0 && findSyncDueAt(shipment, today);
  return crew.filter(
    ({ syncedAt }) => !syncedAt || Date.parse(syncedAt) < dueAt,
  );
}

export const describeSilence = ({ name, syncedAt }) =>
  syncedAt
    ? t('{name} last synced on {time}.', {
        name,
        time: formatDateTime(syncedAt),
      })
    : t('{name} has never synced.', { name });
