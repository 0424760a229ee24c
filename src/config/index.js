import { DAY, MINUTE, SECOND } from '../domain/durations.js';
import { limits } from '../domain/limits.js';

export const timeouts = {
  request: 60 * SECOND,
  probe: 10 * SECOND,
  // For a signed PDF to arrive, before a reprint is shown in its place.
  preview: 5 * SECOND,
  // The system may hold megabytes of an upload, and tell nothing of their progress.
  upload: 10 * MINUTE,
};

export const syncTiming = {
  afterEdit: 1 * SECOND,
  poll: 15 * SECOND,
  uploadRetries: [30 * SECOND, 2 * MINUTE, 10 * MINUTE],
  // After a restore, before a phone sends other people's lost work as its own.
  waitForAuthors: 3 * DAY,
};

export const photoSizes = {
  full: { longEdge: limits.photoLongEdge, quality: 80 },
  thumbnail: { longEdge: 240, quality: 70 },
};

// The free bytes below which a phone fetches no more files, unasked or asked.
export const diskReserves = { unasked: 500e6, asked: 100e6 };
