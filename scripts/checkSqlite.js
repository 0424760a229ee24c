// Runs every statement that the storage tests send on SQLite 3.9.2, the version
// in Android 7. SQLITE_3_9 names its sqlite3 program; micromamba fetches one otherwise.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { migrations } from '../src/db/migrations.js';
import { root, run, scratchFolder } from './run.js';

const ENDS_OR_STARTS_TRANSACTION = /^\s*(begin|commit|rollback)\b/i;
// Statements run with no values bound, which a table's constraints may refuse.
const REFUSES_THE_VALUES = /constraint failed|datatype mismatch/;

function findOldSqlite() {
  if (process.env.SQLITE_3_9) {
    return process.env.SQLITE_3_9;
  }
  const prefix = join(root, 'node_modules/.cache/sqlite-3.9.2');
  const program = join(prefix, 'bin/sqlite3');
  if (!existsSync(program)) {
    const channel = ['--override-channels', '-c', 'conda-forge'];
    run('micromamba', [
      'create',
      '-y',
      '-p',
      prefix,
      ...channel,
      'sqlite=3.9.2',
    ]);
  }
  return program;
}

function runSuites(log) {
  run(
    process.execPath,
    [
      'node_modules/jest/bin/jest.js',
      '__tests__/db/database',
      '__tests__/sync/',
      '__tests__/formats/',
      // These rerun the simulation many times, on phones broken on purpose.
      '--testNamePattern=^(?!it is caught when)',
    ],
    { env: { ...process.env, SQL_LOG: log }, stdio: 'inherit' },
  );
}

// `SQL_LOG` may name the log that a run of all the tests has just written.
function logStatements(log) {
  if (!existsSync(log)) {
    runSuites(log);
  }
  return [...new Set(readFileSync(log, 'utf8').trim().split('\n'))]
    .map(line => JSON.parse(line))
    .filter(sql => !ENDS_OR_STARTS_TRANSACTION.test(sql));
}

const sqlite = findOldSqlite();
assert.match(run(sqlite, ['--version']), /^3\.9\./);
const scratch = scratchFolder('check-sqlite');

function failureOf(sql) {
  const { stderr } = spawnSync(sqlite, [join(scratch, 'old.db')], {
    input: `${sql};`,
    encoding: 'utf8',
  });
  return REFUSES_THE_VALUES.test(stderr) ? '' : stderr.trim();
}

// Proves that this program, read this way, does refuse newer SQL.
assert.match(failureOf('SELECT (1, 2) = (1, 2)'), /syntax error/);

// The migrations go first and in order, whenever the tests sent them.
const schema = migrations.flat();
const statements = [
  ...schema,
  ...logStatements(process.env.SQL_LOG ?? join(scratch, 'sql.log')).filter(
    sql => !schema.includes(sql),
  ),
];
for (const sql of statements) {
  const failure = failureOf(sql);
  if (failure) {
    console.error(`${failure}\n  ${sql}\n`);
    process.exitCode = 1;
  }
}
console.log(`Ran ${statements.length} distinct statements on SQLite 3.9.`);
