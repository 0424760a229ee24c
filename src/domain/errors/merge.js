export default {
  earlier_change_waiting: {
    code: 'waiting',
    message: 'An earlier change to it is waiting',
  },
  record_not_arrived: {
    code: 'waiting',
    message: 'The record has not arrived yet, and {reason}',
    translated: 'reason',
  },
  hand_off_fixed: {
    code: 'signed',
    message: 'The hand-off is signed, so it cannot change',
  },
  signed_id_taken: {
    code: 'signed',
    message: 'A signed record already has this id',
  },
  hand_off_of_other_shipment: {
    code: 'invalid',
    message: 'Its hand-off belongs to another shipment',
  },
  document_not_arrived: {
    code: 'waiting',
    message: 'The document has not arrived yet',
  },
  shipment_not_arrived: {
    code: 'waiting',
    message: 'Its shipment has not arrived yet',
  },
  item_not_arrived: {
    code: 'waiting',
    message: 'Its item has not arrived yet',
  },
  damage_not_arrived: {
    code: 'waiting',
    message: 'Its damage has not arrived yet',
  },
  hand_off_not_arrived: {
    code: 'waiting',
    message: 'Its hand-off has not arrived yet',
  },
  report_not_arrived: {
    code: 'waiting',
    message: 'Its report has not arrived yet',
  },
  item_of_other_shipment: {
    code: 'invalid',
    message: 'Its item belongs to another shipment',
  },
  damage_of_other_shipment: {
    code: 'invalid',
    message: 'Its damage belongs to another shipment',
  },
  report_of_other_shipment: {
    code: 'invalid',
    message: 'Its report belongs to another shipment',
  },
  rests_on_refused: {
    message: 'It belongs to a record that the server refused',
  },
  snapshot_gone: { message: 'The signed text is missing from this phone' },
  field_fixed: {
    code: 'invalid',
    message: 'This cannot change once it is set',
  },
  order_fixed: {
    code: 'signed',
    message: 'The order has signed paperwork, so it is fixed',
  },
  list_edited_too_often: {
    code: 'invalid',
    message: 'A shipment’s rooms or crew can be changed at most {most} times',
  },
  too_many_items: {
    code: 'invalid',
    message:
      'The shipment already has {most} items. Put the rest on a second order.',
  },
  epoch_changed: { message: 'The server was restored from a backup' },
};
