export default {
  not_listed: { message: '{tag} is not on this checklist' },
  ambiguous: { message: 'Which one: {tags}?' },
  short_by_too_many: {
    message: 'The line lists only {quantity}',
    field: 'shortBy',
  },
  short_beyond_receipt: {
    message: 'This receipt covers only the {count} that went short',
    field: 'shortBy',
  },
  has_findings: {
    message: '{tag} has new damage. Remove that first, under Damage.',
  },
  item_not_listed: { message: 'This piece is not on the checklist' },
  not_missing: { message: 'That piece is not missing' },
  hand_off_open: {
    message: 'Finish or cancel the open hand-off first: {name}',
  },
  already_has_custody: {
    message: '{name} already has custody',
    field: 'userId',
  },
  nothing_missing: { message: 'No piece is missing' },
  receiver_unchosen: { message: 'Choose the receiving party', field: 'kind' },
  crew_member_unchosen: { message: 'Choose a crew member', field: 'userId' },
  receiver_unnamed: { message: 'Name the receiving party', field: 'name' },
  company_unnamed: { message: 'Name their company', field: 'company' },
  not_checked: { message: '{reason}' },
  hand_off_signed: {
    message: 'This hand-off has been signed and cannot change',
  },
  hand_off_cancelled: { message: 'This hand-off was cancelled' },
  hand_off_overtaken: {
    message: 'Another hand-off was signed since this one began',
  },
  hand_off_absent: { message: 'This hand-off is not on this phone' },
  closed_to_hand_offs: { message: 'This shipment is closed', field: 'event' },
  pickup_without_items: {
    message: 'Add an item before the pickup',
    field: 'event',
  },
  pickup_unsigned: { message: 'Sign the pickup first', field: 'event' },
  pickup_already_signed: {
    message: 'The pickup is already signed',
    field: 'event',
  },
  delivery_already_signed: {
    message: 'The delivery is already signed',
    field: 'event',
  },
};
