import { snapshotPath } from '../../src/db/paths.js';
import { MINUTE } from '../../src/domain/durations.js';
import { findQuestionBeforeSigning } from '../../src/domain/passing/crewOnJob.js';
import {
  findLateTags,
  listRollClashes,
} from '../../src/domain/tags/rollClashes.js';
import { currentRoll, nextTag } from '../../src/domain/tags/rolls.js';
import { duplicateTags } from '../../src/domain/tags/tally.js';
import {
  askAfterColleagues,
  findCrewOnJob,
} from '../../src/store/actions/crewOnJob.js';
import {
  relabelLateTags,
  replaceClashingRoll,
} from '../../src/store/actions/rollClashes.js';
import { sign } from '../support/fieldWork.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, jobOn } = crew;

const waitMinutes = (count, ...workspaces) => {
  const later = new Date(Date.now() + count * MINUTE).toISOString();
  workspaces.forEach(one => jest.spyOn(one, 'now').mockReturnValue(later));
};

describe('before signing', () => {
  const askOn = async workspace =>
    findQuestionBeforeSigning(
      await findCrewOnJob(workspace, await jobOn(workspace), {
        purpose: 'inventory',
      }),
    )?.message ?? null;

  const signOn = async workspace => {
    const [{ contentHash }] = await sign(workspace, crew.shipmentId, {
      purpose: 'inventory',
    });
    const text = await workspace.folder.readText(snapshotPath(contentHash));
    return JSON.parse(text).inventory.coverage;
  };

  test('a phone that passed the job on asks until it hears back, and again later', async () => {
    const { ana, ben } = crew;
    await tag(ana, 'Sofa');
    expect(await askOn(ana)).toBeNull();
    await pass(ana, ben);
    expect(await askOn(ana)).toMatch('no work has come back');
    await tag(ben, 'Bed');
    await pass(ben, ana);
    expect(await askOn(ana)).toBeNull();
    waitMinutes(11, ana, ben);
    expect(await askOn(ana)).toMatch('not heard lately from Ben Okafor');
    await pass(ben, ana);
    expect(await askOn(ana)).toBeNull();
  });

  test('an assigned colleague counts, and the inventory says who was not heard from', async () => {
    const { ana, ben, dee, shipmentId } = crew;
    await tag(ana, 'Sofa');
    await sync(ana);
    const admin = await crew.addPhone(crew.carrier.admin);
    await admin.save(shipmentId, () => [
      {
        type: 'shipments',
        id: shipmentId,
        fields: { assignedUserIds: [ben.user.id, dee.user.id] },
      },
    ]);
    await sync(admin, ana);
    await pass(ana, ben);
    await pass(ben, ana);
    expect(await signOn(ana)).toEqual({
      phones: [
        { name: 'Ana Ruiz', items: 1 },
        { name: 'Ben Okafor', items: 0 },
      ],
      unheard: [{ name: 'Dee Park' }],
    });
  });

  test('three phones that listed 9, 20 and 5 with no signal are asked, though nobody is assigned', async () => {
    const { ana, ben, dee } = crew;
    await sync(ana, ben, dee);
    for (const [workspace, quantity] of [
      [ana, 9],
      [ben, 20],
      [dee, 5],
    ]) {
      for (let made = 0; made < quantity; made += 1) {
        await tag(workspace, 'Chair');
      }
    }
    expect(await askOn(ana)).toBeNull();
    const later = Date.now() + MINUTE;
    jest.spyOn(ana.replica, 'now').mockReturnValue(later);
    expect(await askOn(ana)).toMatch('this phone cannot tell');

    await pass(ben, dee);
    await pass(dee, ana);
    expect(await askOn(ana)).toBeNull();
    expect((await signOn(ana)).phones.map(one => one.items)).toEqual([
      9, 20, 5,
    ]);
  });

  test('a colleague who is online need not be asked', async () => {
    const { ana } = crew;
    let clockError = 0;
    const ben = await crew.addPhone(crew.carrier.driver, {
      phoneTime: () => Date.now() - clockError,
    });
    await pass(ana, ben);
    clockError = 60 * MINUTE;
    await tag(ben, 'Bed');
    await sync(ben, ana);
    expect(await askOn(ana)).toMatch('Ben Okafor');
    await askAfterColleagues(ana);
    expect(await askOn(ana)).toBeNull();
  });
});

describe('two rolls that clash whole', () => {
  const listLabels = async workspace =>
    (await jobOn(workspace)).contents
      .all('items')
      .map(item => `${item.tagLabel} ${item.name}`)
      .sort();

  const settleOn = async workspace => {
    const [{ roll, prefix }] = listRollClashes(await jobOn(workspace));
    await replaceClashingRoll(workspace, crew.shipmentId, roll.id, {
      prefix,
      colour: 'red',
      lotNo: '',
    });
  };

  beforeEach(async () => {
    const { ana, dee } = crew;
    await pass(ana, dee);
    for (const workspace of [ana, ana, dee, dee, dee]) {
      await tag(workspace, workspace.user.name, { prefix: 'B' });
    }
    expect((await pass(dee, ana)).lines.pop().text).toBe('2 tag clashes');
  });

  const settled = [
    'B1 Ana Ruiz',
    'B2 Ana Ruiz',
    'C1 Dee Park',
    'C2 Dee Park',
    'C3 Dee Park',
  ];

  test('are settled by a packer in one step, even on two phones at once', async () => {
    const { ana, dee } = crew;
    await pass(ana, dee);
    await settleOn(ana);
    await settleOn(dee);
    await sync(ana, dee, ana);
    for (const [workspace, next] of [
      [ana, 'B3'],
      [dee, 'C4'],
    ]) {
      const job = await jobOn(workspace);
      expect(await listLabels(workspace)).toEqual(settled);
      expect(nextTag(job, currentRoll(job, workspace.user)).tagLabel).toBe(
        next,
      );
      expect(await workspace.replica.queue.rejected()).toEqual([]);
    }
  });

  test('take in the tags that the other packer gave meanwhile', async () => {
    const { ana, dee } = crew;
    await settleOn(ana);
    await tag(dee, 'Lamp');
    await pass(ana, dee);
    await tag(dee, 'Rug');
    expect(findLateTags(await jobOn(dee)).labels).toEqual(['B4']);
    await relabelLateTags(dee, crew.shipmentId);
    await sync(dee, ana);
    expect(await listLabels(ana)).toEqual([...settled, 'C4 Lamp', 'C5 Rug']);
    expect(duplicateTags(await jobOn(ana))).toEqual([]);
  });
});
