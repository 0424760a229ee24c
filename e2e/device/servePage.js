import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { build, mergeConfig, preview } from 'vite';
import appConfig from '../../web/vite.config.mjs';

/** Builds page.js as the app is built, and serves it until the tests end. */
export async function servePage() {
  const scratch = await mkdtemp(join(tmpdir(), 'device-page-'));
  const config = mergeConfig(appConfig, {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    build: { outDir: join(scratch, 'dist') },
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const server = await preview(config);
  after(async () => {
    await server.close();
    await rm(scratch, { recursive: true, force: true, maxRetries: 3 });
  });
  return { url: server.resolvedUrls.local[0], scratch };
}
