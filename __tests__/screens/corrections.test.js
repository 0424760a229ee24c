import { screen } from '@testing-library/react-native';
import {
  openApp,
  restartApp,
  scan,
  startCarrier,
  tap,
  tapText,
  type,
} from '../support/app';
import {
  expectOnServer,
  openEditor,
  SEARCH,
  seeButton,
} from '../support/editor';

const tapEach = async (...names) => {
  for (const name of names) {
    await tap(name);
  }
};

const list = async (line, nextTag) => {
  await type(SEARCH, line);
  await tap('Save & next');
  await seeButton(`Tag ${nextTag}`);
};

const pick = async (typed, name) => {
  await type(SEARCH, typed);
  await tap(name);
};

const startRoll = async (colour, firstNo = '1') => {
  await tap(colour);
  await type('First number', firstNo);
  await tap('Start roll');
};

const openScanTab = () =>
  tapEach('Back', 'Back').then(() => tap('Scan', 'tab'));

describe('volume', () => {
  test('a part corrected to another bed takes its set along', async () => {
    const carrier = await openEditor();
    await pick('queen bed', 'Bed, queen');
    await tapEach('Tag as 5 pieces', 'Rails', 'Save & next', 'Previous item');
    await pick('king bed', 'Bed, king');
    await tap('Save');
    await expectOnServer(carrier, 'items', [
      { name: 'Bed, king: headboard', cubicFeet: 9 },
      { name: 'Bed, king: footboard', cubicFeet: 9 },
      { name: 'Bed, king: mattress', cubicFeet: 26.5 },
      { name: 'Bed, king: box spring', cubicFeet: 22.5 },
    ]);
    await screen.findAllByText(/4 items · 67\scu\sft$/);
  });

  test('follows the name, and the total counts the items that have none', async () => {
    const carrier = await openEditor();
    await list('dresser', 'B2');
    await pick('lamp', 'Lamp, table');
    await tapEach(
      'Carton',
      '1.5',
      'Carton',
      'Save & next',
      'New carton',
      '4.5',
    );
    await pick('grandma’s things', 'Use “grandma’s things”');
    await tap('Save & next');
    await pick('gong', 'Use “gong”');
    await tap('No volume. Change the volume');
    await type('Cubic feet', '2.5');
    await tapEach('Save & next', 'Save');
    await tapText('Dresser, double');
    await tap('Notes, serial');
    await type('Name', 'shoe horn');
    await tap('Save');
    await expectOnServer(carrier, 'items', [
      { name: 'shoe horn', cubicFeet: 0, catalogItemId: null },
      { name: 'Lamp, table', cubicFeet: 2, carton: false },
      { name: 'Grandma’s things', cubicFeet: 4.5, carton: true },
      { name: 'Gong', cubicFeet: 2.5 },
    ]);
    await screen.findAllByText('4 items · 9 cu ft');
    await screen.findAllByText('1 item has no volume');
  });
});

test('damage stays on the part that was meant', async () => {
  const carrier = await openEditor();
  await pick('queen bed', 'Bed, queen');
  await tapEach('Tag as 5 pieces', 'Damage', 'Mattress');
  await type(
    'Say or type the damage',
    'torn corner; stained top; footboard scratched',
  );
  await tap('Done');
  expect(screen.getAllByText(/^On the mattress/)).toHaveLength(2);
  await tap('Mattress');
  await screen.findByText(/Damage is noted on the mattress/);
  await tap('Save & next');
  await expectOnServer(carrier, 'damages', [{}, {}, {}]);
  const { items, damages } = await carrier.records();
  const nameOfItem = ({ itemId }) => items.find(({ id }) => id === itemId).name;
  expect(
    Object.fromEntries(
      damages.map(damage => [damage.conditionCodes, nameOfItem(damage)]),
    ),
  ).toEqual({
    T: 'Bed, queen: mattress',
    ST: 'Bed, queen: mattress',
    SC: 'Bed, queen: footboard',
  });
});

test('Same again repeats an item as it was corrected, and the list says "hole"', async () => {
  const carrier = await openEditor();
  await list('desk, hole in back', 'B2');
  await tap('Previous item');
  await pick('bookcase', 'Bookcase');
  await tapEach('Save & next', 'Same again');
  await expectOnServer(carrier, 'items', [
    { name: 'Bookcase' },
    { name: 'Bookcase', cubicFeet: 20 },
  ]);
  await tap('Back');
  await screen.findByText('Hole: rear');
});

