import { dateRangeSchema } from '../../src/domain/accounts/schemas.js';

export const officeRoutes = [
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
