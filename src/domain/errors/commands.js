export default {
  file_exists: {
    code: 'invalid',
    message: '{path} exists. Name another file with --out.',
  },
  not_verified: { message: '{reason}' },
  no_organisation_yet: {
    code: 'not_found',
    message: 'No organisation exists yet. Make one with org.',
  },
  organisation_unclear: {
    code: 'not_found',
    message: 'Name one organisation with --org:{choices}',
  },
  nothing_to_back_up: {
    code: 'not_found',
    message: 'That database has nothing to back up',
  },
  no_server_data: {
    code: 'not_found',
    message: '{dataDir} holds no server data',
  },
  folder_not_empty: { code: 'conflict', message: '{folder} is not empty' },
  backup_unfinished: {
    code: 'not_found',
    message: '{folder} is not a finished backup',
  },
  backup_too_new: {
    code: 'invalid',
    message: 'A later release made this backup. Upgrade first.',
  },
  backup_table_damaged: { code: 'invalid', message: '{path} is damaged' },
  database_in_use: {
    code: 'conflict',
    message:
      'That database is in use. Restore into a new data folder or database.',
  },
  backup_lacks_files: { code: 'invalid', message: '{report}' },
  number_unknown: {
    code: 'not_found',
    message: 'No shipment has the number {number}',
  },
  number_shared: {
    code: 'not_found',
    message: 'Several shipments have that number. Give one id: {ids}',
  },
};
