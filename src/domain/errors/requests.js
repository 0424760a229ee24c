export default {
  no_room_to_download: {
    message:
      'This device is nearly full. Free up space in Profile, then try again.',
  },
  file_arrived_damaged: { message: 'The file arrived damaged.' },
  nested_too_deep: {
    code: 'invalid',
    message: 'Nest at most {levels} levels deep',
  },
  too_many_values: {
    code: 'too_large',
    message: 'The body may hold at most {values} values',
  },
  change_too_large: {
    code: 'too_large',
    message: 'A change may be at most {bytes} bytes',
  },
  not_json: { code: 'invalid', message: 'The body is not valid JSON' },
  encoding_unknown: {
    code: 'invalid',
    message: 'Send the body as it is, or with Content-Encoding: gzip',
  },
  server_busy: {
    code: 'unavailable',
    message: 'The server is busy with a long job. Try again shortly.',
  },
  server_disk_full: {
    code: 'unavailable',
    message:
      'The server’s disk is full. Your work stays on this phone until it has room.',
  },
  invalid_field: { code: 'invalid', message: '{reason}', translated: 'reason' },
  app_too_old: {
    message:
      'This app is too old for the server. Update it, or reload it in a browser. Your work stays on this phone, and syncs once you have.',
  },
  server_failed: { code: 'server', message: 'The server failed. Try again.' },
  too_many_requests: {
    code: 'throttled',
    message: 'Too many requests. Try again in a minute.',
  },
  upload_unreadable: {
    code: 'invalid',
    message: 'The upload could not be read: {reason}',
  },
  upload_without_file: {
    code: 'invalid',
    message: 'Send the file in a part named file',
  },
  not_a_pdf: { code: 'invalid', message: 'The file is not a whole PDF' },
  not_a_jpeg: { code: 'invalid', message: 'The file is not a JPEG photo' },
  photo_too_wide: {
    code: 'invalid',
    message: 'A photo is at most {pixels} pixels on its long edge',
  },
  hash_mismatch: { message: 'The file does not match its hash' },
  body_too_large: {
    code: 'too_large',
    message: 'The body may be at most {bytes} bytes',
  },
  file_too_large: {
    code: 'too_large',
    message: 'The file may be at most {bytes} bytes',
  },
};
