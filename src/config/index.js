import { limits } from '../domain/limits.js';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

export const timeouts = {
  request: 60 * SECOND,
  probe: 10 * SECOND,
  file: 10 * MINUTE,
};

export const syncTiming = {
  afterEdit: 1 * SECOND,
  poll: 15 * SECOND,
  uploadRetries: [30 * SECOND, 2 * MINUTE, 10 * MINUTE],
};

export const photoSizes = {
  full: { longEdge: limits.photoLongEdge, quality: 80 },
  print: { longEdge: 640, quality: 70 },
  thumbnail: { longEdge: 240, quality: 70 },
};
