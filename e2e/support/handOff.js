import { button } from './browser.js';
import { signAll } from './signing.js';

// A piece on the grid, in any state or in the one named.
export const cell = (page, tag, state = '.*') =>
  page.getByRole('button', { name: new RegExp(`^\\d+, ${state}: ${tag} `) });

export const openView = (phone, name) =>
  phone.tap(phone.page.getByRole('tab', { name }));

// From a shipment to its check-off. `receiver` names a crew member.
export const startHandOff = async (phone, event, { receiver } = {}) => {
  await phone.tap('Hand-off');
  await phone.tap(event);
  if (receiver) {
    await phone.tap(phone.page.getByRole('button', { name: /^Receiver: / }));
    await phone.tap(receiver);
  }
  await phone.tap(`Start ${event.toLowerCase()}`);
  await button(phone.page, 'Extra piece').waitFor();
};

export const checkPieces = async (phone, tags) => {
  for (const tag of tags) {
    await phone.tap(cell(phone.page, tag));
  }
};

export const markRestPresent = async phone => {
  await phone.tap('More actions');
  await phone.tap(
    phone.page.getByRole('button', { name: /^Mark the rest present/ }),
  );
  await phone.tap('Mark present');
};

// From the check-off, back to the shipment.
export const signHandOff = async phone => {
  await phone.tap('Sign');
  await signAll(phone);
};
