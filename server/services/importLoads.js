import {
  compareRow,
  listNewValues,
  updateLastImported,
} from '../import/compareRow.js';
import { findImportedRows } from '../storage/importedRows.js';
import { findStoredLoads, storeLoads } from './loads.js';

function planRow(load, lastImported, values, isRestoring) {
  if (load) {
    const changes = compareRow(load, lastImported ?? {}, values);
    const outcome = changes.length > 0 ? 'updated' : 'unchanged';
    return { outcome, changes, fields: listNewValues(changes) };
  }
  // Imported before and gone now: the load app has withdrawn it.
  if (lastImported && !isRestoring) {
    return { outcome: 'deleted', remember: undefined };
  }
  return { outcome: lastImported ? 'restored' : 'created', fields: values };
}

async function plan(source, rows, mayRestore) {
  const ids = rows.map(row => row.loadId ?? '');
  const loads = await findStoredLoads(source, ids);
  const imported = await findImportedRows(source, 'loads', ids);
  return rows.map(({ line, loadId: id, ...values }) => ({
    id,
    line,
    number: values.loadNumber,
    details: [values.origin, values.destination, values.pickupDate]
      .filter(Boolean)
      .join(' · '),
    remember: updateLastImported(imported.get(id), values),
    ...planRow(
      loads.get(id),
      imported.get(id),
      values,
      mayRestore(values.loadNumber),
    ),
  }));
}

const save = (transaction, steps) =>
  storeLoads(
    transaction,
    steps.map(({ id, fields }) => ({ loadId: id, ...fields })),
  );

export const loadImporter = { plan, save };
