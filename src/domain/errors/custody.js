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
  match_count_unchosen: {
    message: 'Say how many of them it is, from 1 to {count}',
    field: 'count',
  },
  held_elsewhere: { message: '{tag} is not in this hand-off. {whereabouts}.' },
  marked_by_another: { message: '{name} checked {tag}, not you.' },
  mark_changed: { message: 'The marks have changed. Look at them again.' },
  staying_too_many: {
    message: 'The giving party has only {count} of them',
    field: 'staying',
  },
  stay_reason_unchosen: { message: 'Say why it stays', field: 'stayReason' },
  giver_unchosen: { message: 'Choose who hands it over', field: 'from' },
  items_unchosen: { message: 'Choose at least one item', field: 'itemIds' },
  items_not_held: {
    message: '{name} does not have all of these items',
    field: 'itemIds',
  },
  tag_range_unreadable: {
    message: 'Type tags or ranges, such as B1-B12, B20',
    field: 'range',
  },
  tag_range_empty: {
    message: 'No item on this list has a tag in {range}',
    field: 'range',
  },
  regroup_not_held: { message: '{tag} is no longer with this holder' },
  nothing_to_carry_over: { message: 'These marks were carried over already' },
  hand_off_reported: {
    message: 'The crew’s sealed report names the receiver, so it cannot change',
  },
  hand_off_relied_on: {
    message: 'A later hand-off passed these items on, so this one must stay',
  },
  no_late_findings: { message: 'Every finding is on a signed document' },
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
  hand_off_cancelled: { message: 'This hand-off was canceled' },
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
