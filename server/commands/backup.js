import { Command } from 'commander';
import { writeBackup } from '../storage/backup.js';
import { dataOption, storageOf } from './options.js';

export const backup = new Command('backup')
  .description('copy the database and media, while the server runs or not')
  .argument('<dir>', 'a new or empty folder')
  .addOption(dataOption())
  .action(async (folder, options) => {
    const { records, files, damaged } = await writeBackup(
      storageOf(options),
      folder,
    );
    console.log(`Backed up ${records} records and ${files} files to ${folder}`);
    for (const path of damaged) {
      console.error(`${path} is damaged. Replace it from an earlier backup.`);
      process.exitCode = 1;
    }
  });
