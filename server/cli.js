#!/usr/bin/env node
import { Command } from 'commander';
import { bodyOf } from '../src/domain/merge/refusals.js';
import { backup } from './commands/backup.js';
import { demo } from './commands/demo.js';
import { exportClaim } from './commands/export.js';
import { importFile } from './commands/import.js';
import { invite } from './commands/invite.js';
import { org } from './commands/org.js';
import { restore } from './commands/restore.js';
import { serve } from './commands/serve.js';
import { verify } from './commands/verify.js';

const commands = [
  demo,
  serve,
  org,
  invite,
  importFile,
  exportClaim,
  verify,
  backup,
  restore,
];

const program = new Command('moving-inventory').description(
  'The backend of Moving Inventory. Set DATABASE_URL to use PostgreSQL.',
);
commands.forEach(command => program.addCommand(command));

try {
  await program.parseAsync();
} catch (error) {
  // Broken rules and the system's errors have a code, and explain themselves.
  console.error(error.code ? bodyOf(error).message || error.code : error);
  process.exitCode = 1;
}
