import { createLedger } from '../../src/domain/merge/index.js';
import { throwProblems } from '../import/readError.js';
import { saveImportedRows } from '../storage/importedRows.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { loadImporter } from './importLoads.js';
import { orderImporter } from './importOrders.js';

// `plan` gives a step for each row and writes nothing, so that a preview is
// what saving does. `save` takes the steps that change something.
const importers = { shipments: orderImporter, loads: loadImporter };

const WRITING = ['created', 'updated', 'restored'];

async function planImport(source, { kind, file, restore = [] }) {
  const restored = new Set(restore.map(number => number.toUpperCase()));
  const steps = await importers[kind].plan(source, file.rows, number =>
    restored.has(number?.toUpperCase()),
  );
  throwProblems(
    file,
    steps.flatMap(({ line, problems = [] }) =>
      problems.map(message => ({ line, message })),
    ),
  );
  return steps;
}

function describeImport(steps, { reading }) {
  const count = outcome =>
    steps.filter(step => step.outcome === outcome).length;
  const listNumbers = test => steps.filter(test).map(step => step.number);
  const isLocked = step => step.kept?.length > 0;
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    restored: count('restored'),
    locked: listNumbers(isLocked),
    deleted: listNumbers(step => step.outcome === 'deleted'),
    rows: steps
      .filter(step => step.outcome !== 'unchanged' || isLocked(step))
      .map(({ line, number, name, details, outcome, ...step }) => ({
        line,
        number,
        name,
        ...(outcome === 'created' && { details }),
        outcome,
        changes: step.changes ?? [],
        ...(isLocked(step) && { kept: step.kept }),
        ...(step.removedCrew?.length > 0 && { removedCrew: step.removedCrew }),
      })),
    reading,
  };
}

// A request is `{ kind, file, restore }`: the file as `readImportFile` gives
// it, and the numbers of deleted orders or withdrawn loads to bring back.
export async function previewImport({ db }, orgId, request) {
  const reader = createReader(db, orgId);
  const source = { db, orgId, reader, ledger: createLedger(reader) };
  return describeImport(await planImport(source, request), request.file);
}

export const saveImport = (backend, orgId, request) =>
  transact(backend, orgId, async transaction => {
    const steps = await planImport(transaction, request);
    await importers[request.kind].save(
      transaction,
      steps.filter(step => WRITING.includes(step.outcome)),
    );
    await saveImportedRows(
      transaction,
      request.kind,
      steps
        .filter(step => step.remember)
        .map(({ id, remember }) => ({ id, values: remember })),
    );
    return describeImport(steps, request.file);
  });

/** Imports orders that come from no file. */
export const importShipments = (backend, orgId, rows) =>
  saveImport(backend, orgId, {
    kind: 'shipments',
    file: { rows, problems: [], reading: {} },
  });
