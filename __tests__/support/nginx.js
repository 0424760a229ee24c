import { spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { findFreePort } from './freePort.js';

const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

// Puts nginx, set up as docs/server.md says, in front of `serverUrl` on loopback.
export const startNginx = async (serverUrl, wantedPort) => {
  const manual = fs.readFileSync('docs/server.md', 'utf8');
  const [, location] = /```nginx\n([^`]*)```/.exec(manual);
  const port = wantedPort || (await findFreePort());
  const folder = fs.mkdtempSync(join(tmpdir(), 'nginx-'));
  fs.writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid;
    events { worker_connections 4096; }
    http {
      access_log off;
      ${TEMPORARY.map(name => `${name}_temp_path ${name};`).join(' ')}
      server {
        listen 127.0.0.1:${port};
        ${location.replace('http://127.0.0.1:8080', serverUrl)}
      }
    }`,
  );
  const child = spawn(
    process.env.TEST_NGINX,
    ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'],
    { stdio: 'inherit' },
  );
  const kill = () => child.kill();
  process.on('exit', kill);
  const ended = once(child, 'exit');
  // It writes this file once it is listening.
  while (!fs.existsSync(join(folder, 'nginx.pid'))) {
    if (child.exitCode !== null) {
      throw new Error(`nginx did not start: see ${folder}/error.log`);
    }
    await pause(10);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      process.off('exit', kill);
      kill();
      await ended;
      fs.rmSync(folder, { recursive: true });
    },
  };
};
