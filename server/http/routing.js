import * as v from 'valibot';
import { ruleError } from '../../src/domain/errors/index.js';
import { accessLevels, bearerOf } from './access.js';
import { readUpload } from './uploads.js';

const explain = issue =>
  issue.kind === 'schema' && issue.received === 'undefined'
    ? 'This is missing'
    : `Expected ${issue.expected}`;

export const compileValidator =
  ({ schema, httpPart }) =>
  input => {
    const options = { abortEarly: true, message: explain };
    const { success, output, issues } = v.safeParse(schema, input, options);
    if (success) {
      return { value: output };
    }
    const field = v.getDotPath(issues[0]) ?? httpPart;
    return {
      error: ruleError('invalid_field', { reason: issues[0].message, field }),
    };
  };

// A route is a plain description, from which the checks, the handler and the
// OpenAPI entry all follow. With neither `replies` nor `produces`, it gives 204.
export const addRoute = (app, backend, route) => {
  const { method, url, access, params, query, body, upload, handle } = route;
  const { identify } = accessLevels[access];
  app.route({
    method,
    url,
    bodyLimit: route.bodyLimit,
    errorHandler: route.sendError,
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    },
    config: { route },
    // Before the body is read, so strangers cannot make the server parse one.
    onRequest: [
      async request => {
        request.user = await identify(backend, bearerOf(request));
      },
    ],
    handler: async (request, reply) => {
      if (method !== 'GET') {
        await backend.writeGate.pass();
      }
      const result = await handle({
        backend,
        user: request.user,
        params: request.params,
        query: request.query,
        body: upload ? await readUpload(request, upload) : request.body,
        request,
        reply,
      });
      // A handler that has sent its own reply gives nothing back.
      return route.replies || route.produces
        ? (result ?? reply)
        : reply.code(204).send();
    },
  });
};
