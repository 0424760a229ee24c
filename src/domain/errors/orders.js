export default {
  order_deleted: {
    message:
      'This order was deleted, so it cannot be changed. An admin can restore it.',
  },
  notes_withheld: {
    message:
      'This order’s notes have not reached this phone. Sync, then change them.',
  },
  orders_not_joinable: {
    code: 'conflict',
    message:
      'Only a local order can be joined, and only to one of the office’s. Neither may be deleted or joined already.',
  },
  joined_notes_too_long: {
    code: 'invalid',
    message:
      'The two orders’ notes are too long together. Shorten one, then join them.',
  },
  only_admin_assigns: {
    code: 'forbidden',
    message: 'Only an admin assigns shipments',
  },
  only_admin_closes: {
    code: 'forbidden',
    message: 'Only an admin closes a shipment',
  },
  only_admin_or_maker_deletes: {
    code: 'forbidden',
    message:
      'Only an admin, or the person who made a local or training order, can delete or restore it',
  },
  only_admin_or_driver_unlinks: {
    code: 'forbidden',
    message: 'Only an admin, or the driver of load {loadNumber}, can unlink it',
  },
  training: { message: 'A training order cannot be linked to a load' },
  load_of_other_driver: {
    code: 'forbidden',
    message: 'That load is not one of yours',
  },
  order_signed: {
    code: 'signed',
    message:
      'This order has signed paperwork, so it can no longer be changed or deleted.',
  },
  order_not_downloaded: {
    message:
      'This order’s items are not on this phone yet. Connect, and see them before you delete it.',
  },
  import_too_large: {
    code: 'too_large',
    message: 'The file is over {megabytes} MB. Split it and import each part.',
  },
  not_downloaded: {
    message:
      'This shipment has not fully reached this phone. Sync, then try again.',
  },
};
