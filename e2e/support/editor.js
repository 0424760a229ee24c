import sharp from 'sharp';
import { createOrder, openApp, startCarrier } from './app.js';
import { button } from './browser.js';

export const SEARCH = 'Search the catalog or name it';

// A packer's phone on a new item of a new order, with a blue roll from B1.
export const openEditor = async (t, { lastNo = 500, ...options } = {}) => {
  const carrier = await startCarrier(t);
  const phone = await openApp(carrier, carrier.packer, { t, ...options });
  await createOrder(phone);
  await phone.tap('Add item');
  await phone.tap('Blue');
  await phone.type('First number', '1');
  await phone.type('Last number', String(lastNo));
  await phone.tap('Start roll');
  await button(phone.page, 'Tag B1').waitFor();
  return Object.assign(phone, { carrier, taps: 0 });
};

export const chooseRoom = async (phone, room) => {
  await phone.tap(phone.page.getByRole('button', { name: /^Room: / }));
  await phone.tap(room);
};

const picture = sharp({
  create: { width: 2000, height: 1500, channels: 3, background: '#96693c' },
})
  .jpeg()
  .toBuffer();

// The file chooser stands in for the system's camera.
export const takePhoto = async (phone, source = 'Camera') => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(source);
  await (
    await chooser
  ).setFiles({
    name: 'spot.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture,
  });
};

// Leaves the damage screen open, where Save & next saves the item.
export const enterDamage = async (phone, [what, ...where], { photo }) => {
  await phone.tap(`Add damage: ${what}`);
  for (const chip of where) {
    await phone.tap(chip);
  }
  if (photo) {
    await takePhoto(phone);
  }
};

export const addDamage = async (phone, chips, options = {}) => {
  await enterDamage(phone, chips, options);
  await phone.tap('Done');
};
