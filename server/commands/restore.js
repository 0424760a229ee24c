import { Command } from 'commander';
import { recheckFiles } from '../services/storedFiles.js';
import { restoreBackup } from '../storage/restore.js';
import { dataOption, chooseStorage, withBackend } from './options.js';

export const restore = new Command('restore')
  .description('load a backup into an empty SQLite or PostgreSQL database')
  .argument('<dir>', 'the backup’s folder')
  .option('--skip-damaged', 'go on without media that is damaged or missing')
  .addOption(dataOption())
  .action(async (folder, options) => {
    const { records, files, lacking, mistaken } = await restoreBackup(
      chooseStorage(options),
      folder,
      options,
    );
    await withBackend(options, backend => recheckFiles(backend, mistaken));
    for (const { orgId, key } of lacking) {
      console.error(`The backup lacks media/${orgId}/${key}.`);
    }
    console.log(
      `Restored ${records} records and ${files} files. Phones will send again what the backup lacks.`,
    );
  });
