import { Command } from 'commander';
import { recheckFiles } from '../services/storedFiles.js';
import { writeBackup } from '../storage/backup.js';
import { reportFileFaults } from './fileFaults.js';
import { dataOption, chooseStorage, withBackend } from './options.js';

export const backup = new Command('backup')
  .description('copy the database and media, while the server runs or not')
  .argument('<dir>', 'a new or empty folder')
  .addOption(dataOption())
  .action(async (folder, options) => {
    const { records, files, faults, mistaken } = await writeBackup(
      chooseStorage(options),
      folder,
    );
    console.log(`Backed up ${records} records and ${files} files to ${folder}`);
    reportFileFaults(faults);
    if (mistaken.length > 0) {
      await withBackend(options, backend => recheckFiles(backend, mistaken), {
        upgrade: false,
      });
    }
  });
