export default {
  attachment_missing: {
    code: 'invalid',
    message:
      'The file has no {name} attached. It is a draft, or is not as Moving Inventory wrote it.',
  },
  attachment_damaged: {
    code: 'invalid',
    message: 'The attached {name} is damaged.',
  },
  pdf_of_other_record: {
    code: 'invalid',
    message:
      'The PDF is a reprint, or does not carry this document’s snapshot and seal',
  },
  copy_unavailable: {
    code: 'not_found',
    message: 'This link has no paperwork at the moment',
  },
  snapshot_lost: {
    code: 'not_found',
    message:
      'The server has lost its copy of a signed document. It comes back when a phone that has it syncs.',
  },
};
