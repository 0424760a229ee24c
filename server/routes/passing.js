import * as v from 'valibot';
import { sumBy } from '../../src/domain/collections.js';
import { limits } from '../../src/domain/limits.js';
import { copyRequestSchema } from '../../src/domain/passing/shipmentCopies.js';
import { weighStatement } from '../../src/domain/passing/statements.js';
import { hexHash } from '../../src/domain/records/fields.js';
import { signShipmentCopy, takeBackCopy } from '../services/copies.js';
import { certifyPhone } from '../services/passing.js';
import { byId } from './replies.js';

const MOST_PARTS = 200;

const publicKey = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9+/]{43}=$/, 'This must be an Ed25519 key in base 64'),
);

export const passingRoutes = [
  {
    method: 'POST',
    url: '/phones',
    summary: 'Certify a phone’s signing key, and give it the carrier’s keys',
    access: 'member',
    body: v.object({ phoneKey: publicKey }),
    replies: v.object({
      certificate: v.string(),
      serverKey: v.string(),
      carrierKeys: v.record(v.string(), v.string()),
    }),
    handle: ({ backend, user, body }) =>
      certifyPhone(backend, user, body.phoneKey),
  },
  {
    method: 'GET',
    url: '/phones/last-syncs',
    summary: 'When each crew member’s phone last synced, if it has today',
    access: 'member',
    replies: v.object({ lastSyncs: v.record(v.string(), v.string()) }),
    handle: ({ backend, user }) => ({
      lastSyncs: backend.lastSyncs.list(user.orgId),
    }),
  },
  {
    method: 'GET',
    url: '/shipments/:id/copy',
    summary: 'A page of a shipment’s records, signed for a phone to pass on',
    access: 'member',
    params: byId,
    query: copyRequestSchema,
    replies: v.object({
      epoch: v.string(),
      cursor: v.number(),
      more: v.boolean(),
      takenAt: v.number(),
      statement: v.string(),
    }),
    handle: ({ backend, user, params, query }) =>
      signShipmentCopy(backend, user, params.id, query),
  },
  {
    method: 'POST',
    url: '/sync/copies',
    summary: 'Give a restored server a copy that it signed before the restore',
    access: 'member',
    bodyLimit: limits.pushBytes,
    body: v.object({
      statements: v.pipe(v.array(v.string()), v.maxLength(MOST_PARTS)),
      snapshots: v.record(hexHash, v.string()),
    }),
    weigh: ({ statements }) => sumBy(statements, weighStatement),
    handle: ({ backend, user, body }) => takeBackCopy(backend, user, body),
  },
];
