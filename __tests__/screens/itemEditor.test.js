import { act, screen } from '@testing-library/react-native';
import {
  openApp,
  openShipment,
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

const see = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

test('bad input shows at its field, and what was typed stays', async () => {
  const carrier = await openEditor();
  await tap('Save & next');
  await see('Pick or name the item');

  await type(SEARCH, 'grandad’s thingamajig');
  await tap('Use “grandad’s thingamajig”');
  await tap('Save & next');
  await see('Choose a room');

  await tap('Add or rename a room');
  await type('Room name', 'Wine cellar');
  await tap('Add');
  await seeButton('Room: Wine cellar');
  await tap('Notes, serial');
  await type('How many', '100');
  await tap('Save & next');
  await see('Quantity must be a whole number from 1 to 99');

  await type('How many', '99');
  await tap('Save');
  await seeButton('Add item');
  await expectOnServer(carrier, 'items', [
    { name: 'Grandad’s thingamajig', room: 'Wine cellar', quantity: 99 },
  ]);
});

test('each way that a photo can fail says why, and the item is kept', async () => {
  const carrier = await openEditor();
  await tap('Bookcase');

  phone.setCamera('denied');
  await tap('Photo');
  await see(/^Camera access is off/);
  phone.nextPick(0);
  await tap('Gallery');
  await see('No photo was added.');
  phone.nextPick([new Uint8Array([1, 2, 3])]);
  await tap('Gallery');
  await see(/not a photo/);
  phone.setDiskFull(true);
  await tap('Gallery');
  await see(/out of storage/);
  phone.setDiskFull(false);

  phone.nextPick(6);
  await tap('Gallery');
  await seeButton('Photo 6 of 6');
  await tap('Gallery');
  await see(/^At most 6 photos/);

  await tap('Photo 2 of 6');
  await see(/^Added from the gallery · .* · Ana Ruiz$/);
  await tap('Remove photo');
  await tap('Remove');
  await tap('Save & next');
  await expectOnServer(
    carrier,
    'photos',
    Array(5).fill({ ownerType: 'item', source: 'gallery' }),
  );
});

test('a dictated line and its photo survive the app being killed', async () => {
  const carrier = await openEditor();
  await tap('Desk');
  await tap('Damage');
  await type('Say or type the damage', 'SC 10,5,4 and a chip on the left leg');
  await tap('Confirm');
  await tap('Camera');
  await see('1 of 6 photos');

  await restartApp();
  await tap(/Schmidt/);
  await tap('Add item');
  await see('1 of 6 photos');
  await tap('Done');
  await seeButton(/^Chipped: left leg/);
  await tap('Save & next');
  await expectOnServer(carrier, 'damages', [
    { conditionCodes: ['SC'], locationCodes: ['top', 'left', 'front'] },
    { conditionCodes: ['CH'], locationCodes: ['left', 'leg'] },
  ]);
  await expectOnServer(carrier, 'photos', [{ source: 'camera' }]);
});

test('a roll that runs out asks for another, and the pieces in hand wait', async () => {
  const carrier = await openEditor({ lastNo: 2 });
  await tap('Armchair');
  await tap('Tagged lines: ×1');
  await tap('×3');
  await tap('Save & next');
  await see('This roll has 2 stickers left');
  await tap('Red');
  await type('First number', '1');
  await tap('Start roll');
  await seeButton('Tag B1 +2');
  await tap('Save & next');
  await expectOnServer(carrier, 'items', Array(3).fill({ quantity: 1 }));
});

test('an appliance asks for its serial, which can be scanned', async () => {
  const carrier = await openEditor();
  await type(SEARCH, 'fridge');
  await tap('Refrigerator');
  await type('Make and model', 'Frostline 200');
  await tap('Scan the serial');
  await screen.findByTestId('camera');
  await act(async () => phone.scan('8K21-7740'));
  await screen.findByDisplayValue('8K21-7740');
  await tap('Save & next');
  await expectOnServer(carrier, 'items', [
    { makeModel: 'Frostline 200', serial: '8K21-7740' },
  ]);
});

test('saved items are paged, changed and deleted while a new one waits', async () => {
  const carrier = await openEditor();
  await tap('Desk');
  await tap('Save & next');
  await seeButton('Tag B2');
  await tap('Same again');
  await seeButton('Tag B3');
  await tap('New carton');

  await tap('Previous item');
  await seeButton('Tag B2');
  await tap('High value');
  await tap('Previous item');
  await tap('Discard');
  await seeButton('Tag B1');
  await tap('Owner');
  await tap('Save & next');
  await seeButton('Tag B2');
  await expectOnServer(carrier, 'items', [
    { packedBy: 'owner' },
    { highValue: false },
  ]);

  await tap('More actions');
  await tap('Delete item');
  await tap('Delete');
  await tap('Add item');
  await see('Carton, 3.0 cu ft');
  await tap('Back');
  await tap('Discard');
  await seeButton('Add item');
  await expectOnServer(carrier, 'items', [{ tagLabel: 'B1' }]);
});

test('after signing, the editor says that a change becomes an exception', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, {
    build: move => {
      move.addRoll('B');
      move.addItem('B1', { name: 'Desk' });
      return move.sign({ purpose: 'inventory' });
    },
  });
  await openApp(carrier);
  await openShipment();
  await tapText('Desk');
  await see(/A change becomes an exception record/);
});
