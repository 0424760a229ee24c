export default {
  damage_unsaid: { message: 'Say what the damage is', field: 'conditionCodes' },
  part_has_damage: {
    message:
      'Damage is noted on the {part}. Keep that part ticked, or remove the damage.',
  },
  item_limit: {
    message:
      'A shipment holds at most {count} items. Put the rest on a second order.',
  },
  photo_limit: {
    message: 'At most {count} photos fit here. Remove one to add another.',
  },
  room_unnamed: { message: 'Name the room' },
  room_exists: {
    message: '{room} already exists. To join the two, move the items there.',
  },
  room_in_use: { message: 'Move the items out of {room} first' },
};
