import compress from '@fastify/compress';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { fileURLToPath } from 'node:url';
import { DAY, MINUTE } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { routes } from '../routes/index.js';
import { SMALL_BODY_BYTES } from './bodies.js';
import { sendError } from './errors.js';
import { acceptJson } from './json.js';
import { openApiOptions } from './openApi.js';
import { addRoute } from './routing.js';
import { serveWebApp } from './webApp.js';

const safeHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

// Records and the browser build shrink to a fraction, even at the quickest
// level. Replies that hold a secret are all under the threshold.
const compression = {
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  threshold: 32 * 1024,
  // Up to here it takes a millisecond, which is less than a stream's upkeep.
  syncThreshold: 256 * 1024,
  globalDecompression: false,
};

// The route's pattern is logged and never the address, which can hold an
// invite, an e-mail or a token.
const logRequest = async (request, reply) =>
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      orgId: request.user?.orgId,
      userId: request.user?.id,
      appVersion: request.headers['x-app-version']?.slice(0, 40),
    },
    'request',
  );

export const createApp = async (
  backend,
  {
    logger = false,
    trustProxy = false,
    requestsPerMinute = 6000,
    webDist = fileURLToPath(new URL('../../web/dist', import.meta.url)),
  } = {},
) => {
  const app = Fastify({
    logger: logger && {
      ...logger,
      serializers: { req: ({ method }) => method },
    },
    trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SMALL_BODY_BYTES,
    // A PDF may take hours on one bar of signal, so it is a stall that is cut.
    requestTimeout: DAY,
    connectionTimeout: 5 * MINUTE,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendError,
  });
  app.decorateRequest('user', null);
  app.decorateRequest('denial', null);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () =>
    Promise.reject(ruleError('address_not_found')),
  );
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(safeHeaders);
  });
  app.addHook('onResponse', logRequest);
  acceptJson(app);

  await app.register(compress, compression);
  await app.register(swagger, openApiOptions);
  await app.register(async api => {
    await api.register(formBody);
    await api.register(multipart);
    await api.register(rateLimit, {
      max: requestsPerMinute,
      timeWindow: MINUTE,
      errorResponseBuilder: () => ruleError('too_many_requests'),
      // Bad tokens count apart, so they keep nobody at that address from signing in.
      keyGenerator: ({ user, ip, denial }) =>
        user?.id ?? (denial ? `${ip} denied` : ip),
    });
    routes.forEach(route => addRoute(api, backend, route));
  });
  await serveWebApp(app, webDist);
  return app;
};