describe('tags', () => {
  test('a sticker from an unknown roll is used, once its roll is known', async () => {
    const carrier = await openEditor();
    await openScanTab();
    await scan(']C0G7\r');
    await tap('Add item with this tag');
    await screen.findByText('Which roll is G7 from?');
    await type('First number', '1');
    await tap('Start roll');
    await seeButton('Tag G7');
    await list('desk', 'G8');
    await expectOnServer(carrier, 'items', [{ tagLabel: 'G7', barcode: null }]);
  });

  test('on a job with no roll, a scanned B3 is B3', async () => {
    const carrier = await startCarrier();
    await openApp(carrier);
    await tapEach('Try a practice order', 'Back');
    await tap('Scan', 'tab');
    await scan('B3');
    await tapEach('Add item with this tag', 'Start roll');
    await list('desk', 'B4');
    await expectOnServer(carrier, 'items', [{ tagLabel: 'B3', barcode: null }]);
  });

  test('a scan moves nothing, a bare number offers each roll’s item, and Scan outlasts a restart', async () => {
    await openEditor();
    await list('desk', 'B2');
    await tapEach('Tag B2', 'Change roll');
    await startRoll('Red');
    await seeButton('Tag R1');
    await restartApp();
    await tap('Scan', 'tab');
    await screen.findByText('Change shipment');
    await scan('*R150*');
    await tap('Add item with this tag');
    await seeButton('Tag R150');
    await tap('Back');
    await scan('1');
    await screen.findByText('No item has R1');
    await tapEach('Open B1 Desk', 'Next item');
    await seeButton('Tag R1');
  });

  test('a retag can be undone, or reversed later', async () => {
    const carrier = await openEditor();
    await list('desk', 'B2');
    await tapEach('Previous item', 'Tag B1', 'Retag as B2', 'Undo');
    await expectOnServer(carrier, 'items', [
      { tagLabel: 'B1', formerTags: [] },
    ]);
    await expectOnServer(carrier, 'tagVoids', []);
    await tapEach('Tag B1', 'Retag as B2', 'Tag B2', 'Go back to B1');
    await expectOnServer(carrier, 'tagVoids', [{ tagLabel: 'B2' }]);
    await expectOnServer(carrier, 'items', [
      { tagLabel: 'B1', formerTags: ['B2'] },
    ]);
  });

  test('an undo after a void offers the tag again', async () => {
    await openEditor();
    await list('desk', 'B2');
    await tapEach('Tag B2', 'Torn', 'Undo B1');
    await seeButton('Tag B1');
    await list('sofa', 'B3');
  });

  test('the last stickers of a roll are used before the next roll', async () => {
    const carrier = await openEditor({ lastNo: 3 });
    await pick('queen bed', 'Bed, queen');
    await tapEach('Tag as 5 pieces', 'Save & next');
    await screen.findByText('This roll has 3 stickers left');
    await startRoll('Red');
    await tap('Save & next');
    await seeButton('Tag R3');
    await tap('Undo B1–R2');
    await seeButton('Tag B1');
    await tap('Redo');
    await seeButton('Tag R3');
    await expectOnServer(
      carrier,
      'items',
      [1, 1, 2, 2, 3].map(tagNo => ({ tagNo })),
    );
  });

  test('a deleted item’s number is void with its reason, or unaccounted without', async () => {
    await openEditor();
    await list('desk and sofa', 'B3');
    await tap('Back');
    await tapText('Desk');
    await tapEach('More actions', 'Delete item', 'Listed twice', 'Delete');
    await tapText('Sofa, 3 cushion');
    await tapEach(
      'More actions',
      'Delete item',
      'Delete',
      'More actions',
      'Tag tally',
    );
    await screen.findByText('Desk was deleted: Listed twice');
    await seeButton('Void B2');
  });

  test('two scanned stickers teach the app the rest of a roll', async () => {
    await openEditor();
    await tapEach('Tag B1', 'Change roll', 'Green');
    await type('First number', '1');
    const teach = async (button, code) => {
      await tap(button);
      await scan(code);
      await tap('Learn');
    };
    await teach('Stickers with barcodes? Scan one', '7700451');
    await screen.findByText(/Scan one more sticker/);
    await teach('Scan another sticker', '7700452');
    await screen.findByText('The app can now read every sticker on this roll.');
    await tap('Start roll');
    await list('desk and two lamps', 'G4');
    await openScanTab();
    await scan('7700453');
    await seeButton('Tag G3');
  });
});
