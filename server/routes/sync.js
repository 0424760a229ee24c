import * as v from 'valibot';
import { catalog, catalogUpdatedAt } from '../../src/domain/catalog/index.js';
import { sumBy } from '../../src/domain/collections.js';
import { limits } from '../../src/domain/limits.js';
import {
  changeSchema,
  changesSchema,
  proofsSchema,
  pullSchema,
  pushSchema,
  sinceSchema,
} from '../../src/domain/merge/index.js';
import { id } from '../../src/domain/records/fields.js';
import { weighStatement } from '../../src/domain/passing/statements.js';
import { writableFields } from '../../src/domain/records/types.js';
import { readBearerToken } from '../http/access.js';
import { jsonWithLists } from '../http/jsonWithLists.js';
import { noteSync } from '../services/crew.js';
import { handIn } from '../services/handIns.js';
import { sha256 } from '../services/secrets.js';
import { pull, push } from '../services/sync.js';
import { changeResult, recordLists } from './replies.js';

const stamped = { epoch: v.string(), serverTime: v.number() };

const describeChangeType = (type, fields) =>
  v.object({
    ...changeSchema.entries,
    type: v.literal(type),
    fields,
    authorId: v.optional(id),
  });

// The merge holds each change to these, and answers for each by itself.
const anyChange = v.variant('type', [
  ...Object.entries(writableFields).map(([type, fields]) =>
    describeChangeType(type, v.partial(v.strictObject(fields))),
  ),
  v.object({
    ...describeChangeType('sittings', v.looseObject({})).entries,
    snapshots: v.record(v.string(), v.string()),
  }),
]);

export const syncRoutes = [
  {
    method: 'GET',
    url: '/sync',
    summary: 'A page of the records that changed after a cursor',
    access: 'member',
    query: pullSchema,
    replies: v.object({
      ...stamped,
      cursor: v.number(),
      more: v.boolean(),
      ...recordLists,
    }),
    handle: async ({ backend, user, query, request, reply }) => {
      // A phone asks for the directory once it has sent its own work.
      if (query.scope) {
        backend.lastSyncs.note(user, sha256(readBearerToken(request)));
        await noteSync(backend, user);
      }
      return reply
        .type('application/json')
        .send(jsonWithLists(await pull(backend, user, query)));
    },
  },
  {
    method: 'POST',
    url: '/sync',
    summary: 'Merge queued changes. Safe to repeat.',
    access: 'member',
    bodyLimit: limits.pushBytes,
    body: pushSchema,
    weigh: ({ proofs = [] }) =>
      sumBy(proofs, ({ batch }) => weighStatement(batch)),
    documentedBody: v.object({
      ...pushSchema.entries,
      changes: v.pipe(v.array(anyChange), v.maxLength(limits.changesPerPush)),
    }),
    replies: v.object({
      ...stamped,
      results: v.array(changeResult),
      blanks: v.optional(v.record(v.string(), v.looseObject({}))),
      advanced: v.array(
        v.object({ shipmentId: v.string(), from: v.number(), to: v.number() }),
      ),
      ...recordLists,
    }),
    handle: ({ backend, user, body }) => push(backend, user, body),
  },
  {
    method: 'POST',
    url: '/sync/hand-in',
    summary: 'Leave unsent changes for an admin to accept or discard',
    access: 'removed',
    bodyLimit: limits.pushBytes,
    body: v.object({ changes: changesSchema, proofs: proofsSchema }),
    replies: v.object({ kept: v.number() }),
    handle: ({ backend, user, body }) => handIn(backend, user, body),
  },
  {
    method: 'GET',
    url: '/catalog',
    summary: 'The whole catalogue, if it is newer than `since` (milliseconds)',
    access: 'member',
    query: v.object({ since: sinceSchema }),
    replies: v.object({
      updatedAt: v.number(),
      items: v.array(v.looseObject({ id: v.string(), name: v.string() })),
    }),
    handle: ({ query }) => ({
      updatedAt: catalogUpdatedAt,
      items: catalogUpdatedAt > query.since ? catalog : [],
    }),
  },
];
