import fastifyStatic from '@fastify/static';
import { resolve } from 'node:path';

// The browser build asks nothing of any other address. React Native for Web
// injects its styles, and SQLite and the barcode reader are WebAssembly.
const policy = [
  "default-src 'self'",
  "script-src 'self' blob: 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob: data:",
  "frame-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

export const serveWebApp = (app, folder) =>
  app.register(async scope => {
    scope.addHook('onRequest', async (request, reply) => {
      reply.header('content-security-policy', policy);
      reply.header('cache-control', 'no-cache');
    });
    await scope.register(fastifyStatic, {
      root: resolve(folder),
      cacheControl: false,
      suppressWarning: true,
    });
    // The addresses of the app's own pages.
    scope.get('/app/*', (request, reply) => reply.sendFile('index.html'));
  });
