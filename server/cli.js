#!/usr/bin/env node
import { Command } from 'commander';
import { httpBody } from '../src/domain/errors/index.js';

// Each is the one export of commands/NAME.js.
const names = [
  'demo',
  'serve',
  'org',
  'invite',
  'import',
  'export',
  'verify',
  'backup',
  'restore',
];

const program = new Command('moving-inventory').description(
  'The backend of Moving Inventory. Set DATABASE_URL to use PostgreSQL.',
);
// Libraries take long to load, so a command that is named is loaded alone.
const named = names.filter(name => name === process.argv[2]);
for (const name of named.length > 0 ? named : names) {
  const [command] = Object.values(await import(`./commands/${name}.js`));
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  // Broken rules and the system's errors have a code, and explain themselves.
  console.error(error.code ? httpBody(error).message || error.code : error);
  process.exitCode = 1;
}
