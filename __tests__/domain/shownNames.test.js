/** @jest-environment node */
import {
  catalog,
  rooms,
  searchCatalog,
  usualContents,
} from '../../src/domain/catalog';
import {
  spanishNames,
  translateContents,
  translateItemName,
  translateRoomName,
  translateShortName,
} from '../../src/domain/catalog/translate';
import {
  describeDamage,
  parseDamage,
  summariseDamage,
} from '../../src/domain/damage';
import { itemMatcher } from '../../src/domain/inventory/itemMatcher';
import { findPartNamed } from '../../src/domain/inventory/parts';
import { roomChoices } from '../../src/domain/inventory/suggestions';
import { inLocale } from '../../src/domain/language';
import { roomNamed, unusedRoomName } from '../../src/domain/rooms';
import {
  translateColor,
  translateVoidReason,
} from '../../src/domain/tags/translate';

const inSpanish = work => inLocale('es-US', work);

test.each([
  ['items', catalog.map(entry => entry.name)],
  ['parts', catalog.flatMap(entry => entry.parts ?? [])],
  ['rooms', rooms],
  ['contents', rooms.flatMap(usualContents)],
])('the catalog’s %s all have a Spanish name', (kind, names) => {
  expect(names.filter(name => !spanishNames[kind].get(name)?.name)).toEqual([]);
});

test('no two entries share a Spanish name, and no name outlives its entry', () => {
  const names = catalog.map(({ name }) =>
    inSpanish(() => translateItemName(name)),
  );
  expect(new Set(names).size).toBe(catalog.length);
  expect(spanishNames.items.size).toBe(catalog.length);
});

test.each([
  [translateItemName, 'Bed, queen: headboard', 'Cama queen: cabecera'],
  [
    translateItemName,
    'Bed, queen (old oak): rails',
    'Cama queen (old oak): largueros',
  ],
  [translateItemName, 'Desk (note: top)', 'Escritorio (note: top)'],
  [translateItemName, 'Grandma’s chair: legs', 'Grandma’s chair: legs'],
  [translateItemName, 'Desk of my father', 'Desk of my father'],
  [translateRoomName, 'Bedroom 2', 'Recámara 2'],
  [translateRoomName, 'Ann’s Kitchen', 'Ann’s Kitchen'],
  [translateContents, 'Books, old Toys', 'Libros, old Toys'],
  [translateVoidReason, 'Torn', 'Rota'],
  [translateVoidReason, 'Retagged as B12', 'Cambiada por B12'],
  [translateVoidReason, 'Cancel', 'Cancel'],
])(
  'stored text is shown in Spanish, and own words as they are (%#)',
  (translate, stored, shown) => {
    expect(inSpanish(() => translate(stored))).toBe(shown);
    expect(translate(stored)).toBe(stored);
  },
);

test('tiles, colors and damage follow the language, and stored damage words do not', () => {
  const damage = { conditionCodes: ['SC'], locationCodes: ['top', 'left'] };
  expect(
    inSpanish(() => [
      translateShortName(catalog[0]),
      translateColor('red'),
      summariseDamage(damage),
      describeDamage(damage),
    ]),
  ).toEqual([
    'Sofá',
    'Rojo',
    'Rayado: arriba, izquierda',
    'Scratched: top left',
  ]);
});

test('the item finder matches the Spanish that is shown, and the English too', () => {
  const item = {
    name: 'Bed, queen: headboard',
    contents: '',
    room: 'Bedroom 2',
    serial: '',
    barcode: '',
    formerTags: [],
  };
  const find = () =>
    ['cabecera recamara', 'headboard', 'silla'].map(typed =>
      itemMatcher(typed)(item),
    );
  expect(find()).toEqual([false, true, false]);
  expect(inSpanish(find)).toEqual([true, true, false]);
});

test('a room that is typed in Spanish is no twin of the one that is shown so', () => {
  const job = {
    shipment: { rooms: ['Kitchen', 'Bedroom 2', 'Sala'] },
    contents: { all: () => [] },
  };
  expect(roomNamed(job, 'cocina')).toBe('Kitchen');
  expect(roomNamed(job, 'recamara 2')).toBe('Bedroom 2');
  expect(roomNamed(job, 'Living room')).toBe('Sala');
  expect(unusedRoomName(['Baño'], 'Bathroom')).toBe('Bathroom 2');
  expect(roomChoices(job, '')).not.toContain('Living room');
});

test('a name that is shown finds its entry, unless crews use it for another', () => {
  const unfound = catalog
    .map(entry => [entry, spanishNames.items.get(entry.name).name])
    .filter(
      ([entry, name]) => !searchCatalog(name).slice(0, 5).includes(entry),
    );
  expect(unfound.map(([, name]) => name)).toEqual([
    'Silla giratoria',
    'Mesa auxiliar',
    'Arcón',
    'Caja para bajo la cama',
    'Sombrerera',
    'Trastero',
    'Trinchador',
    'Carrito de servicio',
    'Tendedero',
    'Brasero',
    'Catre',
  ]);
});

test.each([
  ['torre derecha rayada', 'right tower'],
  ['péndulo doblado', 'pendulum'],
  ['red stain', undefined],
])('damage that names a part in Spanish is on that part: %s', (line, part) => {
  expect(
    findPartNamed(parseDamage(line)[0], [
      'left tower',
      'right tower',
      'pendulum',
      'net',
    ]),
  ).toBe(part);
});
