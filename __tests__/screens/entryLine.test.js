import { screen, waitFor, within } from '@testing-library/react-native';
import {
  openApp,
  restartApp,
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
import { phone } from '../support/native/phone';

const say = async line => {
  await type(SEARCH, line);
  await tap('Save & next');
};

test('a line shows its items, one tap saves them, and one Undo takes them back', async () => {
  const carrier = await openEditor();
  await type(SEARCH, 'Den: coffee table, chipped left leg, and two lamps');
  const [table, lamps] = await screen.findAllByTestId('line-item');
  expect(table).toHaveTextContent(
    /B1Table, coffeeDen · 10 cu ft.*Chipped: left legCH 5, 6/,
  );
  expect(within(lamps).getByText('B2–B3')).toBeTruthy();

  await tap('Save & next');
  await seeButton('Tag B4');
  expect(screen.getByLabelText(SEARCH).props.value).toBe('');
  await expectOnServer(carrier, 'items', [
    { name: 'Table, coffee', room: 'Den' },
    { name: 'Lamp, table', room: 'Den', quantity: 1 },
    { name: 'Lamp, table', room: 'Den', tagLabel: 'B3' },
  ]);

  await tap('Undo B1–B3');
  await seeButton('Tag B1');
  await expectOnServer(carrier, 'items', []);
});

test('the room stays for the next line, and the packer does not', async () => {
  const carrier = await openEditor();
  await say('kitchen:');
  await seeButton('Room: Kitchen');
  await say('dos cajas grandes de juguetes, empacadas por el dueño');
  await seeButton('Tag B3');
  await say('box of mugs');
  await seeButton('Tag B4');
  await say('KITCHEN: two stools, both wobbly');
  await expectOnServer(carrier, 'items', [
    { cubicFeet: 4.5, carton: true, contents: 'Juguetes', packedBy: 'owner' },
    { packedBy: 'owner' },
    { contents: 'Mugs', packedBy: 'carrier', room: 'Kitchen' },
    { name: 'Stool', room: 'Kitchen' },
    { name: 'Stool' },
  ]);
  await expectOnServer(carrier, 'damages', [
    { conditionCodes: ['L'] },
    { conditionCodes: ['L'] },
  ]);
});

test('a line and its photo outlast a restart, and the photo goes on its damage', async () => {
  const carrier = await openEditor();
  await type(SEARCH, 'sofa, torn seat, and a desk with a dent on top');
  await tap('Photograph damage 1 on Desk');
  await screen.findByLabelText('1 photo');
  await restartApp();
  await tapText('Schmidt');
  await tap('Add item');
  await tap('Save & next');
  await expectOnServer(carrier, 'photos', [{ ownerType: 'damage' }]);
  const { damages, photos } = await carrier.records();
  expect(
    damages.find(({ id }) => id === photos[0].ownerId).conditionCodes,
  ).toEqual(['D']);
});

test('a pick keeps the rest of the line, and damage alone goes on the item in hand', async () => {
  const carrier = await openEditor();
  await type(SEARCH, 'two oak chairs, loose legs');
  await tap('Chair, office');
  await say('scratched seat');
  await expectOnServer(carrier, 'items', [
    { name: 'Chair, office (oak)' },
    { name: 'Chair, office (oak)' },
  ]);
  expect((await carrier.records()).damages).toHaveLength(4);
});

test('a line that cannot be saved stays, and says why', async () => {
  await openEditor();
  await say('a didgeridoo and a gong');
  await screen.findAllByText('Choose a room');
  expect(screen.getByLabelText(SEARCH).props.value).toBe(
    'a didgeridoo and a gong',
  );
});

test('forms ask for a caliber, an odometer and pro gear only where they apply', async () => {
  const carrier = await openEditor();
  const open = async line => {
    await type(SEARCH, line);
    await tap('Open in the card');
  };
  await open('rifle');
  expect(screen.queryByLabelText('Odometer, miles')).toBeNull();
  await type('Caliber', '.30-06');
  await type('Declared value, $', '$1,200');
  await tap('Save & next');

  await open('motorcycle');
  expect(screen.queryByLabelText('Caliber')).toBeNull();
  await type('Odometer, miles', 'lots');
  await type('Keys handed over', '0');
  await tap('Save & next');
  await screen.findAllByText(/The odometer must be a whole number/);
  await type('Odometer, miles', '12,400');
  await tap('Save & next');

  await open('box of professional books');
  await tap('Spouse’s');
  await type('Weight, pounds', '35');
  await tap('Save & next');
  await expectOnServer(carrier, 'items', [
    { caliber: '.30-06', declaredValue: 1200 },
    { odometer: 12400, keyCount: 0 },
    { proGear: 'spouse', proGearPounds: 35 },
  ]);
});

test('a new user can try a practice order, and print its stickers', async () => {
  await openApp(await startCarrier());
  await tap('Try a practice order');
  await screen.findAllByText('TRAINING');
  await tap('Choose a tag roll');
  await tap('Blue');
  await type('First number', '1');
  await tap('Start roll');
  await tapText('Blue roll B');
  await tap('Print stickers');
  await type('To number', '201');
  await tap('Make the PDF');
  await screen.findByText(/Choose numbers from 1 to 200/);
  await type('To number', '30');
  await tap('Make the PDF');
  await waitFor(() =>
    expect(phone.sharedFiles()).toMatchObject([
      { fileName: 'Stickers B1-B30.pdf' },
    ]),
  );
});
