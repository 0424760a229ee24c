import * as firstTables from './001-first-tables.js';
import * as importedRows from './002-imported-rows.js';
import * as changeSenders from './003-change-senders.js';
import * as passing from './004-passing.js';
import * as lastSyncs from './005-last-syncs.js';
import * as searchCodes from './006-search-codes.js';

// A released migration never changes. Add the next number instead.
export const migrations = {
  '001-first-tables': firstTables,
  '002-imported-rows': importedRows,
  '003-change-senders': changeSenders,
  '004-passing': passing,
  '005-last-syncs': lastSyncs,
  '006-search-codes': searchCodes,
};

// Every table with its primary key, for backups.
export const tableKeys = {
  settings: ['name'],
  organisations: ['id'],
  users: ['id'],
  tokens: ['hash'],
  signInAttempts: ['emailHash'],
  apiKeys: ['hash'],
  records: ['key'],
  searchCodes: ['code', 'key'],
  history: ['orgId', 'id'],
  photoUploads: ['orgId', 'photoId', 'hash'],
  loads: ['orgId', 'loadId'],
  importedRows: ['orgId', 'kind', 'id'],
  handIns: ['id'],
  handInChanges: ['handInId', 'changeId'],
  handInPdfs: ['handInId', 'documentId'],
};
