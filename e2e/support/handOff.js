import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { furnish } from '../../__tests__/support/smallHouse.js';
import { inSigningOrder } from '../../src/domain/documents/index.js';
import { button } from './browser.js';
import { takePhoto } from './editor.js';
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

// On the item that was touched last, with a photo.
export const noteNewDamage = async (phone, chips) => {
  for (const name of ['Damage', ...chips]) {
    await phone.tap(name);
  }
  await takePhoto(phone);
  await phone.tap('Done');
};

// From the check-off, back to the shipment.
export const signHandOff = async phone => {
  await phone.tap('Sign');
  await signAll(phone);
};

// The small house and `count` cartons from B10 on.
export const withCartons = count => move => {
  furnish(move);
  for (let no = 10; no < 10 + count; no += 1) {
    move.addItem(`B${no}`, { name: 'Carton, 3.0 cu ft', room: 'Garage' });
  }
};

export const uploadedPdfs = async (carrier, count) => {
  for (const end = Date.now() + 40_000; Date.now() < end; await pause(200)) {
    const { documents } = await carrier.records();
    if (documents.filter(document => document.pdfKey).length === count) {
      return inSigningOrder(documents);
    }
  }
  assert.fail(`${count} PDFs did not reach the server`);
};

export const textOfPdf = async (carrier, { id }, name) => {
  const input = Buffer.from(await carrier.apiOf(carrier.admin).downloadPdf(id));
  if (process.env.SCREENSHOTS) {
    await writeFile(join(process.env.SCREENSHOTS, `${name}.pdf`), input);
  }
  execFileSync('pdftoppm', ['-r', '20', '-'], { input });
  return execFileSync('pdftotext', ['-', '-'], { input })
    .toString()
    .replace(/\s+/g, ' ');
};
