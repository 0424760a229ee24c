import * as v from 'valibot';
import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import {
  calendarDate,
  flag,
  id,
  optionalList,
  optionalEmail,
  optionalText,
  orNull,
  requiredText,
  wholeNumber,
} from '../fields.js';

// What a person types on the order form.
export const orderFields = {
  customerName: requiredText(english('Enter the customer’s name')),
  originAddress: requiredText(
    english('Enter the origin address'),
    limits.address,
  ),
  destAddress: requiredText(
    english('Enter the destination address'),
    limits.address,
  ),
  originCity: optionalText(),
  destCity: optionalText(),
  moveDate: calendarDate,
  phone: optionalText(limits.code),
  customerEmail: optionalEmail,
  reference: optionalText(limits.code),
  notes: optionalText(limits.note),
};

const roomName = requiredText(english('Name the room'), limits.code);

export const shipmentFields = {
  ...orderFields,
  number: requiredText(english('A shipment needs a number'), limits.code),
  source: v.picklist(['assigned', 'local', 'training']),
  assignedUserIds: optionalList(id, 200),
  rooms: optionalList(roomName, 200),
  // The latest rename. Its versions are all the renames, which late items follow.
  renamedRoom: orNull(
    v.strictObject({
      number: wholeNumber(english('A rename’s number'), 1, 1e6),
      from: roomName,
      to: roomName,
    }),
  ),
  deleted: flag,
  // The items that the deleter saw, for a deletion that has no `seen`.
  seenItemIds: optionalList(id, limits.itemsPerShipment * 2),
};
