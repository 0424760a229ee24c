import { screen } from '@testing-library/react-native';
import { spanish } from '../../src/domain/language/es/index';
import { openApp, openShipment, startCarrier, tap, type } from '../support/app';
import { signTurn, startReview } from '../support/signing';
import { furnish } from '../support/smallHouse';

jest.setTimeout(90000);

const isEnglish = text =>
  Object.hasOwn(spanish, text) && spanish[text] !== text;

// Every text and label on show that has a Spanish of its own.
const listEnglish = () =>
  [
    ...screen.queryAllByText(/./).flatMap(({ children }) => children),
    ...screen
      .queryAllByLabelText(/./)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ].filter(text => typeof text === 'string' && isEnglish(text));

test('a customer who chose Spanish meets no English on an English phone', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: furnish });
  await openApp(carrier);
  await openShipment();
  await screen.findByText('TV, 55 in');
  await tap('Review & sign');
  await startReview();
  expect(listEnglish()).toContain('Crew: unlock');
  await tap('Continue');
  await signTurn('1 of 2');
  await screen.findByText('Customer · 2 of 2');

  await tap('Español');
  await screen.findByText('Cliente · 2 de 2');
  await tap('Aceptar');
  await screen.findByText('Primero acepte firmar electrónicamente');
  expect(listEnglish()).toEqual([]);

  await tap('No estoy de acuerdo: B1');
  await type('En sus propias palabras', 'Estaba limpio');
  await tap('Cerrar');
  await screen.findByText(spanish['Discard what you typed?']);
  expect(listEnglish()).toEqual([]);
  await tap(spanish.Discard);

  await tap('No puedo firmar');
  await screen.findByText('¿Quién no puede firmar?');
  await tap('Continuar');
  await screen.findByText('Indique por qué no firmó');
  await tap('Cuadrilla: desbloquear');
  await screen.findByText('¿Salir sin firmar?');
  expect(listEnglish()).toEqual([]);
  await tap(spanish.Stay);

  // The report is the crew's to sign.
  await tap('Se niega a firmar');
  await tap('Continuar');
  await screen.findByText('Recorded by the crew · 1 of 1');
});
