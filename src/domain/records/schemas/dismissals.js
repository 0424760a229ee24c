import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import { id, requiredText } from '../fields.js';

// Someone has read a notice, or cleared a note that lost. `key` says which.
export const dismissalFields = {
  shipmentId: id,
  key: requiredText(english('Say what is dismissed'), limits.name),
};
