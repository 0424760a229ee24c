import { Command, Option } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { refusalText } from '../../src/domain/documents/index.js';
import { limits } from '../../src/domain/limits.js';
import { timeText } from '../../src/domain/pdf/times.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { readRecord } from '../verify/readRecord.js';
import { copyOnDisk, copyOverHttp } from '../verify/serverCopy.js';
import { orgOption, urlOption } from './options.js';

// A file's text must not be able to draw a verdict of its own on the terminal.
const say = text => console.log(text.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, ' '));

const fail = message => {
  throw ruleError('not_verified', { reason: message });
};

const describe = ({ snapshot, signatures, document }) => {
  const { title, shipment, refusal } = snapshot;
  const training = shipment.training ? ' (TRAINING)' : '';
  say(`Document  ${document.id}: ${title}${training}`);
  say(`Shipment  ${shipment.number}, ${shipment.customerName}`);
  for (const {
    signerName,
    signerRole,
    signedAt,
    utcOffset,
    relation,
  } of signatures) {
    const role = relation ? `agent for the customer: ${relation}` : signerRole;
    say(`Signer    ${signerName} (${role}), ${timeText(signedAt, utcOffset)}`);
  }
  if (refusal) {
    say(`Unsigned  ${refusalText(refusal)}`);
  }
  say(`Content   ${document.contentHash}`);
  say(`Seal      ${document.sealHash}`);
};

const compare = (file, copy) => {
  const kept = readRecord(copy.bytes);
  if (kept.fileHash === file.fileHash) {
    return `Verified: the file is byte for byte the server’s ${copy.reprint ? 'reprint' : 'copy'}.`;
  }
  if (kept.document.sealHash !== file.document.sealHash) {
    fail(
      'The signed record in this file is not the one that the server holds.',
    );
  }
  if (file.document.reprint) {
    fail(
      'This reprint holds the same record as the server, but is not the server’s file, so its pages are unproven. Use the server’s file.',
    );
  }
  return fail(
    copy.reprint
      ? 'The record matches the server’s, but the signing phone has not uploaded its PDF, so the pages were not checked.'
      : 'The file differs from the server’s copy. Its attached record matches, but its pages may have been changed.',
  );
};

const verifyFile = async (path, options) => {
  const found = await stat(path);
  if (!found.isFile() || found.size > limits.pdfBytes) {
    fail(`${path} is not a PDF of at most ${limits.pdfBytes / 2 ** 20} MB.`);
  }
  const file = readRecord(await readFile(path));
  describe(file);
  if (!options.server && !options.data) {
    return 'The attached record matches its hashes. The pages were not checked, and nor was the file’s origin: give --server or --data to compare it with the server’s copy.';
  }
  const fetchCopy = options.server ? copyOverHttp : copyOnDisk;
  return compare(file, await fetchCopy(options, file.document.id));
};

export const verify = new Command('verify')
  .description('check a signed PDF’s hashes, and compare it with the server’s')
  .argument('<file>')
  .addOption(
    new Option('--server <address>', 'compare with this server').argParser(
      urlOption().parseArg,
    ),
  )
  .option('--email <address>', 'sign in there, with MOVING_INVENTORY_PASSWORD')
  .addOption(
    new Option('--data <dir>', 'or compare with this data folder').env(
      'DATA_DIR',
    ),
  )
  .addOption(orgOption())
  .action(async (path, options) => {
    try {
      say(await verifyFile(path, options));
    } catch (error) {
      if (!error.code) {
        throw error;
      }
      say(`NOT VERIFIED. ${error.message}`);
      process.exitCode = 1;
    }
  });
