export default {
  pdf_from_other_phone: {
    code: 'forbidden',
    message: 'Only the signing phone sends the PDF',
  },
  sitting_unsound: { code: 'invalid', message: '{reason}' },
  snapshot_not_json: { code: 'invalid', message: 'A signed text is not JSON' },
  snapshot_missing: {
    message:
      'The signed inventory has not reached this phone. Sync, then try again.',
  },
  already_signed: { message: 'The inventory is already signed' },
  inventory_not_replaceable: {
    message:
      'Everything has been picked up, so the inventory stands. Sign the changes instead.',
  },
  own_refusal: {
    field: 'side',
    message: 'You are signed in on this phone. Choose the other party.',
  },
  agent_only_for_customer: {
    code: 'invalid',
    message: 'An agent can sign only for the customer',
  },
  declared_value_unreadable: {
    field: 'declaredValue',
    message: 'Enter whole dollars, from 1 to 99,999,999',
  },
  no_items: { message: 'Add an item before signing' },
  duplicate_tags: { message: '{warning}' },
  no_changes: { message: 'Nothing has changed since signing' },
  document_too_long: {
    code: 'too_large',
    message: '{title} holds too much text to sign. Shorten the longest notes.',
  },
  claim_file_too_large: {
    code: 'too_large',
    message: 'A claim file holds at most 4 GB and 65,535 files',
  },
  pdf_already_kept: {
    code: 'signed',
    message: 'The document already has its PDF',
  },
  content_changed: {
    message:
      'The paperwork changed after it was reviewed. Please review it again.',
  },
  remark_too_long: { message: 'Use at most {count} characters' },
  remarks_too_long: {
    code: 'too_large',
    message:
      'The remarks can hold {count} characters in all. Shorten the longest.',
  },
  crew_must_sign: { message: 'The crew must sign' },
  both_must_sign: { message: 'Both parties must sign' },
};
