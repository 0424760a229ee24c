import { screen } from '@testing-library/react-native';
import { currentHandOff, markRestPresent } from '../../src/domain/custody';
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

export const withOpenPickup = move => {
  furnish(move);
  move.start('pickup', { kind: 'crew', userId: move.user.id });
};

// B6 went missing at the pickup, where the table was found chipped.
export const afterTroubledPickup = move => {
  withOpenPickup(move);
  const handOffId = currentHandOff(move.job).id;
  move.check('B6', { result: 'missing' });
  move.addFinding('B8', { conditionCodes: ['CH'] });
  move.save(markRestPresent(move.job, { handOffId }));
  move.sign({ purpose: 'handOff', handOffId });
};
