import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { ben, createMove } from '../../server/demo/sample/move';
import { addExtra, markRestPresent } from '../../src/domain/custody/index';
import { describeDocument } from '../../src/domain/documents/content/index';
import { lineFields } from '../../src/domain/documents/lineFields';
import { createSpeaker } from '../../src/domain/documents/speaker';
import { startingState } from '../../src/domain/documents/signingState';
import { phrase } from '../../src/domain/documents/phrase';
import { buildAuthor } from '../../src/domain/documents/remarks';
import DocumentReader from '../../src/screens/signing/DocumentReader';
import useReading from '../../src/screens/signing/useReading';
import { readPrinted } from '../support/printedPages';

// Every row is mounted, as if the signer had scrolled to the end.
jest.mock('../../src/components/List', () => {
  const { View } = require('react-native');
  return ({ header, data, renderItem }) => (
    <View>
      {header}
      {data.map(item => (
        <View key={item.id}>{renderItem({ item })}</View>
      ))}
    </View>
  );
});

jest.mock('../../src/screens/damage/PhotoStrip', () => {
  const { Text } = require('react-native');
  return ({ photos }) => <Text>{photos.map(({ id }) => `<${id}>`)}</Text>;
});

jest.setTimeout(120000);

// Only the layout's zone differs between a draft PDF and a phone.
beforeAll(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
});

const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });

const anyItem = fc.record({
  texts: fc.subarray(['contents', 'makeModel', 'serial', 'notes', 'caliber']),
  fields: fc.record({
    quantity: fc.constantFrom(1, 4),
    carton: fc.boolean(),
    packedBy: fc.constantFrom('carrier', 'owner'),
    highValue: fc.boolean(),
    declaredValue: fc.option(fc.integer({ min: 1, max: 99999 })),
    odometer: fc.option(fc.nat(99999)),
    keyCount: fc.option(fc.nat(9)),
    proGear: fc.constantFrom(null, 'member', 'spouse'),
    proGearPounds: fc.integer({ min: 1, max: 999 }),
    disassembledBy: fc.constantFrom(null, 'carrier', 'owner'),
  }),
  isPart: fc.boolean(),
  wasRetagged: fc.boolean(),
  hasPhoto: fc.boolean(),
  damages: fc.array(fc.constantFrom('SC', 'G', 'BR'), { maxLength: 3 }),
  hasRemark: fc.boolean(),
  fate: maybe(fc.constantFrom('missing', 'damaged', 'renamed', 'deleted')),
});

const STAGES = [
  'inventory',
  'inventoryAndPickup',
  'replacement',
  'changes',
  'transfer',
  'delivery',
];

// Each text is used once, so none can stand in for another.
const listHouse = (move, items, word) => {
  items.forEach(({ texts, fields, ...item }, at) => {
    const id = move.addItem(`B${at + 1}`, {
      ...fields,
      ...Object.fromEntries(texts.map(name => [name, word()])),
      name: word(),
      room: word(),
      ...(item.isPart && { partNo: at + 1, partCount: 9 }),
      formerTags: item.wasRetagged ? [`R${at + 70}`] : [],
    });
    item.damages.forEach((code, no) => {
      const damageId = move.addDamage(id, {
        conditionCodes: [code],
        locationCodes: [['top', 'leg', 'rear'][no]],
        note: word(),
      });
      move.addPhoto(damageId, { id: word() });
    });
    if (item.hasPhoto) {
      move.addPhoto(id, { id: word() });
    }
  });
  move.addItem('B8');
  move.addVoid('B9', word());
};

const changeItems = (move, items, word) => {
  move.addItem('B10', { name: word(), notes: word() });
  items.forEach(({ fate }, at) => {
    if (fate === 'renamed' || fate === 'deleted') {
      const fields = fate === 'renamed' ? { name: word() } : { deleted: true };
      move.edit('items', `B${at + 1}`, fields);
    }
  });
};

const checkOff = (move, items, word, event, to) => {
  const handOffId = move.start(event, to);
  items.forEach(({ fate }, at) => {
    const id = `B${at + 1}`;
    if (fate === 'missing' && event === 'transfer') {
      move.check(id, { result: 'missing' });
    } else if (fate === 'damaged') {
      const finding = { conditionCodes: ['T'], note: word() };
      move.addPhoto(move.addFinding(id, finding), { id: word() });
    }
  });
  move.save(addExtra(move.job, { handOffId, description: word() }));
  move.save(markRestPresent(move.job, { handOffId }));
  return { purpose: 'handOff', handOffId };
};

