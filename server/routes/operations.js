import * as v from 'valibot';

export const operationRoutes = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers 200 while the database does and the disk has room',
    access: 'anyone',
    replies: v.object({ status: v.literal('ok') }),
    handle: async ({ backend }) => {
      await backend.db.selectFrom('settings').select('name').execute();
      await backend.media.requireRoom();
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
