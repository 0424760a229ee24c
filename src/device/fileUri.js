export const toFileUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const fromFileUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
