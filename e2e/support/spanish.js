import assert from 'node:assert/strict';
import { PASSWORD } from '../../__tests__/support/realBackend.js';
import { spanish } from '../../src/domain/language/es/index.js';
import { inLocale, t } from '../../src/domain/language/index.js';
import {
  button,
  drawSignature,
  openPhone,
  screenshot,
  seeText,
} from './browser.js';

// The Spanish of a text of the app.
export const say = (text, parameters) => {
  assert.ok(Object.hasOwn(spanish, text), `No Spanish for: ${text}`);
  return inLocale('es-US', () => t(text, parameters));
};

const listShownTexts = () =>
  Array.from(document.querySelectorAll('[dir=auto], [aria-label], input'))
    .filter(node => node.checkVisibility({ visibilityProperty: true }))
    .flatMap(node => [node.textContent, node.ariaLabel, node.placeholder])
    .flatMap(text => text?.split(' · ') ?? []);

const isEnglish = text =>
  Object.hasOwn(spanish, text) && spanish[text] !== text;

// A small phone that is set to Spanish, on the Shipments tab.
export const openAppInSpanish = async (carrier, user, options) => {
  const phone = await openPhone({
    url: carrier.backend.serverUrl,
    locale: 'es-US',
    width: 320,
    height: 568,
    ...options,
  });
  const { page } = phone;

  // These take the English of each label.
  phone.tapEach = async (...labels) => {
    for (const label of labels) {
      await phone.tap(say(label));
    }
  };
  phone.fillIn = async textByLabel => {
    for (const [label, text] of Object.entries(textByLabel)) {
      await phone.type(say(label), text);
    }
  };

  phone.englishSeen = [];
  phone.look = async name => {
    await screenshot(page, `spanish-${name}`);
    const texts = await page.evaluate(listShownTexts);
    phone.englishSeen.push(
      ...new Set(texts.filter(isEnglish).map(text => `${name}: ${text}`)),
    );
  };

  await phone.fillIn({ 'Work e-mail': user.email });
  await phone.look('sign-in');
  await phone.tapEach('Sign in');
  await page.getByLabel(say('Password')).fill(PASSWORD);
  await phone.tapEach('Sign in');
  await button(page, say('New order')).waitFor();
  return phone;
};

// From the review, back to the shipment.
export const signInSpanish = async (phone, name) => {
  const { page } = phone;
  await button(page, 'Continuar').waitFor();
  await phone.look(`${name}-review`);
  await phone.tap('Continuar');
  for (const turn of [1, 2]) {
    await seeText(phone, new RegExp(`· ${turn} de 2$`));
    await phone.tap(page.getByRole('checkbox', { name: /^Acepto firmar/ }));
    await drawSignature(page);
    await phone.look(`${name}-signature-${turn}`);
    await phone.tap('Aceptar');
  }
  await seeText(phone, say('Signed by both parties'));
  await page
    .getByText(say('Making the PDF…'))
    .first()
    .waitFor({ state: 'detached', timeout: 60_000 });
  await phone.look(`${name}-signed`);
  await phone.tapEach('Done');
};
