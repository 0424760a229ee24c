import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { todayIso } from '../../src/utils/dates';
import {
  openApp,
  openShipment,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import { phone } from '../support/native/phone';
import { openProfile } from '../support/profile';
import { startRealCarrier } from '../support/realCarrier';
import { shareWith } from '../support/signing';

let carrier;
let share;

beforeEach(async () => {
  carrier = await startRealCarrier();
  share = jest.spyOn(Share, 'share').mockResolvedValue({});
});

afterEach(() => carrier.backend.stop());

const openAdmin = async entry => {
  await openApp(carrier, carrier.admin);
  await openProfile();
  await tap(entry);
};

const shareSecret = async () => {
  await tap('Share');
  await tap('Done');
  return share.mock.lastCall[0].message;
};

const textAt = async link => (await fetch(link)).text();

const asLoadApp = (key, method, path, body = {}) =>
  fetch(`${carrier.backend.serverUrl}/companion/${path}`, {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });

test('carrier details are checked, kept while offline, and saved', async () => {
  await openAdmin('Carrier details');
  await type('Carrier’s name', ' ');
  await tap('Save');
  await screen.findByText('Enter the carrier’s name');

  await type('Carrier’s name', 'Alder & Sons');
  await type('USDOT number (optional)', '0012345');
  await act(async () => phone.setOnline(false));
  await tap('Save');
  await screen.findAllByText(/The server cannot be reached/);
  await act(async () => phone.setOnline(true));
  await tap('Save');

  await screen.findByText('Alder & Sons');
  expect((await carrier.records()).organisations).toMatchObject([
    { name: 'Alder & Sons', dotNumber: '0012345' },
  ]);
});

test('an invite gives a link, and a new link replaces it', async () => {
  await openAdmin('Crew');
  await tap('Invite');
  await type('Name', 'Dee Moss');
  await type('E-mail', carrier.packer.email);
  await tap('Make invite link');
  await screen.findByText('That e-mail already has an account');

  await type('E-mail', 'Dee@Example.com ');
  await tap('Driver');
  await tap('Make invite link');
  const first = await shareSecret();
  expect(await textAt(first)).toContain('Welcome, Dee Moss.');

  await tapText('Driver · dee@example.com');
  await tapText('New invite link');
  expect(await textAt(await shareSecret())).toContain('Welcome, Dee Moss.');
  expect(await textAt(first)).toContain('has been used or has expired');
});

test('a member is given a role, reset, removed and invited back', async () => {
  const { email } = carrier.packer;
  await openAdmin('Crew');
  await tapText('Ana Ruiz');
  await tapText('Driver');
  await tapText(`Driver · ${email}`);
  await tapText('Reset password');
  expect(await textAt(await shareSecret())).toContain('Welcome, Ana Ruiz.');

  await tapText('Ana Ruiz');
  await tapText('Remove from crew');
  await tap('Remove');
  await screen.findByText('Removed');
  await expect(carrier.apiOf(carrier.packer).me()).rejects.toMatchObject({
    code: 'no_org',
  });

  await tapText('Removed');
  await tap('Make invite link');
  await tap('Done');
  await screen.findByText('Invited');

  await tapText(`Admin · ${carrier.admin.email}`);
  await screen.findByText('Reset password');
  expect(screen.queryByText('Remove from crew')).toBeNull();
});

test('a key works until it is revoked', async () => {
  await openAdmin('Load app keys');
  await screen.findByText('No keys yet');
  await tap('New key');
  await type('Name', 'Dispatch');
  await tap('Make key');
  const key = await shareSecret();
  const sendLoads = () => asLoadApp(key, 'PUT', 'loads', { loads: [] });
  expect((await sendLoads()).status).toBe(200);

  await tap('Revoke Dispatch');
  await tap('Yes, revoke');
  await screen.findByText('No keys yet');
  expect((await sendLoads()).status).toBe(401);
});

test('a link follows the load app to stale and to error', async () => {
  const { job } = await carrier.addShipment(carrier.admin);
  const { key } = await carrier.apiOf(carrier.admin).createKey('Dispatch');
  const loads = Array.from({ length: 40 }, (_, at) => ({
    loadId: `id-${at}`,
    loadNumber: `LD-${5500 + at}`,
  }));
  await asLoadApp(key, 'PUT', 'loads', { loads });
  await openApp(carrier, carrier.admin);
  await openShipment();
  await tap('Link load');
  await type('Load number or city', 'ld 5531');
  const link = async () => {
    await tapText('LD-5531');
    await tap('Link');
    await screen.findByText('Linked');
  };
  await link();

  await asLoadApp(key, 'PUT', 'loads', {
    loads: [{ ...loads[31], destination: 'Boise, ID' }],
  });
  await syncSoon();
  await screen.findByText('Stale');
  await link();

  await asLoadApp(key, 'POST', `shipments/${job.shipment.id}/reject`);
  await syncSoon();
  await screen.findByText('Error');
  await screen.findByText(/The load app rejected this link/);
});

test('a changed load shows on its shipment, and is not relinked unseen', async () => {
  const { backend, organisation, admin } = carrier;
  const { job } = await carrier.addShipment(admin);
  const route = destination =>
    backend.addLoads(organisation.id, [
      { loadId: 'a', loadNumber: 'LD-1', origin: 'Denver', destination },
    ]);
  await route('Austin');
  await carrier.apiOf(admin).linkLoad(job.shipment.id, 'a');
  await route('Boise');
  await openApp(carrier, admin);
  await openShipment();
  await screen.findByText('LD-1 (Stale)');
  await tap('Open the load');
  await tapText('Denver to Boise');
  await route('Reno');
  await tap('Link');
  await screen.findByText(/LD-1 has just changed/);
  await tapText('Denver to Reno');
  await tap('Link');
  await screen.findByText('Linked');
  expect(screen.queryByText(/has just changed/)).toBeNull();
});

test('an exact duplicate of a roll gets a question', async () => {
  await carrier.addShipment(carrier.admin, {
    build: move => move.addRoll('R', { colour: 'red', endNo: 200 }),
  });
  await openAdmin('Manage rolls');
  await tap('New roll');
  await tap('Red');
  await type('First number', '1');
  await tap('Save roll');
  await screen.findByText('This roll is already listed');
  await tap('It is a second roll');
  await waitFor(async () =>
    expect((await carrier.records()).tagRolls).toHaveLength(3),
  );
});

test('the report holds the shipments of its dates', async () => {
  for (const order of [
    { number: 'NOW-1', moveDate: todayIso() },
    { number: 'OLD-1', moveDate: '2020-03-04' },
    { number: 'TRAIN-1', moveDate: todayIso(), source: 'training' },
  ]) {
    await carrier.addShipment(carrier.driver, { order });
  }
  const pick = async (field, date) => {
    await tap(field);
    const picker = screen
      .UNSAFE_getAllByType(DateTimePickerModal)
      .find(one => one.props.isVisible);
    await act(async () => fireEvent(picker, 'confirm', date));
  };
  const numbersShared = async () => {
    const [{ bytes }] = await shareWith('Share CSV');
    return bytes.toString().match(/[A-Z]+-1/g);
  };
  await openAdmin('Shipment report');
  expect(await numbersShared()).toEqual(['NOW-1']);

  await pick(/^Last move date/, new Date(2020, 2, 4));
  await tap('Share CSV');
  await screen.findByText('The range ends before it starts');
  await pick(/^First move date/, new Date(2020, 2, 4));
  expect(await numbersShared()).toEqual(['OLD-1']);
});

test('a phone sends the admin to a browser to import', async () => {
  await openAdmin('Import');
  await screen.findByText('Import in a browser');
});
