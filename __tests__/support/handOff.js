import { screen } from '@testing-library/react-native';
import { openApp, openShipment, startCarrier, tap } from './app';
import { furnish } from './smallHouse';

// The name of a piece's cell on the grid, in any state or in the one named.
export const cell = (tag, state = '.*') =>
  new RegExp(`^\\d+, ${state}: ${tag} `);

export const seeCell = (tag, state) =>
  screen.findByRole('button', { name: cell(tag, state) });

export const checkPieces = async tags => {
  for (const tag of tags) {
    await tap(cell(tag));
  }
};

// The driver's phone on the Hand-off screen of the small house.
export const openHandOff = async (build = furnish) => {
  const carrier = await startCarrier();
  const move = await carrier.addShipment(carrier.driver, { build });
  await openApp(carrier, carrier.driver);
  await openShipment();
  await tap('Hand-off');
  await screen.findByText('In the custody of');
  return { carrier, move };
};

export const startPickup = async build => {
  const opened = await openHandOff(build);
  await tap('Start pickup');
  await screen.findByText('Extra piece');
  return opened;
};