const reachStage = (move, stage, items, word) => {
  if (stage.startsWith('inventory')) {
    return { purpose: stage };
  }
  const isPickedUp = stage !== 'replacement';
  move.sign({ purpose: isPickedUp ? 'inventoryAndPickup' : 'inventory' });
  if (stage === 'changes' || stage === 'replacement') {
    changeItems(move, items, word);
    return isPickedUp
      ? { purpose: 'changes' }
      : { purpose: 'inventory', isReplacement: true };
  }
  const to = { kind: 'crew', userId: ben.id };
  const transfer = checkOff(move, items, word, 'transfer', to);
  if (stage === 'transfer') {
    return transfer;
  }
  move.sign(transfer);
  move.user = ben;
  return checkOff(move, items, word, 'delivery', { kind: 'customer' });
};

const Reader = ({ job, state }) => (
  <DocumentReader reading={useReading(job, state, {}, {})} />
);

const readText = node =>
  typeof node === 'string'
    ? node
    : (node?.children ?? [])
        .map(readText)
        .join(node.type === 'Text' ? '' : '\n');

// All that a signer can see by opening each tab.
const readEveryTab = (job, state) => {
  render(<Reader job={job} state={state} />);
  const pages = screen.getAllByRole('tab').map((_, at) => {
    fireEvent.press(screen.getAllByRole('tab')[at]);
    return [screen.toJSON()].flat().map(readText).join('\n');
  });
  screen.unmount();
  return pages.join('\n').toLowerCase();
};

// What belongs to paper, and says nothing: the banner, the running foot, the
// titles of columns that a screen runs together, and the words between them.
const listFurniture = ({ snapshot }, say) => [
  ...['banner.draft', 'signatures'].map(key => say(phrase(key))),
  ...describeDocument(snapshot)
    .flatMap(({ columns }) => columns ?? [])
    .filter(({ role }) => role === 'detail' || role === 'finding')
    .map(({ title }) => say(title)),
];

const withoutFraming = text =>
  text
    .replace(/^(Page \d+ of \d+|Document \w+ · SHA-256 \w+)$/, '')
    .replace(/, continued$/, '')
    .replace(/^Remark by (.*):$/, '$1');

test('everything that a PDF prints was on a page that the signer could open', async () => {
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyItem, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(...STAGES),
      fc.integer({ min: 0, max: 3 }),
      async (items, stage, twist) => {
        let count = 1000;
        const word = () => `w${(count += 1)}x`;
        const move = createMove({ order: { reference: word() } });
        listHouse(move, items, word);
        const request = reachStage(move, stage, items, word);
        const { parties } = move.prepare(request);
        const remarks = [null, ...items.map((_, at) => `B${at + 1}`)]
          .filter((_, at) => items[at - 1]?.hasRemark ?? true)
          .map((itemId, at) => ({
            author: buildAuthor(move.job.shipment, parties[at % 2]),
            itemId,
            text: word(),
          }));
        if (stage === 'inventory' && twist === 1) {
          move.edit('items', 'B1', { deleted: true });
          move.addItem('B1', { id: 'reuses-the-tag', name: word() });
        }
        const sitting = move.prepare({
          ...request,
          remarks,
          refusal: twist === 0 ? { reason: 'absent', note: word() } : null,
          unseenPhotoIds: move.job.contents
            .all('photos')
            .slice(0, twist % 2)
            .map(({ id }) => id),
        });
        reached.add(stage);
        sitting.documents[0].snapshot.inventory?.lines
          .flatMap(Object.keys)
          .forEach(name => reached.add(name));

        const state = { ...startingState, step: 'sign', sitting, remarks };
        const shown = readEveryTab(move.job, state);
        for (const document of sitting.documents) {
          const { texts, photoIds } = await readPrinted(
            { document, snapshotText: document.snapshotText },
            'draft',
          );
          const furniture = listFurniture(document, createSpeaker());
          const unseen = texts
            .filter(text => !furniture.includes(text))
            .flatMap(text => withoutFraming(text).split(' · '))
            .concat(photoIds.map(id => `<${id}>`))
            .filter(text => !shown.includes(text.toLowerCase()));
          expect(unseen).toEqual([]);
        }
      },
    ),
    { seed: 14, numRuns: Number(process.env.RUNS ?? 24), endOnFailure: true },
  );
  // A new row of the table needs a value in `anyItem`.
  const wanted = [...STAGES, ...lineFields.map(({ name }) => name)];
  expect(wanted.filter(name => !reached.has(name))).toEqual([]);
});
