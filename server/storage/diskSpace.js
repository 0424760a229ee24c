import { statfs } from 'node:fs/promises';
import { ruleError } from '../../src/domain/errors/index.js';

const RESERVE_BYTES = 64 * 1024 * 1024;
const RESERVE_SHARE = 0.02;

// The last of the disk is kept for records, which are small and cannot wait.
export const requireRoom = async folder => {
  const { bavail, blocks, bsize, files, ffree } = await statfs(folder);
  const reserve = Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE);
  if (bavail * bsize < reserve || (files > 0 && ffree === 0)) {
    throw ruleError('server_disk_full');
  }
};

// As the system, SQLite and PostgreSQL each say it.
export const isDiskFull = ({ code }) =>
  ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(code);
