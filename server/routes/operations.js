import * as v from 'valibot';

export const operationRoutes = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers 200 while the database does',
    access: 'anyone',
    replies: v.object({ status: v.literal('ok') }),
    handle: async ({ backend }) => {
      await backend.db.selectFrom('settings').select('name').execute();
      return { status: 'ok' };
    },
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'anyone',
    replies: v.looseObject({ openapi: v.string() }),
    handle: ({ request }) => request.server.swagger(),
  },
];
