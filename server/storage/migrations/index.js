import * as firstTables from './001-first-tables.js';

// A released migration never changes. Add the next number instead.
export const migrations = { '001-first-tables': firstTables };

// Every table with its primary key, for backups.
export const tableKeys = {
  settings: ['name'],
  organisations: ['id'],
  users: ['id'],
  tokens: ['hash'],
  signInAttempts: ['emailHash'],
  apiKeys: ['hash'],
  records: ['key'],
  history: ['orgId', 'id'],
  photoUploads: ['orgId', 'photoId', 'hash'],
  loads: ['orgId', 'loadId'],
  handIns: ['id'],
  handInChanges: ['handInId', 'changeId'],
  handInPdfs: ['handInId', 'documentId'],
};
