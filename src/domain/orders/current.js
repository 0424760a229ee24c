import moment from 'moment';
import { isOwnShipment } from './ownership.js';
import { isFinished } from './statuses.js';

const DAYS_BEFORE = 2;
const DAYS_AFTER = 5;

// The move dates, around `now`, of the jobs that a phone fetches and reads first.
export const listCurrentDays = now =>
  Array.from({ length: DAYS_BEFORE + 1 + DAYS_AFTER }, (_, at) =>
    moment(now)
      .add(at - DAYS_BEFORE, 'days')
      .format('YYYY-MM-DD'),
  );

export const createCurrentTest = (userId, now) => {
  const days = new Set(listCurrentDays(now));
  return shipment =>
    days.has(shipment.moveDate) ||
    (isOwnShipment(shipment, userId) && !isFinished(shipment));
};
