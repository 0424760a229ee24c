// 2,000 phones of ten carriers, on three servers that share PostgreSQL.
import { spawnSync } from 'node:child_process';
import { withPostgres } from './postgres.js';

await withPostgres(url => {
  const { status } = spawnSync(
    process.execPath,
    [
      '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
      '--test',
      '--test-reporter=spec',
      'e2e/load/crowd.test.js',
    ],
    {
      env: { CARRIERS: 10, SERVERS: 3, ...process.env, TEST_DATABASE_URL: url },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
});
