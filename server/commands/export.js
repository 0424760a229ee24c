import { Command } from 'commander';
import { open, rm } from 'node:fs/promises';
import { claimFileName } from '../../src/domain/documents/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { counted } from '../../src/domain/plural.js';
import { exportClaimFile, findShipment } from '../services/claimFiles.js';
import { chooseOrganisation } from '../services/organisations.js';
import { reportFileFaults } from './fileFaults.js';
import { dataOption, orgOption, withBackend } from './options.js';

// Never replaces a file, and leaves none behind when it fails.
const writeNewFile = async (path, fill) => {
  const handle = await open(path, 'wx').catch(error => {
    throw error.code === 'EEXIST' ? ruleError('file_exists', { path }) : error;
  });
  try {
    return await fill(bytes => handle.writeFile(bytes)).finally(() =>
      handle.close(),
    );
  } catch (error) {
    await rm(path);
    throw error;
  }
};

export const exportClaim = new Command('export')
  .description('write a shipment’s claim file: PDFs, photos and item history')
  .argument('<shipment>', 'its number or id')
  .option(
    '--out <file>',
    'the zip to write (default: named after the shipment)',
  )
  .addOption(orgOption())
  .addOption(dataOption())
  .action(async (number, options) => {
    const faults = [];
    const writeClaim = async backend => {
      const { id } = await chooseOrganisation(backend, options.org);
      const shipment = await findShipment(backend, id, number);
      const path = options.out ?? claimFileName(shipment);
      const { documents, photos, absent } = await writeNewFile(path, write =>
        exportClaimFile(backend, shipment, write),
      );
      console.log(
        `Wrote ${counted(documents, 'document')} and ${counted(photos, 'photo')} to ${path}`,
      );
      if (absent.length > 0) {
        console.log(`Left out, as the server lacks them: ${absent.join(', ')}`);
      }
    };
    await withBackend(options, writeClaim, {
      onFileFault: fault => faults.push(fault),
    });
    reportFileFaults(faults);
  });
