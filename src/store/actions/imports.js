import * as v from 'valibot';
import { ruleError } from '../../domain/errors/index.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../../domain/limits.js';
import { checked } from './replies.js';

// The same export comes again next week, with the same odd headers.
const columnsKey = kind => `import-columns/${kind}`;

const resultFields = {
  rows: v.array(v.looseObject({})),
  reading: v.looseObject({}),
};

// A request is `{ kind, file, choices }`, and its choices are `dateOrder`,
// `sheet`, `encoding`, `columns` and `restore`.
const sendFile = async ({ api, drafts }, { kind, file, choices }, preview) => {
  if (file.blob.size > MAX_IMPORT_BYTES) {
    throw ruleError('import_too_large', { megabytes: MAX_IMPORT_MEGABYTES });
  }
  const { dateOrder, ...rest } = choices;
  const columns =
    choices.columns ?? (await drafts.read(columnsKey(kind))) ?? {};
  const options = { ...rest, columns, preview };
  return checked(
    resultFields,
    await api.importFile(kind, file.blob, dateOrder, options),
  );
};

// Gives what saving would, or `{ code, problems, reading }` for a file at fault.
export const previewImport = async (workspace, request) => {
  if (request.choices.columns) {
    await workspace.drafts.write(
      columnsKey(request.kind),
      request.choices.columns,
    );
  }
  // The preview must know of this browser's own edits.
  await workspace.sync.syncRecords().catch(() => {});
  return sendFile(workspace, request, true).catch(error => {
    if (!error.body?.problems) {
      throw error;
    }
    return error.body;
  });
};

export const saveImport = async (workspace, request) => {
  const result = await sendFile(workspace, request);
  workspace.sync.soon();
  return result;
};
