import { Command } from 'commander';
import { restoreBackup } from '../storage/restore.js';
import { dataOption, storageOf } from './options.js';

export const restore = new Command('restore')
  .description('load a backup into an empty SQLite or PostgreSQL database')
  .argument('<dir>', 'the backup’s folder')
  .option('--skip-damaged', 'go on without media that is damaged or missing')
  .addOption(dataOption())
  .action(async (folder, options) => {
    const { records, files } = await restoreBackup(
      storageOf(options),
      folder,
      options,
    );
    console.log(
      `Restored ${records} records and ${files} files. Phones will send again what the backup lacks.`,
    );
  });
