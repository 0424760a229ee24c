import { ruleError } from '../errors/index.js';

// The order may have changed on another phone since its form opened.
export const requireEditable = ({ shipment }, before, order) => {
  if (shipment.deleted) {
    throw ruleError('order_deleted');
  }
  if (shipment.notesWithheld && order.notes !== before.notes) {
    throw ruleError('notes_withheld');
  }
};
