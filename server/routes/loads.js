import * as v from 'valibot';
import { limits } from '../../src/domain/limits.js';
import {
  linkShipment,
  listLoads,
  rejectLink,
  saveLoads,
  withdrawLoad,
} from '../services/loads.js';
import { linkedShipments } from '../services/reports.js';
import { loadId, loadSchema } from '../services/schemas.js';
import { byId, counts, listed, record } from './replies.js';

const LOADS_PER_REQUEST = 5000;

const byLoad = v.object({ loadId });
const linkReply = v.object({ loadLink: v.nullable(record) });

export const loadRoutes = [
  {
    method: 'GET',
    url: '/loads',
    summary: 'The user’s own loads; all of them for an admin',
    access: 'member',
    replies: listed(
      'loads',
      v.object({
        ...v.omit(loadSchema, ['driverEmail']).entries,
        driverUserId: v.nullable(v.string()),
        version: v.string(),
      }),
    ),
    handle: async ({ backend, user }) => ({
      loads: await listLoads(backend, user),
    }),
  },
  {
    method: 'POST',
    url: '/shipments/:id/link',
    summary: 'Link a shipment to a load, or unlink it with null',
    access: 'member',
    params: byId,
    body: v.object({
      loadId: v.nullable(loadId),
      version: v.optional(v.string()),
    }),
    replies: linkReply,
    handle: ({ backend, user, params, body }) =>
      linkShipment(backend, user, params.id, body.loadId, body.version),
  },
  {
    method: 'PUT',
    url: '/companion/loads',
    summary: 'Add or replace loads. A changed load’s links become stale.',
    access: 'key',
    bodyLimit: limits.snapshotBytes,
    body: v.object({
      loads: v.pipe(
        v.array(loadSchema),
        v.maxLength(LOADS_PER_REQUEST, `Send at most ${LOADS_PER_REQUEST}`),
      ),
    }),
    replies: counts,
    handle: ({ backend, user, body }) =>
      saveLoads(backend, user.orgId, body.loads),
  },
  {
    method: 'DELETE',
    url: '/companion/loads/:loadId',
    summary: 'Withdraw a load. Its links become stale.',
    access: 'key',
    params: byLoad,
    handle: ({ backend, user, params }) =>
      withdrawLoad(backend, user.orgId, params.loadId),
  },
  {
    method: 'GET',
    url: '/companion/loads/:loadId/shipments',
    summary: 'The status and counts of the shipments linked to a load',
    access: 'key',
    params: byLoad,
    replies: listed(
      'shipments',
      v.object({
        id: v.string(),
        number: v.string(),
        status: v.string(),
        linkState: v.picklist(['linked', 'stale', 'error']),
        items: v.number(),
        pieces: v.number(),
        cubicFeet: v.number(),
        missing: v.number(),
        newlyDamaged: v.number(),
        changedAfterSigning: v.number(),
      }),
    ),
    handle: async ({ backend, user, params }) => ({
      shipments: await linkedShipments(backend, user.orgId, params.loadId),
    }),
  },
  {
    method: 'POST',
    url: '/companion/shipments/:id/reject',
    summary: 'Reject a shipment’s link, which then shows as an error',
    access: 'key',
    params: byId,
    replies: linkReply,
    handle: ({ backend, user, params }) =>
      rejectLink(backend, user.orgId, params.id),
  },
];
