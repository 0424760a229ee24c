import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import fc from 'fast-check';
import { sha256 } from 'js-sha256';
import {
  cartonSizes,
  catalog,
  catalogUpdatedAt,
  createCatalogIndex,
  rooms,
  searchCatalog,
  usualContents,
  usualInRoom,
} from '../../src/domain/catalog/index.js';

const namesOf = entries => entries.map(({ name }) => name);
const named = name => catalog.find(entry => entry.name === name);

describe('the entries', () => {
  test('are many, distinct and complete', () => {
    expect(catalog.length).toBeGreaterThan(750);
    expect(new Set(catalog.map(({ id }) => id)).size).toBe(catalog.length);
    const faulty = catalog.filter(
      ({ id, category, defaultRoom, cubicFeet, synonyms, icon }) =>
        !(
          /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) &&
          category &&
          rooms.includes(defaultRoom) &&
          cubicFeet > 0 &&
          synonyms.every(Boolean) &&
          icon in glyphs
        ),
    );
    expect(faulty).toEqual([]);
  });

  // Phones refresh by this timestamp. After editing the entries, raise it and add a line here.
  test('change only together with their timestamp', () => {
    const versions = { '2027-01-06T00:00:00.000Z': 'ae280d19708e83f9' };
    expect(sha256(JSON.stringify(catalog)).slice(0, 16)).toBe(
      versions[new Date(catalogUpdatedAt).toISOString()],
    );
  });

  test('carry what the editor asks about', () => {
    expect(named('Bed, queen').parts).toHaveLength(5);
    for (const name of ['Table, dining', 'Sofa, sectional', 'Piano, grand']) {
      expect(named(name).parts.length).toBeGreaterThan(1);
    }
    expect(named('Washer').serial).toBe(true);
    expect(named('Painting, original').highValue).toBe(true);
    expect(namesOf(cartonSizes.slice(0, 2))).toEqual([
      'Carton, 3.0 cu ft',
      'Carton, 1.5 cu ft',
    ]);
  });
});

describe('rooms', () => {
  test.each(rooms)('%s has its own tiles and contents', room => {
    const usual = usualInRoom(room);
    expect(new Set(usual).size).toBeGreaterThanOrEqual(18);
    expect(usual.filter(entry => !entry || entry.carton)).toEqual([]);
    expect(
      rooms.filter(other =>
        usualInRoom(other).every((entry, at) => entry === usual[at]),
      ),
    ).toEqual([room]);
    expect(usualContents(room).length).toBeGreaterThan(4);
  });

  test.each([
    ['Bedroom 2', 'Bedroom'],
    ['BR3', 'Bedroom'],
    ['Ana’s room', 'Bedroom'],
    ['Guest room', 'Bedroom'],
    ['Master', 'Primary bedroom'],
    ['Master bath', 'Bathroom'],
    ['Den', 'Family room'],
    ['Basement office', 'Office'],
    ["Kids' playroom", 'Playroom'],
    ['Back porch', 'Patio'],
    ['Unit 7', 'Other'],
    [undefined, 'Other'],
  ])('%s is treated as %s', (name, room) => {
    expect(usualInRoom(name)).toEqual(usualInRoom(room));
  });
});

describe('the typeahead', () => {
  test.each(
    Object.entries({
      dress: 'Dresser, double',
      'table end': 'Table, end',
      'table lamp': 'Lamp, table',
      'sofa table': 'Table, console',
      couches: 'Sofa, 3 cushion',
      bookshelves: 'Bookcase',
      'old oak nightstand': 'Nightstand',
      "my grandmother's rocking chair": 'Chair, rocking',
      '55 inch tv': 'TV, 40 to 59 in',
      'tv 32"': 'TV, up to 39 in',
      'samsung sixty five inch smart television': 'TV, 60 to 74 in',
      'chr o/s': 'Chair, overstuffed',
      'coffee tbl': 'Table, coffee',
      'K/S mattress': 'Mattress, king',
      '4.5 ctn': 'Carton, 4.5 cu ft',
      '6 cube': 'Carton, 6.0 cu ft',
      'one point five carton': 'Carton, 1.5 cu ft',
      'book case': 'Bookcase',
      'nite stand': 'Nightstand',
      lawnmower: 'Mower, push',
      'wardrobe 3 door': 'Armoire',
      'floor lamp w/ shade': 'Lamp, floor',
      'four drawer filing cabinet': 'File cabinet, 4 drawer',
      refridgerator: 'Refrigerator',
      dreser: 'Dresser, double',
      labtop: 'Laptop',
      'coffe tabel': 'Table, coffee',
      Étagère: 'Etagere',
      '🛋️ (sofa)*': 'Sofa, 3 cushion',
    }),
  )('"%s" puts "%s" first', (query, name) => {
    expect(searchCatalog(query)[0].name).toBe(name);
  });

  test('every entry is in the first three for its name, in either word order', () => {
    const lost = catalog.filter(entry =>
      [entry.name, entry.name.split(', ').reverse().join(' ')].some(
        query => !searchCatalog(query).slice(0, 3).includes(entry),
      ),
    );
    expect(namesOf(lost)).toEqual([]);
  });

  test('every entry is in the first five for each synonym', () => {
    const lost = catalog.flatMap(entry =>
      entry.synonyms.filter(
        synonym => !searchCatalog(synonym).slice(0, 5).includes(entry),
      ),
    );
    expect(lost).toEqual([]);
  });

  test.each(['', '   ', '.*[(\\', '🙂', 'xyzzy', 'q'.repeat(10000), null])(
    'finds nothing for meaningless text %#',
    query => {
      expect(searchCatalog(query)).toEqual([]);
    },
  );

  test('any text gives at most 30 distinct entries', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        't',
        'table',
        'constructor',
        'w/',
        '3',
        'point',
        'ten',
        ',',
      ),
    );
    fc.assert(
      fc.property(fc.array(word), words => {
        const found = searchCatalog(words.join(' '));
        expect(found.length).toBeLessThanOrEqual(30);
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 1 },
    );
  });

  test('a refreshed catalogue is searched in place of the bundled one', () => {
    const theremin = {
      id: 'x1',
      name: 'Theremin',
      category: 'Music',
      defaultRoom: 'Other',
      cubicFeet: 3,
      synonyms: ['ether phone'],
    };
    const { search } = createCatalogIndex([theremin]);
    expect([search('theramin'), search('ether'), search('sofa')]).toEqual([
      [theremin],
      [theremin],
      [],
    ]);
    expect(createCatalogIndex([]).search('sofa')).toEqual([]);
  });
});

test('a word split by dictation ranks as the whole word does', () => {
  expect(searchCatalog('love seat')[0]).toBe(searchCatalog('loveseat')[0]);
});
