import { DAY } from '../durations.js';
import { isOwnShipment } from '../orders/ownership.js';
import { isFinished } from '../orders/statuses.js';

export const URGENCIES = 2 ** 16;
const OWN = URGENCIES / 2;
const UNDER_WAY = OWN / 2;

const dayNumber = date => Math.floor(Date.parse(date) / DAY) || 0;

/**
 * Gives the function that breaks ties between equal matches: the user's own
 * first, then jobs under way, then the nearest to today, a coming one before a
 * past one. Today's job counts as under way before anyone has started it.
 */
export function createUrgency({ userId, today }) {
  const todayNumber = dayNumber(today);
  return shipment => {
    const days = dayNumber(shipment.moveDate) - todayNumber;
    const isUnderWay =
      !isFinished(shipment) && (shipment.status !== 'draft' || days === 0);
    const distance = Math.abs(days) * 2 + (days < 0 ? 1 : 0);
    return (
      (userId && isOwnShipment(shipment, userId) ? OWN : 0) +
      (isUnderWay ? UNDER_WAY : 0) +
      Math.max(UNDER_WAY - 1 - distance, 0)
    );
  };
}
