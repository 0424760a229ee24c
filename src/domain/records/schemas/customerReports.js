import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import {
  calendarDate,
  flag,
  id,
  optionalList,
  requiredText,
} from '../fields.js';

// What a customer says after delivery. It is nobody's finding, and nobody signs it.
export const customerReportFields = {
  shipmentId: id,
  reportedOn: calendarDate,
  reportedBy: requiredText(english('Say who reported it')),
  itemIds: optionalList(id, limits.itemsPerShipment),
  words: requiredText(english('Enter what they said'), limits.note),
  deleted: flag,
};
