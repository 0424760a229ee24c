import { buffer } from 'node:stream/consumers';
import * as v from 'valibot';
import { dateRangeSchema } from '../../src/domain/accounts/schemas.js';
import { MAX_IMPORT_BYTES } from '../import/readTable.js';
import { importers } from '../services/imports.js';
import { shipmentReport } from '../services/reports.js';
import { counts } from './replies.js';

const importRoute = ([kind, { read, save }]) => ({
  method: 'POST',
  url: `/import/${kind}`,
  summary: `Add or update ${kind} from a CSV or TSV file, all or nothing`,
  access: 'admin',
  query: v.object({ dateOrder: v.optional(v.picklist(['mdy', 'dmy'])) }),
  upload: { fields: v.object({}), maxBytes: MAX_IMPORT_BYTES },
  replies: v.object({
    ...counts.entries,
    locked: v.optional(v.array(v.string())),
  }),
  handle: async ({ backend, user, query, body }) =>
    save(backend, user.orgId, read(await buffer(body.chunks), query)),
});

export const officeRoutes = [
  ...Object.entries(importers).map(importRoute),
  {
    method: 'GET',
    url: '/reports/shipments.csv',
    summary: 'Shipments by move date, with counts and exceptions',
    access: 'admin',
    query: dateRangeSchema,
    produces: 'text/csv',
    handle: async ({ backend, user, query, reply }) => {
      const csv = await shipmentReport(backend, user.orgId, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="shipments.csv"')
        .send(csv);
    },
  },
];
