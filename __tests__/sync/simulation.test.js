import { startRestorableBackend } from '../support/restorableBackend.js';
import { simulate } from '../support/simulation/simulate.js';

jest.setTimeout(300000);

let server;

beforeEach(async () => {
  server = await startRestorableBackend();
});

afterEach(() => server.stop());

test.each([2, 3, 4])('seed %i loses nothing', async seed => {
  const onServer = await simulate(server, seed);
  expect(onServer.items.length).toBeGreaterThan(0);
});

const brokenRules = {
  'a reply dequeues changes that it does not name': ({ replica }) => {
    const { queue } = replica;
    const { settle } = queue;
    queue.settle = transaction =>
      settle(
        transaction,
        queue.entries().map(entry => ({
          entry,
          result: { id: entry.change.id, status: 200 },
        })),
      );
  },

  'the cursor is saved before its page': ({ replica }, state) => {
    const { receive } = replica;
    replica.receive = async (page, scope) => {
      if (scope) {
        await receive({ cursor: page.cursor, more: page.more }, scope);
        // A kill falls here by itself in few runs, so help it.
        if (state.faultRate > 0 && page.items?.length > 0) {
          state.writesToLive = 0;
        }
      }
      await receive(page, scope);
    };
  },

  'changes do not say what their authors had seen, as in 0.2.0': ({ api }) => {
    const { push } = api;
    api.push = (body, ...rest) =>
      push(
        { ...body, changes: body.changes.map(({ seen, ...change }) => change) },
        ...rest,
      );
  },

  'a photo counts as uploaded with no answer': ({ api }) => {
    const { uploadPhoto } = api;
    api.uploadPhoto = (...args) =>
      uploadPhoto(...args).catch(() => ({ remoteKey: 'assumed' }));
  },
};

test.each(Object.keys(brokenRules))('it is caught when %s', async name => {
  // The first seed is nearly always enough. Only the verdict counts: a broken
  // app may also crash, and then the next seed is tried.
  let failure;
  for (
    let seed = 1;
    seed < 40 && failure?.code !== 'ERR_ASSERTION';
    seed += 2
  ) {
    failure = await simulate(server, seed, {
      breakRule: brokenRules[name],
    }).catch(error => error);
  }
  expect(failure).toMatchObject({ code: 'ERR_ASSERTION' });
});
