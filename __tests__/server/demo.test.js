import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { openBackend } from '../../server/backend.js';
import { listShipments } from '../../server/services/jobs.js';
import { chooseOrganisation } from '../../server/services/organisations.js';

test('the demo keeps to its own folder and to loopback', async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'demo-'));
  const child = spawn(process.execPath, [resolve('server/cli.js'), 'demo'], {
    cwd,
    env: { ...process.env, PORT: '0', HOST: '0.0.0.0', DATA_DIR: 'real' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = [];
  for await (const line of createInterface(child.stdout)) {
    lines.push(line);
    if (line.startsWith('Press Ctrl+C')) {
      child.kill('SIGTERM');
    }
  }
  await (child.exitCode ?? once(child, 'exit'));

  expect(lines[0]).toMatch(/listening on http:\/\/127\.0\.0\.1:\d+$/);
  expect(lines.join('\n')).toMatch(/packer@.*\n.*driver@.*\n.*admin@/);
  expect(existsSync(join(cwd, 'real'))).toBe(false);

  const backend = await openBackend({ dataDir: join(cwd, '.demo') });
  const { id } = await chooseOrganisation(backend);
  const shipments = await listShipments(backend, id);
  await backend.close();
  await rm(cwd, { recursive: true });
  expect(new Set(shipments.map(shipment => shipment.status))).toEqual(
    new Set([
      'draft',
      'inventorying',
      'inventoried',
      'in_transit',
      'delivered',
    ]),
  );
  expect(shipments.filter(shipment => shipment.storedCount > 0)).toMatchObject([
    { status: 'in_transit', deliveredCount: 8, missingCount: 0 },
  ]);
}, 120000);
