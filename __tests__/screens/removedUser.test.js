import { act, screen } from '@testing-library/react-native';
import { sha256 } from 'js-sha256';
import { readdirSync } from 'node:fs';
import { device } from '../../src/device';
import * as pdf from '../../src/domain/pdf/index';
import { keepPhoto } from '../../src/store/actions/photoFiles';
import { openWorkspace } from '../../src/store/actions/workspace';
import {
  closeApp,
  launchApp,
  openApp,
  signIn,
  tap,
  type,
} from '../support/app';
import { sign } from '../support/fieldWork';
import { phone } from '../support/native/phone';
import { currentPhone } from '../support/native/state';
import { createOrder, openProfile, signOut } from '../support/profile';
import { startRealCarrier } from '../support/realCarrier';

const CLEARED = /You were removed from the crew/;

let carrier;
let backend;
let packer;

beforeEach(async () => {
  carrier = await startRealCarrier();
  ({ backend, packer } = carrier);
});

afterEach(async () => {
  await backend.stop();
  jest.restoreAllMocks();
});

const setOnline = online => act(async () => phone.setOnline(online));

const filesOnPhone = () =>
  [currentPhone().documents, currentPhone().databases]
    .flatMap(folder =>
      readdirSync(folder, { recursive: true, withFileTypes: true }),
    )
    .filter(entry => entry.isFile());

const handIns = async () =>
  (await carrier.apiOf(carrier.admin).handIns()).handIns;

const openHandIns = async () => {
  await closeApp();
  phone.switchTo('office');
  await openApp(carrier, carrier.admin);
  await openProfile();
  await tap('Handed-in work');
  await screen.findByText('Ana Ruiz');
};

const makeOrderOffline = async () => {
  await openApp(carrier, packer);
  await setOnline(false);
  await createOrder();
};

// Leaves the phone as a kill does between the signing and the making of its PDF.
const signWithoutPdf = async shipment => {
  const { serverUrl } = backend;
  const session = { serverUrl, token: packer.token, user: packer };
  const workspace = await openWorkspace({ device, session });
  await workspace.directoryLoaded;
  await workspace.sync.run();
  const [uri] = await device.pickPhotos({ source: 'camera', limit: 1 });
  const { id, ...facts } = await keepPhoto(workspace, uri, 'camera');
  const owner = { shipmentId: shipment.id, ownerType: 'item', ownerId: 'B1' };
  await workspace.save(shipment.id, () => [
    { type: 'photos', id, fields: { ...facts, ...owner } },
  ]);
  await sign(workspace, shipment.id, { purpose: 'inventory' });
  await workspace.close();
};

test('a removed user’s phone hands in its work and clears itself', async () => {
  await makeOrderOffline();
  expect(filesOnPhone()).not.toEqual([]);
  await backend.removeUser(packer);
  await setOnline(true);

  await screen.findByText(CLEARED);
  expect(screen.getByText('Ask your carrier for access')).toBeOnTheScreen();
  expect(filesOnPhone()).toEqual([]);
  expect(currentPhone().secrets.size).toBe(0);
  expect((await carrier.records()).shipments).toEqual([]);

  await openHandIns();
  await tap('Accept');
  await screen.findByText('1 change accepted');
  await screen.findByText('Nothing to review');
  expect((await carrier.records()).shipments).toMatchObject([
    { customerName: 'Maria Schmidt', createdBy: packer.id },
  ]);
});

test('discarded work reaches no shipment', async () => {
  await makeOrderOffline();
  await backend.removeUser(packer);
  await setOnline(true);
  await screen.findByText(CLEARED);

  await openHandIns();
  await tap('Discard');
  await tap('Yes, discard');
  await screen.findByText('Nothing to review');
  expect((await carrier.records()).shipments).toEqual([]);
});

describe('with a signed document that has no PDF yet', () => {
  beforeEach(async () => {
    const { job } = await carrier.addShipment(packer, {
      build: move => move.addItem('B1'),
    });
    await openApp(carrier, packer);
    await signOut();
    await closeApp();
    await signWithoutPdf(job.shipment);
    await backend.removeUser(packer);
  });

  const expectAllOnServer = async () => {
    const api = carrier.apiOf(carrier.admin);
    const { documents, signatures, photos } = await carrier.records();
    expect(signatures).toHaveLength(2);
    const [{ id, pdfHash }] = documents;
    expect(sha256(await api.downloadPdf(id))).toBe(pdfHash);
    expect(sha256(await api.downloadPhoto(photos[0].id))).toBe(photos[0].hash);
  };

  test('the PDF is made and handed in too', async () => {
    launchApp();
    await signIn(carrier, packer);
    await screen.findByText(CLEARED, {}, { timeout: 60000 });
    expect(filesOnPhone()).toEqual([]);

    await openHandIns();
    await tap('Accept');
    await screen.findByText('2 changes accepted');
    await expectAllOnServer();
  }, 90000);

  test('nothing is cleared until the PDF can be made', async () => {
    jest.spyOn(pdf, 'renderPdf').mockRejectedValueOnce(new Error('No memory'));
    launchApp();
    await signIn(carrier, packer);
    await screen.findByText(/still on this phone. A signed document’s PDF/);
    expect(filesOnPhone()).not.toEqual([]);

    // The admin does not wait for the rest.
    const api = carrier.apiOf(carrier.admin);
    await api.acceptHandIn((await handIns())[0].id);
    await tap('Hand in my work');
    await screen.findByText(CLEARED, {}, { timeout: 60000 });
    await api.acceptHandIn((await handIns())[0].id);
    await expectAllOnServer();
  }, 90000);

  test('a token that expires during the hand-in leads back to sign-in', async () => {
    jest.spyOn(pdf, 'renderPdf').mockRejectedValueOnce(new Error('No memory'));
    launchApp();
    await signIn(carrier, packer);
    await screen.findByText(/still on this phone/);
    await backend.revokeTokens(packer);
    await tap('Hand in my work');
    await screen.findByText(/^Sign in again/, {}, { timeout: 60000 });

    await signIn(carrier, packer);
    await screen.findByText(CLEARED);
  }, 90000);

  test('a removed colleague who types this user’s e-mail clears nothing', async () => {
    await backend.removeUser(carrier.driver);
    launchApp();
    const opened = phone.openedUrls().length;
    await type('Work e-mail', packer.email);
    await tap('Sign in');
    await screen.findByRole('button', { name: 'Sign in', disabled: false });
    const page = new URL(phone.openedUrls()[opened]);
    page.searchParams.set('email', carrier.driver.email);
    const link = await backend.completeSignIn(page.href);
    await act(async () => phone.openLink(link));

    await screen.findByText(/This account belongs to no carrier/);
    expect(filesOnPhone()).not.toEqual([]);
    expect(await handIns()).toEqual([]);
  });
});
