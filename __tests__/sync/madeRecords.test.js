import { DAY } from '../../src/domain/durations.js';
import { editItem, scratchWith, tagItem } from '../support/fieldWork.js';
import { passThrough, withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const tagSofa = () =>
  tagItem(scene.ana.workspace, scene.shipmentId, {
    name: 'Sofa',
    damages: [scratchWith([])],
  });

const beforeSyncing = {
  'at once': () => {},
  'after a restart': () => scene.ana.restart(),
  'with a stamp that the server clamps': async () => {
    scene.ana.controls.clockError = 400 * DAY;
    await tagSofa();
  },
};

test.each(Object.keys(beforeSyncing))(
  'new records sent %s do not come back, and match the server’s',
  async when => {
    const { ana, carrier } = scene;
    await tagSofa();
    await beforeSyncing[when]();
    const replies = [];
    ana.controls.network = async (request, send) => {
      const response = await send();
      replies.push(JSON.parse(response.data));
      return response;
    };
    await ana.workspace.sync.run();
    ana.controls.network = passThrough;
    expect(replies.flatMap(reply => reply.items ?? [])).toEqual([]);

    await ana.restart();
    const [contents, onServer] = [
      await scene.contentsOn(ana),
      await carrier.records(),
    ];
    for (const type of ['items', 'damages']) {
      expect(contents.count(type)).toBeGreaterThan(0);
      expect(new Set(contents.all(type))).toEqual(new Set(onServer[type]));
    }
  },
);

test('a server of another release fills in the blanks its own way', async () => {
  const { ana } = scene;
  ana.controls.network = async (request, send) => {
    const response = await send();
    const reply = JSON.parse(response.data);
    if (reply.blanks?.items) {
      const { serial, ...blanks } = reply.blanks.items;
      reply.blanks.items = { ...blanks, packedBy: 'owner', weight: 0 };
    }
    return { ...response, data: JSON.stringify(reply) };
  };
  const id = await tagSofa();
  await ana.workspace.sync.run();
  const item = (await scene.contentsOn(ana)).get('items', id);
  expect(item).toMatchObject({ name: 'Sofa', packedBy: 'owner', weight: 0 });
  expect(item).not.toHaveProperty('serial');
});

test('a new item’s blanks are not sent, yet the history holds them', async () => {
  const { ana, server, shipmentId } = scene;
  const itemId = await tagSofa();
  const { change } = ana.workspace.replica.queue
    .entries()
    .find(entry => entry.change.recordId === itemId);
  expect(change.fields).not.toHaveProperty('highValue');

  await editItem(ana.workspace, shipmentId, itemId, { highValue: true });
  await ana.workspace.sync.run();
  const { fields } = await server.backend.db
    .selectFrom('history')
    .select('fields')
    .where('id', '=', change.id)
    .executeTakeFirstOrThrow();
  expect(JSON.parse(fields)).toMatchObject({ name: 'Sofa', highValue: false });
});
