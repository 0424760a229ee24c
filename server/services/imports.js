import { makeRecord, mergeEdit } from '../../src/domain/merge/index.js';
import { RuleError, ruleError } from '../../src/domain/errors/index.js';
import { changedFields } from '../../src/domain/records/edits.js';
import { ImportError } from '../import/readError.js';
import { readLoadFile } from '../import/readLoads.js';
import { readShipmentFile } from '../import/readShipments.js';
import { appendHistory } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { saveLoads } from './loads.js';
import { sha256 } from './secrets.js';
import { officeEntry } from './shipments.js';

// The id follows from the number, so importing again after a restore gives
// the phones' unsent work its shipment back.
const importedId = number => sha256(number.toUpperCase()).slice(0, 20);

const crewByEmail = async ({ db, orgId }) => {
  const crew = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('orgId', '=', orgId)
    .where('removed', '=', 0)
    .execute();
  return new Map(crew.map(({ id, email }) => [email, id]));
};

// A file may repeat a shipment that an admin made with another id.
const fetchExisting = async ({ ledger, reader }, numbers) => {
  const found = (await reader.lookUp('shipments', numbers)).filter(
    ({ record }) => record.source === 'assigned',
  );
  found.forEach(ledger.remember);
  const idByNumber = new Map(
    found.map(({ record }) => [record.number, record.id]),
  );
  const ids = numbers.map(
    number => idByNumber.get(number) ?? importedId(number),
  );
  await ledger.load(ids.map(id => ({ type: 'shipments', id })));
  return ids;
};

const fieldsOf = ({ number, assignedTo, ...order }, shipment, crew) => {
  const fields = shipment ? order : { ...order, number, source: 'assigned' };
  if (shipment && !order.notes) {
    // An empty cell must not wipe what the crew has written.
    delete fields.notes;
  }
  if (assignedTo) {
    fields.assignedUserIds = assignedTo.map(email => {
      if (!crew.has(email)) {
        throw ruleError('not_in_crew', { email });
      }
      return crew.get(email);
    });
  }
  return changedFields(shipment, { type: 'shipments', fields });
};

export const importShipments = (backend, orgId, rows) =>
  transact(backend, orgId, async transaction => {
    const { db, ledger, now, authorFor } = transaction;
    const crew = await crewByEmail(transaction);
    const ids = await fetchExisting(
      transaction,
      rows.map(row => row.number),
    );
    const author = authorFor();
    const result = { created: 0, updated: 0, unchanged: 0, locked: [] };
    const history = [];

    const importRow = (row, id) => {
      const shipment = ledger.get('shipments', id);
      let fields = fieldsOf(row, shipment, crew);
      const { assignedUserIds, ...order } = fields;
      if (shipment?.signed && Object.keys(order).length > 0) {
        result.locked.push(row.number);
        fields = assignedUserIds ? { assignedUserIds } : {};
      }
      if (Object.keys(fields).length === 0) {
        result.unchanged += 1;
        return;
      }
      const write = shipment ? mergeEdit : makeRecord;
      write(ledger, { type: 'shipments', id, fields }, author);
      history.push(officeEntry(id, fields, author));
      result[shipment ? 'updated' : 'created'] += 1;
    };

    const problems = [];
    rows.forEach((row, index) => {
      try {
        importRow(row, ids[index]);
      } catch (error) {
        if (!(error instanceof RuleError)) {
          throw error;
        }
        const message = `Order ${row.number}: ${error.message}`;
        problems.push({ line: null, message });
      }
    });
    if (problems.length > 0) {
      throw new ImportError('bad_rows', problems.slice(0, 100));
    }
    await appendHistory(db, orgId, history, now);
    return result;
  });

export const importers = {
  shipments: { read: readShipmentFile, save: importShipments },
  loads: { read: readLoadFile, save: saveLoads },
};
