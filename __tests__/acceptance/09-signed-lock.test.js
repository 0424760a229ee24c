import { screen, waitFor } from '@testing-library/react-native';
import {
  openApp,
  openShipment,
  restartApp,
  setOnline,
  startCarrier,
  tap,
  tapText,
} from '../support/app';
import { phone } from '../support/native/phone';
import { shareInventory, signAll } from '../support/signing';
import { furnish } from '../support/smallHouse';

test('check 9: an edit after signing leaves the PDF alone and adds an exception record', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: furnish });
  await openApp(carrier);
  await openShipment();
  await screen.findByText('TV, 55 in');
  await setOnline(carrier, false);
  await tap('Review & sign');
  await signAll();
  await tap('Paperwork');
  const signed = await shareInventory();
  expect(signed.subarray(0, 5).toString()).toBe('%PDF-');
  expect(screen.queryByText('Changed after signing')).toBeNull();
  await tap('Back');

  await tapText('TV, 55 in');
  await tap('Increase quantity');
  await tap('Save');
  await tap('Paperwork');

  await screen.findByText('Changed after signing');
  expect(screen.getByText('Quantity as signed')).toBeOnTheScreen();
  expect(screen.getByText(/^Ana Ruiz · /)).toBeOnTheScreen();
  expect((await shareInventory()).equals(signed)).toBe(true);

  await restartApp();
  await setOnline(carrier, true);
  await openShipment();
  await tap('Paperwork');
  expect((await shareInventory()).equals(signed)).toBe(true);
  expect(phone.sharedFiles()).toHaveLength(3);

  let document;
  await waitFor(async () => {
    [document] = (await carrier.records()).documents;
    expect(document.pdfKey).toBeTruthy();
  });
  const onServer = await carrier.apiOf(carrier.admin).downloadPdf(document.id);
  expect(signed.equals(onServer)).toBe(true);
}, 120000);
