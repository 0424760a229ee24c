import { spawnSync } from 'node:child_process';
import { withPostgres } from './postgres.js';

// With TEST_DATABASE_URL set, every test server gets its own database there.
const steps = [
  ['node_modules/jest/bin/jest.js', '__tests__/server', '__tests__/contract'],
  [
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test',
    '--test-reporter=spec',
    'e2e/load/crowd.test.js',
    'e2e/load/twoServers.test.js',
  ],
];

await withPostgres(url => {
  const env = { ...process.env, TEST_DATABASE_URL: url };
  const passes = args =>
    spawnSync(process.execPath, args, { env, stdio: 'inherit' }).status === 0;
  process.exitCode = steps.every(passes) ? 0 : 1;
});
