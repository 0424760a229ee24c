import { createHash } from 'node:crypto';

export const sha256 = (value, encoding = 'hex') =>
  createHash('sha256').update(value).digest(encoding);
