// Remembering each blob spares a fetch, which a content policy may forbid.
const blobs = new Map();

export function createBlobUri(blob) {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function blobAt(uri) {
  if (!blobs.has(uri)) {
    throw new Error(`There is no file at ${uri}.`);
  }
  return blobs.get(uri);
}

export function releaseBlobUri(uri) {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
