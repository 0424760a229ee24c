import { newId } from '../../../src/domain/ids.js';

// Only text, integer and bigint, which both databases treat alike. JSON is
// kept as text, since jsonb reorders keys. A trailing ? allows null.
const tables = {
  settings: { key: ['name'], text: ['name', 'value'] },
  organisations: { key: ['id'], text: ['id'], bigint: ['clock'] },
  users: {
    key: ['id'],
    text: ['id', 'orgId?', 'email', 'name', 'role', 'passwordHash?'],
    integer: ['removed'],
    bigint: ['createdAt'],
  },
  tokens: {
    key: ['hash'],
    text: ['hash', 'purpose', 'userId', 'challenge?'],
    bigint: ['expiresAt'],
  },
  signInAttempts: {
    key: ['emailHash'],
    text: ['emailHash'],
    integer: ['attempts'],
    bigint: ['expiresAt'],
  },
  apiKeys: {
    key: ['hash'],
    text: ['hash', 'id', 'orgId', 'name', 'createdAt'],
  },
  records: {
    key: ['key'],
    text: ['key', 'orgId', 'type', 'feed', 'lookup?', 'data', 'stamps'],
    bigint: ['seq'],
  },
  history: {
    key: ['orgId', 'id'],
    text: [
      'orgId',
      'id',
      'userId?',
      'type',
      'recordId',
      'updatedAt',
      'fields',
      'refusal?',
    ],
    integer: ['status', 'position'],
    bigint: ['receivedAt'],
  },
  photoUploads: {
    key: ['orgId', 'photoId', 'hash'],
    text: ['orgId', 'photoId', 'hash'],
    integer: ['held'],
  },
  loads: {
    key: ['orgId', 'loadId'],
    text: ['orgId', 'loadId', 'driverEmail?', 'data'],
  },
  handIns: {
    key: ['id'],
    text: ['id', 'orgId', 'userId', 'state', 'receivedAt'],
  },
  handInChanges: {
    key: ['handInId', 'changeId'],
    text: ['handInId', 'changeId', 'data'],
    integer: ['position'],
  },
  handInPdfs: {
    key: ['handInId', 'documentId'],
    text: ['handInId', 'documentId', 'hash'],
  },
};

const createTable = (db, name, { key, ...columnsByType }) => {
  let table = db.schema.createTable(name);
  for (const [type, columns] of Object.entries(columnsByType)) {
    for (const column of columns) {
      table = table.addColumn(column.replace('?', ''), type, definition =>
        column.endsWith('?') ? definition : definition.notNull(),
      );
    }
  }
  return table.addPrimaryKeyConstraint(`${name}Key`, key).execute();
};

export const up = async db => {
  for (const [name, table] of Object.entries(tables)) {
    await createTable(db, name, table);
  }
  const index = (table, ...columns) =>
    db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
  const indexes = [
    index('records', 'feed', 'seq'),
    index('records', 'orgId', 'seq'),
    index('records', 'lookup').where('lookup', 'is not', null),
    index('users', 'orgId'),
    index('users', 'email', 'removed'),
    index('users', 'email').unique().where('removed', '=', 0),
    index('tokens', 'userId'),
    index('signInAttempts', 'expiresAt'),
    index('loads', 'orgId', 'driverEmail'),
    index('handIns', 'orgId', 'state'),
  ];
  for (const statement of indexes) {
    await statement.execute();
  }
  await db
    .insertInto('settings')
    .values({ name: 'epoch', value: newId() })
    .execute();
};
