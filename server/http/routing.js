import { accessLevels, readBearerToken } from './access.js';
import { checkAppVersion } from './appVersion.js';
import { readBody } from './bodies.js';
import { readUpload } from './uploads.js';
import { checkPart } from './validation.js';

const answer = async (backend, route, request, reply) => {
  const { method, url, upload, handle } = route;
  const asked = {
    user: request.user,
    params: checkPart(route.params, request.params, 'params'),
    query: checkPart(route.query, request.query, 'querystring'),
  };
  const run = body => handle({ backend, ...asked, body, request, reply });
  if (upload) {
    await backend.media.requireRoom();
    return run(await readUpload(request, upload));
  }
  return readBody(request, {
    media: backend.media,
    mostBytes: route.bodyLimit,
    check: body => checkPart(route.body, body, 'body'),
    weigh: route.weigh,
    handle: run,
    handleApart: path => {
      reply.type('application/json');
      return backend.workers.run('route', { method, url, path, ...asked });
    },
  });
};

// A route is a plain description, from which the checks, the handler and the
// OpenAPI entry all follow. With neither `replies` nor `produces`, it gives 204.
// One with a `bodyLimit` may run on another thread, with no `request` or `reply`.
export const addRoute = (app, backend, route) => {
  const { identify } = accessLevels[route.access];
  app.route({
    method: route.method,
    url: route.url,
    errorHandler: route.sendError,
    config: { route },
    // The rate limit runs between these two, so it counts bad tokens as well.
    // Both come before the body, so strangers cannot make the server read one.
    onRequest: [
      async request => {
        await identify(backend, readBearerToken(request)).then(
          user => (request.user = user),
          error => (request.denial = error),
        );
      },
    ],
    preParsing: async request => {
      if (route.access !== 'anyone' && !route.servesOldApps) {
        checkAppVersion(request);
      }
      if (request.denial) {
        throw request.denial;
      }
    },
    handler: async (request, reply) => {
      const result = await answer(backend, route, request, reply);
      // A handler that has sent its own reply gives nothing back.
      return route.replies || route.produces
        ? (result ?? reply)
        : reply.code(204).send();
    },
  });
};
