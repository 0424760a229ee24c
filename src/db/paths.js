// Paths inside the user's media folder. They are relative, since iOS moves
// the folder when the app is updated.
export const photoPath = (id, size = 'full') =>
  size === 'full' ? `photos/${id}.jpg` : `photos/${size}/${id}.jpg`;

export const snapshotPath = contentHash => `snapshots/${contentHash}.json`;

export const pdfPath = documentId => `pdfs/${documentId}.pdf`;

export const reprintPath = documentId => `reprints/${documentId}.pdf`;
