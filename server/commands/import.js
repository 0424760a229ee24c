import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';
import {
  describeDates,
  describeIgnoredColumns,
  describeLetters,
  describeProblem,
  describeRow,
  importEncodings,
  outcomeLabels,
} from '../../src/domain/orders/importWording.js';
import { layouts, readImportFile } from '../import/index.js';
import { ImportError, throwProblems } from '../import/readError.js';
import { previewImport, saveImport } from '../services/imports.js';
import { chooseOrganisation } from '../services/organisations.js';
import { dataOption, orgOption, withBackend } from './options.js';

const advice = {
  date_order: 'Add --date-order mdy or --date-order dmy.',
  no_header: 'To say which column is which, add --column "HEADER=FIELD".',
};

const addColumn = (text, columns) => {
  const [, header, field] = /^(.+)=(\w*)$/s.exec(text) ?? [];
  if (!header) {
    throw new InvalidArgumentError('Write it like "Booked for=customerName".');
  }
  return { ...columns, [header]: field || null };
};

const describeReading = ({ sheet, sheets, columns, dates, letters }) =>
  [
    sheets.length > 1 &&
      `Read the sheet ${sheet}. To read another of ${sheets.join(', ')}, add --sheet.`,
    describeIgnoredColumns(columns),
    describeDates(dates),
    letters &&
      `${describeLetters(letters)} It is read as --encoding ${letters.encoding}.`,
  ].filter(Boolean);

const describeResult = result =>
  [
    `${result.created} created, ${result.updated} updated, ${result.unchanged} unchanged`,
    ...describeReading(result.reading),
    ...result.rows.flatMap(row => [
      `${row.number}: ${outcomeLabels[row.outcome]}`,
      ...describeRow(row).map(sentence => `  ${sentence}`),
    ]),
    result.locked.length > 0 &&
      `Signed, so their details stay: ${result.locked.join(', ')}`,
    result.deleted.length > 0 &&
      `To bring back what was deleted, add --restore ${result.deleted.join(' ')}`,
  ].filter(Boolean);

function printRows(file) {
  throwProblems(file);
  describeReading(file.reading).forEach(line => console.error(line));
  const omitLine = (key, value) => (key === 'line' ? undefined : value);
  console.log(JSON.stringify(file.rows, omitLine, 2));
}

async function runImport(kind, path, options) {
  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(path, { end: MAX_IMPORT_BYTES }));
  const {
    dateOrder,
    sheet,
    encoding,
    column: columns,
    restore,
    preview,
  } = options;
  const file = await readImportFile(kind, bytes, {
    dateOrder,
    sheet,
    encoding,
    columns,
  });
  if (options.dryRun) {
    printRows(file);
    return;
  }
  await withBackend(options, async backend => {
    const { id } = await chooseOrganisation(backend, options.org);
    const run = preview ? previewImport : saveImport;
    const result = await run(backend, id, { kind, file, restore });
    console.log(describeResult(result).join('\n'));
    if (preview) {
      console.log('This is a preview. Nothing was saved.');
    }
  });
}

export const importFile = new Command('import')
  .description(
    'add or update shipments or loads from an .xlsx, CSV or TSV file',
  )
  .addArgument(new Argument('<kind>').choices(Object.keys(layouts)))
  .argument('<file>')
  .option('--preview', 'list what would change, and save nothing')
  .option('--dry-run', 'print the rows as JSON, and use no database')
  .addOption(
    new Option('--date-order <order>', 'how to read 03/04/2027').choices([
      'mdy',
      'dmy',
    ]),
  )
  .addOption(
    new Option('--encoding <name>', 'a text file’s, if it is misread').choices(
      Object.keys(importEncodings),
    ),
  )
  .option('--sheet <name>', 'the sheet of a workbook to read')
  .option(
    '--column <header=field>',
    'read a column as a field, or ignore it with "header="; may be repeated',
    addColumn,
  )
  .option('--restore <numbers...>', 'bring back these deleted orders or loads')
  .addOption(orgOption())
  .addOption(dataOption())
  .action((...args) =>
    runImport(...args).catch(error => {
      if (error instanceof ImportError) {
        const lines = [
          ...error.problems.map(describeProblem),
          advice[error.code],
        ];
        error.message = lines.filter(Boolean).join('\n');
      }
      throw error;
    }),
  );
