import { screen, waitFor, within } from '@testing-library/react-native';
import { fillOrder, openApp, startCarrier, tap } from '../support/app';

test('check 1: a new local order is listed as Draft with 0 items', async () => {
  const carrier = await startCarrier();
  await openApp(carrier, carrier.packer);
  await screen.findByText('No shipments yet. Search or create an order.');

  await tap('New order');
  await fillOrder();
  await tap('Save order');
  await screen.findByRole('button', { name: 'Add item' });
  await tap('Back');

  const card = within(await screen.findByRole('button', { name: /Schmidt/ }));
  for (const text of ['Draft', 'Denver', 'Austin', 'Items', '0']) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
  await waitFor(async () =>
    expect((await carrier.records()).shipments).toMatchObject([
      { customerName: 'Maria Schmidt', source: 'local', status: 'draft' },
    ]),
  );
});
