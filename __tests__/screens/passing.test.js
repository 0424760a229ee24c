import { act, screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toFileUri } from '../../src/device/fileUri';
import { prepareMovingCode } from '../../src/store/actions/giveWork';
import {
  openApp,
  openShipment,
  setOnline,
  startCarrier,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import { SEARCH } from '../support/editor';
import {
  download,
  newOrder,
  scratchWith,
  tagItem,
  takePhoto,
} from '../support/fieldWork';
import { phone } from '../support/native/phone';
import { openWorkFile, readWorkFile } from '../support/passing';
import { furnish } from '../support/smallHouse';
import { openTestPhone } from '../support/testPhone';

let carrier;
let colleague;

beforeEach(async () => {
  carrier = await startCarrier();
  colleague = await openTestPhone(carrier.backend, carrier.driver);
});

afterEach(() => colleague.discard());

const listOrder = async () => {
  const { workspace } = colleague;
  await workspace.sync.run();
  const shipmentId = await newOrder(workspace);
  const damages = [scratchWith([await takePhoto(workspace)])];
  await tagItem(workspace, shipmentId, { name: 'Piano', damages });
  return shipmentId;
};

const saveFile = async shipmentId => {
  const path = join(colleague.directory, 'from Ben.miwork');
  writeFileSync(path, await readWorkFile(colleague.workspace, shipmentId));
  return path;
};

// The keys follow the records of the first sync.
const openSyncedApp = async () => {
  await openApp(carrier);
  await tap('Profile', 'tab');
  await tap('Sync now');
  await screen.findByRole('button', { name: 'Sync now', busy: false });
  await setOnline(carrier, false);
};

test('the Scan tab reads a moving code, and says where its photo is', async () => {
  const shipmentId = await listOrder();
  const { frames } = await prepareMovingCode(colleague.workspace, shipmentId);
  await openSyncedApp();
  await tap('Scan', 'tab');
  await screen.findByTestId('camera');
  await act(async () => phone.scan(frames.next(), 'qr'));
  await screen.findByText('Point at their moving code');
  await screen.findByTestId('camera');
  while (screen.queryByText('Point at their moving code')) {
    await act(async () => phone.scan(frames.next(), 'qr'));
  }
  await screen.findByText('1 piece from Ben Okafor');
  await tap('Done');
  await tapText('Piano');
  await tapText('Scratched: top');
  await screen.findByText('1 photo is still on Ben Okafor’s phone.');
});

test('a file is opened by the system or picked, and a second time adds nothing', async () => {
  const path = await saveFile(await listOrder());
  await openSyncedApp();
  await act(async () => phone.openLink(toFileUri(path)));
  await screen.findByText('1 piece from Ben Okafor');
  await screen.findByText('1 photo');
  await tap('Another phone');
  await tap('Open a file');
  phone.nextPick([path]);
  await tap('Open a file');
  await screen.findByText('Up to date');
});

test('the share sheet gets a file that a colleague can open', async () => {
  await carrier.addShipment(carrier.packer, { build: furnish });
  await colleague.workspace.sync.run();
  await openSyncedApp();
  await tap('Shipments', 'tab');
  await openShipment();
  await tap('Pass work');
  await screen.findByLabelText('Moving code');
  await tap('Send as a file');
  await screen.findByRole('button', { name: 'Send as a file', busy: false });
  const [{ fileName, bytes }] = phone.sharedFiles();
  expect(fileName).toBe('AB-204471 from Ana Ruiz.miwork');
  const { lines } = await openWorkFile(
    colleague.workspace,
    new Uint8Array(bytes),
  );
  expect(lines[0].text).toMatch(/^\d+ pieces from Ana Ruiz/);
});

test('signing without a colleague takes an answer, and the customer reads it', async () => {
  const { job } = await carrier.addShipment(carrier.admin, {
    order: { assignedUserIds: [carrier.packer.id, carrier.driver.id] },
    build: furnish,
  });
  await colleague.workspace.sync.run();
  await download(colleague.workspace, job.shipment.id);
  await openSyncedApp();
  await tap('Shipments', 'tab');
  await openShipment();
  await tap('Review & sign');
  await screen.findByText('Not heard from');
  await tap('Start review');
  await screen.findByText(/not heard lately from Ben Okafor/);
  await tap('Sign without');
  await screen.findByText(/Signed without word from the phone of Ben Okafor/);
});

test('a phone that listed with no signal asks whether anyone else did', async () => {
  await carrier.addShipment(carrier.packer, { build: furnish });
  await openSyncedApp();
  await tap('Shipments', 'tab');
  await openShipment();
  await tap('Add item');
  await type(SEARCH, 'piano');
  await tap('Save & next');
  await syncSoon();
  await tap('Back');
  await tap('Review & sign');
  await tap('Start review');
  await screen.findByText('Did anyone else list pieces?');
  await tap('Only I did');
  await screen.findByText('Please review');
});
