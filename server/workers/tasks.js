import { RuleError } from '../../src/domain/errors/index.js';
import { setLocale } from '../../src/domain/language/index.js';
import { openBackend } from '../backend.js';
import { readImportFile } from '../import/index.js';
import { ImportError } from '../import/readError.js';
import { buildExport } from '../services/exports.js';
import { previewImport, saveImport } from '../services/imports.js';
import { renderReprint } from '../services/reprints.js';
import { handleRoute } from './routeTask.js';
import { reviewChangedShipments } from '../services/reviews.js';

// A file's rows travel as text, which the main thread passes on without unpacking.
const withFile =
  run =>
  (backend, { orgId, file, ...request }) =>
    run(backend, orgId, { ...request, file: JSON.parse(file) });

const tasks = {
  readImport: async (backend, { kind, bytes, options }) => {
    const file = await readImportFile(kind, Buffer.from(bytes), options);
    const isSound = file.problems.length === 0 && !file.reading.dates.question;
    return { file: JSON.stringify(file), isSound };
  },
  previewImport: withFile(previewImport),
  saveImport: withFile(saveImport),
  report: buildExport,
  review: reviewChangedShipments,
  reprint: renderReprint,
  route: handleRoute,
};

// An error loses its class and fields between threads, so a refusal is a result.
export default async function runTask({ task, input, storage, now }) {
  // A thread runs one task at a time, so the locale can last while it waits.
  setLocale(input.locale ?? 'en-US');
  // The server has upgraded the data, and checking that reads every shipment.
  const backend = await openBackend({
    ...storage,
    now: () => now,
    upgrade: false,
  });
  try {
    return { result: await tasks[task](backend, input) };
  } catch (error) {
    if (error instanceof RuleError || error instanceof ImportError) {
      return { rejected: { ...error, message: error.message } };
    }
    throw error;
  } finally {
    await backend.close();
  }
}
