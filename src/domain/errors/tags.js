export default {
  no_roll: { message: 'Choose a tag roll first.' },
  free_tag: {
    message: '{tag} is a free tag. To retag this item, tap its sticker.',
  },
  too_many_voids: {
    message:
      'At most {count} tags can be voided at once. Check for a mistyped tag.',
  },
  tag_in_use: { message: 'Tag in use by {name}', field: 'tag' },
  tag_void: { message: '{tag} is void: {reason}', field: 'tag' },
  only_drivers_manage_rolls: {
    code: 'forbidden',
    message: 'Only drivers and admins manage rolls',
  },
  roll_used: { message: 'Tags up to {tag} are already used' },
  roll_overlap: {
    message:
      '{range} is already on this shipment ({roll}). Use another prefix or other numbers.',
    field: 'prefix',
  },
  prefix_in_use: {
    message: 'Another roll on this shipment has that prefix.',
    field: 'prefix',
  },
  roll_deleted: { code: 'not_found', message: 'That roll was deleted' },
  roll_busy: { message: 'That roll is in use on another shipment' },
  not_on_roll: {
    message: '{tag} is on none of this shipment’s rolls',
    field: 'tag',
  },
  not_a_tag: {
    message: 'A tag is a number, with the roll’s prefix if it has one',
    field: 'tag',
  },
  roll_ended: { message: 'This roll has ended. Start a new roll.' },
  roll_too_short: {
    code: 'roll_ended',
    message:
      'This needs {needed} tags, and the roll has {left} left. Start a new roll.',
  },
  tag_moved_on: {
    message:
      '{tag} went back on its roll, which has moved on. List the item again.',
  },
  stray_tag: { code: 'no_roll', message: 'Say which roll {tag} is from.' },
  roll_lacks_tag: {
    message: '{tag} is not on this roll. Check its prefix and numbers.',
    field: 'prefix',
  },
  labels_off_roll: {
    message: 'Choose numbers from {first} to {last}, the lower one first',
  },
  too_many_labels: { message: 'Print at most {count} stickers at a time' },
  sticker_code_too_long: { message: 'That code is too long to be a sticker’s' },
  sticker_not_on_roll: {
    message: 'Type the number on the sticker, from {first} to {last}',
  },
  sticker_scanned_before: {
    message: '{tag} was scanned already. Scan a different sticker.',
  },
  sticker_codes_unrelated: {
    message:
      'These barcodes do not follow the numbers. Check the number, or scan each sticker as you list its item.',
  },
  packer_reassigns_roll: {
    code: 'forbidden',
    message: 'Packers cannot reassign a roll',
  },
  packer_edits_roll: {
    code: 'forbidden',
    message: 'Packers cannot edit or delete a roll',
  },
  roll_used_by_colleague: {
    code: 'forbidden',
    message: 'Another crew member is using this roll on another shipment',
  },
};
