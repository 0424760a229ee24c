export default {
  passing_not_work: {
    message:
      'That is not a colleague’s work. Ask them to open the shipment and choose Pass work.',
  },
  passing_damaged: {
    code: 'invalid',
    message:
      'That work arrived damaged, so nothing was changed. Ask for it again.',
  },
  passing_foreign: {
    message: 'That work belongs to another carrier, so it cannot be opened.',
  },
  passing_newer: {
    message:
      'That work comes from a newer version of the app. Update this phone, then try again.',
  },
  passing_key_missing: {
    message:
      'One of the two phones has not synced for a long time. Sync it, then try again.',
  },
  passing_too_large: {
    code: 'too_large',
    message: 'That work is too large to pass between phones. Sync it instead.',
  },
  passing_too_large_for_code: {
    message: 'That work is too large for a moving code. Send it as a file.',
  },
  passing_other_version: {
    message:
      'That work needs the same version of the app on both phones. Update them, then try again.',
  },
  passing_no_keys: {
    message:
      'This phone must sync once before it can pass work. Find a signal, then tap Sync now in Profile.',
  },
  passing_order_unknown: {
    message:
      'This phone does not know that order yet. Sync either phone, then try again.',
  },
  passing_author_unknown: {
    code: 'waiting',
    message: 'It is by {name}, who must be invited to the crew again',
  },
  passing_hand_in_pending: {
    code: 'waiting',
    message: 'It is by {name}, and waits for an admin to accept it',
  },
  passing_hand_in_discarded: {
    code: 'forbidden',
    message: 'It is by {name}, and an admin discarded it',
  },
  passing_id_used: {
    code: 'forbidden',
    message:
      'It was not saved, because another account has sent a different change in its place. Enter it again, and tell an admin.',
  },
  passing_unproven: {
    code: 'forbidden',
    message: 'That work does not carry its author’s signature.',
  },
};
