import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../__tests__/support/freePort.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

const findPrograms = () => {
  if (process.env.PG_BIN) {
    return process.env.PG_BIN;
  }
  if (!fs.existsSync(DEBIAN_FOLDER)) {
    throw new Error(
      'Install PostgreSQL (apt install postgresql), or set PG_BIN to the folder that holds initdb.',
    );
  }
  const newest = fs.readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a)[0];
  return join(DEBIAN_FOLDER, newest, 'bin');
};

// PostgreSQL refuses to run as root.
const ordinaryUser = () => {
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
};

// Runs `work(url)` against a new cluster on loopback, then removes it.
export const withPostgres = async work => {
  const programs = findPrograms();
  const folder = fs.mkdtempSync(join(tmpdir(), 'postgres-'));
  const user = ordinaryUser();
  const password = randomUUID();
  const port = await findFreePort();
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...user,
    });

  // An interrupt ends the work's own processes; this one stays to clean up.
  const outlive = () => {};
  process.on('SIGINT', outlive);
  try {
    fs.writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
    if (user) {
      fs.chownSync(folder, user.uid, user.gid);
    }
    run(
      'initdb',
      '--username=test',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    const options = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=200`;
    run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
    try {
      return await work(
        `postgres://test:${password}@127.0.0.1:${port}/postgres`,
      );
    } finally {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
    }
  } finally {
    process.off('SIGINT', outlive);
    fs.rmSync(folder, { recursive: true, force: true });
  }
};
