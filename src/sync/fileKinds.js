import { syncTiming } from '../config/index.js';
import { pdfPath, photoPath } from '../db/paths.js';

export const retryWaits = syncTiming.uploadRetries;
export const LONGEST_WAIT = retryWaits[retryWaits.length - 1];

export const fileKinds = {
  photo: {
    type: 'photos',
    locate: photoPath,
    mimeType: 'image/jpeg',
    upload: 'uploadPhoto',
    download: 'downloadPhoto',
  },
  pdf: {
    type: 'documents',
    locate: pdfPath,
    mimeType: 'application/pdf',
    upload: 'uploadPdf',
    download: 'downloadPdf',
  },
};

// A wait longer than any that we set means that the clock was put back.
export const isDue = ({ replica }, { retryAt }) => {
  const wait = retryAt ? Date.parse(retryAt) - replica.now() : 0;
  return wait <= 0 || wait > LONGEST_WAIT;
};

export const retryLater = ({ replica }, file, wait) =>
  replica.media.update({
    ...file,
    attempts: file.attempts + 1,
    retryAt: new Date(replica.now() + wait).toISOString(),
  });
