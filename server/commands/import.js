import { Argument, Command, Option } from 'commander';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';
import { importers } from '../services/imports.js';
import { chooseOrganisation } from '../services/organisations.js';
import { dataOption, orgOption, withBackend } from './options.js';

const readRows = (read, bytes, { dateOrder }) => {
  try {
    return read(bytes, { dateOrder });
  } catch (error) {
    if (error.code === 'date_order') {
      error.message += '\nAdd --date-order mdy or --date-order dmy.';
    }
    throw error;
  }
};

export const importFile = new Command('import')
  .description('add or update shipments or loads from a CSV or TSV file')
  .addArgument(new Argument('<kind>').choices(Object.keys(importers)))
  .argument('<file>')
  .option('--dry-run', 'print the rows as JSON, and use no database')
  .addOption(
    new Option('--date-order <order>', 'how to read 03/04/2027').choices([
      'mdy',
      'dmy',
    ]),
  )
  .addOption(orgOption())
  .addOption(dataOption())
  .action(async (kind, file, options) => {
    const { read, save } = importers[kind];
    // One byte past the limit is enough for the reader to refuse the file.
    const bytes = await buffer(
      createReadStream(file, { end: MAX_IMPORT_BYTES }),
    );
    const rows = readRows(read, bytes, options);
    if (options.dryRun) {
      console.log(JSON.stringify(rows, null, 2));
      return;
    }
    await withBackend(options, async backend => {
      const { id } = await chooseOrganisation(backend, options.org);
      const { created, updated, unchanged, locked } = await save(
        backend,
        id,
        rows,
      );
      console.log(
        `${created} created, ${updated} updated, ${unchanged} unchanged`,
      );
      if (locked?.length > 0) {
        console.log(`Signed, so their details stay: ${locked.join(', ')}`);
      }
    });
  });
