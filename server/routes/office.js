import * as v from 'valibot';
import { dateRangeSchema } from '../../src/domain/accounts/schemas.js';
import { exportKinds } from '../../src/domain/office/exportKinds.js';
import { listDocuments } from '../services/shipments.js';
import { byId, listed, record } from './replies.js';

const count = v.optional(v.number());

const exportRoute = ([kind, { summary }]) => ({
  method: 'GET',
  url: `/reports/${kind}.csv`,
  summary,
  access: 'admin',
  query: dateRangeSchema,
  produces: 'text/csv',
  handle: async ({ backend, user, query: period, reply }) => {
    const csv = await backend.workers.run('report', {
      orgId: user.orgId,
      kind,
      period,
    });
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${kind}.csv"`)
      .send(csv);
  },
});

export const officeRoutes = [
  {
    method: 'GET',
    url: '/attention',
    summary:
      'Shipments with unsigned changes or outstanding uploads. Ask again until it is complete.',
    access: 'admin',
    replies: v.object({
      isComplete: v.boolean(),
      reviews: v.array(
        v.object({
          shipmentId: v.string(),
          photos: count,
          pdfs: count,
          unsignedChanges: count,
          isUnreadable: v.optional(v.boolean()),
        }),
      ),
    }),
    handle: ({ backend, user }) => backend.listReviews(user.orgId),
  },
  {
    method: 'GET',
    url: '/shipments/:id/documents',
    summary: 'A shipment’s signed documents, without the rest of its contents',
    access: 'member',
    params: byId,
    replies: listed('documents', record),
    handle: async ({ backend, user, params }) => ({
      documents: await listDocuments(backend, user.orgId, params.id),
    }),
  },
  ...Object.entries(exportKinds).map(exportRoute),
];
