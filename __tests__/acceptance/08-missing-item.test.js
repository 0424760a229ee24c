import { screen, waitFor } from '@testing-library/react-native';
import { setOnline, tap } from '../support/app';
import { checkPieces, seeCell, startPickup } from '../support/handOff';
import { signAll } from '../support/signing';

test('check 8: a missing item gives a receipt and an exception report, and the shipment is in transit', async () => {
  const { carrier } = await startPickup();
  await setOnline(carrier, false);
  await checkPieces(['B1', 'B2', 'B6', 'B7', 'B8', 'B9']);
  await tap('Missing');
  await seeCell('B9', 'Missing');

  await tap('Sign');
  await signAll();

  await screen.findByText('In transit');
  await tap('Paperwork');
  await screen.findByText('Hand-off receipt: pickup');
  expect(screen.getByText(/^Exception report/)).toBeOnTheScreen();

  await setOnline(carrier, true);
  await waitFor(async () => {
    const { documents, shipments, items } = await carrier.records();
    expect(documents.map(({ kind, state }) => [kind, state]).sort()).toEqual([
      ['exception', 'signed'],
      ['handoff_receipt', 'signed'],
    ]);
    expect(shipments[0]).toMatchObject({
      status: 'in_transit',
      custodianUserId: carrier.driver.id,
    });
    expect(items.find(item => item.id === 'B9').status).toBe('missing');
  });
}, 120000);
