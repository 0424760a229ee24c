import * as v from 'valibot';
import { limits } from '../../limits.js';
import {
  calendarDate,
  flag,
  id,
  listOf,
  optionalEmail,
  optionalText,
  orNull,
  requiredText,
  wholeNumber,
} from '../fields.js';

// What a person types on the order form.
export const orderFields = {
  customerName: requiredText('Enter the customer’s name'),
  originAddress: requiredText('Enter the origin address', limits.address),
  destAddress: requiredText('Enter the destination address', limits.address),
  originCity: optionalText(),
  destCity: optionalText(),
  moveDate: calendarDate,
  phone: optionalText(limits.code),
  customerEmail: optionalEmail,
  reference: optionalText(limits.code),
  notes: optionalText(limits.note),
};

const roomName = requiredText('Name the room', limits.code);

export const shipmentFields = {
  ...orderFields,
  number: requiredText('A shipment needs a number', limits.code),
  source: v.picklist(['assigned', 'local', 'training']),
  assignedUserIds: listOf(id, 200),
  rooms: listOf(roomName, 200),
  // The latest rename. Its versions are all the renames, which late items follow.
  renamedRoom: orNull(
    v.strictObject({
      number: wholeNumber('A rename’s number', 1, 1e6),
      from: roomName,
      to: roomName,
    }),
  ),
  deleted: flag,
  // The items that the deleter saw, for a deletion that has no `seen`.
  seenItemIds: listOf(id, limits.itemsPerShipment * 2),
};
