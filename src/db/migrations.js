import { t } from '../domain/language/index.js';

// Migration N brings a database from version N - 1 to N. A released one is
// never edited. All SQL here and beside it must run on SQLite 3.9.
export const migrations = [
  [
    `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      shipment_id TEXT,
      data TEXT NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    `CREATE INDEX records_by_shipment ON records (shipment_id, type)`,
    // Sent changes stay, to be sent again if the server is ever restored.
    `CREATE TABLE changes (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      shipment_id TEXT,
      state TEXT NOT NULL,
      data TEXT NOT NULL,
      refusal TEXT
    )`,
    `CREATE INDEX changes_by_state ON changes (state, position)`,
    `CREATE TABLE holdings (
      shipment_id TEXT PRIMARY KEY,
      cursor TEXT NOT NULL,
      complete INTEGER NOT NULL
    )`,
    `CREATE TABLE media (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      shipment_id TEXT NOT NULL,
      hash TEXT,
      state TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0,
      retry_at TEXT NOT NULL DEFAULT '',
      PRIMARY KEY (kind, id)
    )`,
    `CREATE INDEX media_by_state ON media (state, kind)`,
    `CREATE TABLE drafts (key TEXT PRIMARY KEY, data TEXT NOT NULL)`,
    `CREATE TABLE spares (
      shipment_id TEXT NOT NULL,
      type TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE INDEX spares_by_shipment ON spares (shipment_id)`,
  ],
  // A change's state is kept apart, so that a sync rewrites none of its text.
  [
    `CREATE TABLE unaccepted (
      id TEXT PRIMARY KEY,
      state TEXT NOT NULL,
      refusal TEXT
    ) WITHOUT ROWID`,
    `INSERT INTO unaccepted
      SELECT id, state, refusal FROM changes WHERE state <> 'sent'`,
    `ALTER TABLE changes RENAME TO old_changes`,
    `CREATE TABLE changes (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      shipment_id TEXT,
      data TEXT NOT NULL
    )`,
    `INSERT INTO changes
      SELECT position, id, shipment_id, data FROM old_changes`,
    `DROP TABLE old_changes`,
  ],
  // Passing work between phones. Long texts come last, so that the rest of a
  // row is quick to read.
  [
    // 0.2.0 went on showing a dismissed change that the server had not judged.
    `UPDATE unaccepted SET state = 'refused'
      WHERE state = 'dismissed' AND refusal LIKE '%"unjudged":true%'`,
    `CREATE TABLE proofs (
      id TEXT PRIMARY KEY,
      shipment_id TEXT NOT NULL,
      user_id TEXT NOT NULL,
      signed_at TEXT NOT NULL,
      received_at TEXT NOT NULL,
      change_count INTEGER NOT NULL,
      in_copy INTEGER NOT NULL DEFAULT 0,
      pdfs TEXT NOT NULL,
      certificate TEXT NOT NULL,
      batch TEXT NOT NULL
    )`,
    `CREATE INDEX proofs_by_shipment ON proofs (shipment_id)`,
    `CREATE TABLE vouched (
      shipment_id TEXT NOT NULL,
      id TEXT NOT NULL,
      PRIMARY KEY (shipment_id, id)
    ) WITHOUT ROWID`,
    `CREATE TABLE copies (
      shipment_id TEXT NOT NULL,
      epoch TEXT NOT NULL,
      since TEXT NOT NULL,
      cursor TEXT NOT NULL,
      taken_at TEXT NOT NULL,
      size INTEGER NOT NULL,
      mark TEXT NOT NULL,
      statement TEXT NOT NULL
    )`,
    `CREATE TABLE pulls (shipment_id TEXT PRIMARY KEY, cursor TEXT NOT NULL)`,
    `INSERT INTO pulls SELECT shipment_id, cursor FROM holdings`,
  ],
  // Jobs leave the phone, and current ones are read first.
  [
    `ALTER TABLE holdings ADD COLUMN touched_at TEXT NOT NULL DEFAULT '0'`,
    `ALTER TABLE holdings ADD COLUMN worked_on INTEGER NOT NULL DEFAULT 0`,
    `UPDATE holdings SET touched_at = strftime('%s', 'now') || '000',
      worked_on = shipment_id IN (SELECT shipment_id FROM changes WHERE shipment_id IS NOT NULL)`,
    `CREATE INDEX media_by_shipment ON media (shipment_id, state)`,
    `CREATE INDEX shipments_by_day
      ON records (type, substr(data, instr(data, '"moveDate":"') + 12, 10))
      WHERE type = 'shipments'`,
  ],
];

export const migrate = async (database, steps = migrations) => {
  const [{ user_version: version }] = await database.query(
    'PRAGMA user_version',
  );
  if (version > steps.length) {
    throw new Error(
      t(
        'This phone’s records were saved by a newer version of the app. Update the app to open them.',
      ),
    );
  }
  for (let next = version; next < steps.length; next += 1) {
    await database.batch([
      ...steps[next].map(sql => [sql, []]),
      [`PRAGMA user_version = ${next + 1}`, []],
    ]);
  }
};
