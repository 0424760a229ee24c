import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { accessLevels } from './access.js';

// Checks that JSON Schema cannot express are left out of the description.
const convert = schema => {
  const converted = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  delete converted.$schema;
  return converted;
};

const binary = { type: 'string', format: 'binary' };

const describeResponses = ({ replies, produces }) => ({
  ...(replies && { 200: { description: 'Done', ...convert(replies) } }),
  ...(produces && {
    200: { description: 'Done', content: { [produces]: { schema: binary } } },
  }),
  ...(!replies && !produces && { 204: { description: 'Done', type: 'null' } }),
  default: {
    description: 'Refused',
    ...convert(v.looseObject({ code: v.string(), message: v.string() })),
  },
});

const describeUploadForm = ({ fields, maxBytes }) => {
  const { properties, required = [] } = convert(fields);
  const file = { ...binary, description: `Last part, ≤ ${maxBytes} bytes` };
  return {
    type: 'object',
    properties: { ...properties, file },
    required: [...required, 'file'],
  };
};

const describe = route => ({
  summary: route.summary,
  description: `Allowed: ${accessLevels[route.access].who}.`,
  security:
    route.access === 'anyone'
      ? []
      : [{ [route.access === 'key' ? 'key' : 'session']: [] }],
  ...(route.params && { params: convert(route.params) }),
  ...(route.query && { querystring: convert(route.query) }),
  ...(route.body && { body: convert(route.documentedBody ?? route.body) }),
  ...(route.upload && { body: describeUploadForm(route.upload) }),
  consumes: route.upload ? ['multipart/form-data'] : route.consumes,
  response: describeResponses(route),
});

const bearer = description => ({ type: 'http', scheme: 'bearer', description });

export const openApiOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Moving Inventory API', version: '1' },
    components: {
      securitySchemes: {
        session: bearer('A user’s token, from POST /auth/token'),
        key: bearer('An organisation key, from POST /keys'),
      },
    },
  },
  transform: ({ url, route: { config } }) => ({
    url,
    schema: config?.route ? describe(config.route) : { hide: true },
  }),
};
