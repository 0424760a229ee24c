import { forIds, insertRows } from './sql.js';

const serializeRejection = ({
  code,
  problem,
  message,
  parameters,
  absent,
  unjudged,
}) => JSON.stringify({ code, problem, message, parameters, absent, unjudged });

// The queue's SQL. `changes` holds every change, and `unaccepted` the state of
// those that are unsent, refused or dismissed. Any other has been accepted.

// CROSS JOIN makes SQLite start from the short table.
export const selectInStates = states =>
  `SELECT shipment_id, data, refusal FROM unaccepted CROSS JOIN changes USING (id)
    WHERE state IN (${states.map(state => `'${state}'`)}) ORDER BY position`;

// The server keeps a change that lost to a signature, as a version of its record.
const LOST_TO_SIGNATURE = `refusal LIKE '%"code":"signed"%'`;

export const SELECT_KEPT_AND_UNSENT = `SELECT shipment_id, data
  FROM changes LEFT JOIN unaccepted USING (id)
  WHERE state IS NULL OR state = 'unsent' OR ${LOST_TO_SIGNATURE}
  ORDER BY position`;

// A row is `[id, shipmentId, text]`.
export const addUnsent = rows => [
  ...insertRows('INSERT INTO changes (id, shipment_id, data)', rows),
  ...insertRows(
    'INSERT INTO unaccepted (id, state)',
    rows.map(([id]) => [id, 'unsent']),
  ),
];

export const markAccepted = ids =>
  forIds('DELETE FROM unaccepted WHERE id IN', ids);

export const remove = ids => [
  ...forIds('DELETE FROM changes WHERE id IN', ids),
  ...markAccepted(ids),
];

export const rewrite = change => [
  'UPDATE changes SET data = ? WHERE id = ?',
  [JSON.stringify(change), change.id],
];

export const refile = (fromId, toId) => [
  'UPDATE changes SET shipment_id = ? WHERE shipment_id = ?',
  [toId, fromId],
];

export const markRejected = result => [
  `UPDATE unaccepted SET state = 'refused', refusal = ? WHERE id = ?`,
  [serializeRejection(result), result.id],
];

export const markDismissed = ids =>
  forIds(`UPDATE unaccepted SET state = 'dismissed' WHERE id IN`, ids);

export const markEveryRejectedUnsent = () => [
  `UPDATE unaccepted SET state = 'unsent' WHERE state = 'refused'`,
  [],
];

export const markEveryKeptUnsent = () => [
  [`DELETE FROM unaccepted WHERE ${LOST_TO_SIGNATURE}`, []],
  [
    `INSERT OR IGNORE INTO unaccepted (id, state) SELECT id, 'unsent' FROM changes`,
    [],
  ],
];
