import { openBackend } from './backend.js';
import { createApp } from './http/app.js';
import { createReviews } from './services/reviews.js';
import { createWorkers } from './workers/pool.js';

const GRACE_MS = 10 * 1000;

// Takes the options of `openBackend`, `createWorkers` and `createApp`.
export const startServer = async ({
  host = '127.0.0.1',
  port = 0,
  ...options
}) => {
  const onFileFault = file => app.log.error(file, 'stored file');
  const backend = {
    ...(await openBackend({ ...options, onFileFault })),
    workers: createWorkers(options),
  };
  backend.listReviews = createReviews(backend, backend.workers);
  const app = await createApp(backend, options);
  app.addHook('onClose', () => backend.workers.close().finally(backend.close));

  // Requests in flight may finish. One that stalls is cut, and its phone
  // sends it again.
  const close = async () => {
    const cut = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearTimeout(cut);
  };

  try {
    return { url: await app.listen({ host, port }), app, backend, close };
  } catch (error) {
    await close();
    throw error;
  }
};
