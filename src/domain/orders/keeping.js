import { DAY } from '../durations.js';
import { isOwnShipment } from './ownership.js';
import { isClosed, isFinished } from './statuses.js';

// What a phone keeps of a shipment, and for how long. A `holding` says when the
// user last touched it here, and whether they have saved any work on it.

export const KEPT_UNTOUCHED_FOR = 30 * DAY;

// `contentsAt` counts microseconds.
const findLastWork = shipment => shipment.contentsAt / 1000;

// The user may yet have to check it off or sign for it, with no signal.
export const isJobInHand = (shipment, holding, userId) =>
  !shipment.deleted &&
  !isFinished(shipment) &&
  (holding.isWorkedOn || isOwnShipment(shipment, userId));

export const isFetchedUnasked = (shipment, userId, now) =>
  !shipment.deleted &&
  !isClosed(shipment) &&
  isOwnShipment(shipment, userId) &&
  !(isFinished(shipment) && findLastWork(shipment) <= now - KEPT_UNTOUCHED_FOR);

// Whether it may leave the phone, once the server has all of it.
export const isSpent = (shipment, holding, { userId, untouchedSince }) =>
  !isJobInHand(shipment, holding, userId) &&
  holding.touchedAt <= untouchedSince &&
  !(isFinished(shipment) && findLastWork(shipment) > untouchedSince);
