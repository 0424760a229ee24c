import { buffer } from 'node:stream/consumers';
import * as v from 'valibot';
import { dateRangeSchema } from '../../src/domain/accounts/schemas.js';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';
import { counts } from './replies.js';

const importRoute = kind => ({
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
  handle: async ({ backend: { workers, writeGate }, user, query, body }) => {
    const bytes = await buffer(body.chunks);
    const rows = await workers.run('readImport', {
      kind,
      bytes,
      options: query,
    });
    return writeGate.closeDuring(() =>
      workers.run('saveImport', { kind, orgId: user.orgId, rows }),
    );
  },
});

export const officeRoutes = [
  ...['shipments', 'loads'].map(importRoute),
  {
    method: 'GET',
    url: '/reports/shipments.csv',
    summary: 'Shipments by move date, with counts and exceptions',
    access: 'admin',
    query: dateRangeSchema,
    produces: 'text/csv',
    handle: async ({ backend, user, query, reply }) => {
      const csv = await backend.workers.run('report', {
        orgId: user.orgId,
        dates: query,
      });
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="shipments.csv"')
        .send(csv);
    },
  },
];
