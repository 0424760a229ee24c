import { shipmentOfCode } from '../orders/barcode.js';
import { findByCode } from './lookup.js';
import { currentRoll } from './rolls.js';

// What the Scan tab makes of a code: `{ shipment }` or what `findByCode` gives.
// With no `job`, a code that names no shipment gives null.
export const identifyCode = ({ directory, job, user }, code) => {
  const found = job && findByCode(job, code, currentRoll(job, user));
  if (found && found.barcode === undefined) {
    return found;
  }
  const shipment =
    shipmentOfCode(directory, code) ??
    shipmentOfCode(directory, code.toUpperCase());
  return shipment ? { shipment } : found;
};
