import { buildChecklist } from '../../src/domain/custody/index.js';
import {
  beginHandOff,
  checkItem,
  checkTheRest,
} from '../../src/store/actions/handOffs.js';
import { sign, tagItem } from '../support/fieldWork.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

test.each(['ana', 'ben'])(
  'a piece marked missing outlasts a later bulk mark when %s syncs first',
  async first => {
    const { ana, ben, shipmentId, carrier } = scene;
    await tagItem(ana.workspace, shipmentId);
    await tagItem(ana.workspace, shipmentId);
    const handOff = await beginHandOff(ana.workspace, shipmentId, {
      event: 'pickup',
      to: { kind: 'crew', userId: carrier.driver.id },
    });
    await scene.syncBoth();
    const linesOn = async ({ workspace }) =>
      buildChecklist(await workspace.loadJob(shipmentId), handOff).lines;
    const [{ item }] = await linesOn(ana);

    await checkItem(ana.workspace, handOff, {
      itemId: item.id,
      result: 'missing',
    });
    await checkTheRest(ben.workspace, handOff, {});
    await scene[first].workspace.sync.run();
    await scene.syncBoth();

    const marks = [
      { result: 'missing', method: 'tapped' },
      { result: 'present', method: 'bulk' },
    ];
    expect(await linesOn(ana)).toMatchObject(marks);
    expect(await linesOn(ben)).toMatchObject(marks);
    await sign(ben.workspace, shipmentId, {
      purpose: 'handOff',
      handOffId: handOff.id,
    });
    const { contents } = await ben.workspace.loadJob(shipmentId);
    expect(contents.get('handOffs', handOff.id).checks).toMatchObject(marks);
  },
);
