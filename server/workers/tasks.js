import { RuleError } from '../../src/domain/errors/index.js';
import { openBackend } from '../backend.js';
import { ImportError } from '../import/readError.js';
import { importers } from '../services/imports.js';
import { shipmentReport } from '../services/reports.js';
import { renderReprint } from '../services/reprints.js';

// Rows travel as text, which the main thread passes on without unpacking.
const tasks = {
  readImport: (backend, { kind, bytes, options }) =>
    JSON.stringify(importers[kind].read(Buffer.from(bytes), options)),
  saveImport: (backend, { kind, orgId, rows }) =>
    importers[kind].save(backend, orgId, JSON.parse(rows)),
  report: (backend, { orgId, dates }) => shipmentReport(backend, orgId, dates),
  reprint: renderReprint,
};

// An error loses its class and fields between threads, so a refusal is a result.
export default async function runTask({ task, input, storage, now }) {
  const backend = await openBackend({ ...storage, now: () => now });
  try {
    return { result: await tasks[task](backend, input) };
  } catch (error) {
    if (error instanceof RuleError || error instanceof ImportError) {
      return { refused: { ...error, message: error.message } };
    }
    throw error;
  } finally {
    await backend.close();
  }
}
