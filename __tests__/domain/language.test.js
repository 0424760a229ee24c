import {
  formatDate,
  formatDateTime,
  formatNumber,
} from '../../src/domain/language/formats.js';
import { inLocale, plural, t } from '../../src/domain/language/index.js';
import { chooseLocale } from '../../src/domain/language/locales.js';

test.each([
  ['es-MX', null, 'es-MX'],
  ['es-419', null, 'es-419'],
  ['en_GB', null, 'en-GB'],
  ['zh-Hans-US', null, 'en-US'],
  ['es', null, 'es-US'],
  ['en-US', 'es', 'es-US'],
  ['es-US', 'en', 'en-US'],
])('a phone in %s with the choice %s gets %s', (tag, chosen, locale) => {
  expect(chooseLocale(tag, chosen)).toBe(locale);
});

test('text follows the locale, and a person’s own words do not', () => {
  const say = () =>
    t('Color of {name}', { name: 'color {name} $& $t(Language)' });
  expect(say()).toBe('Color of color {name} $& $t(Language)');
  expect(inLocale('en-GB', say)).toBe('Colour of color {name} $& $t(Language)');
  expect(inLocale('es-US', () => t('Language'))).toBe('Idioma');
  expect(t('Language')).toBe('Language');
});

test('only one is singular', () => {
  expect(
    [0, 1, 2].map(count => plural(count, '{count} item', '{count} items')),
  ).toEqual(['0 items', '1 item', '2 items']);
});

test.each([
  ['en-US', 'Jan 6, 2027', '2:05 PM', '12,345.5'],
  ['en-GB', '6 Jan 2027', '14:05', '12,345.5'],
  ['es-US', '6 ene 2027', '2:05 p. m.', '12,345.5'],
  ['es-ES', '6 ene 2027', '14:05', '12.345,5'],
])('%s writes %s, %s and %s', (locale, date, time, number) => {
  expect(
    inLocale(locale, () => [
      formatDate('2027-01-06'),
      formatDateTime('2027-01-06T14:05:00'),
      formatNumber(12345.5),
    ]),
  ).toEqual([date, `${date}, ${time}`, number]);
});
