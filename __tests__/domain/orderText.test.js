import fc from 'fast-check';
import {
  readCities,
  cityOf,
  readStreet,
} from '../../src/domain/orders/addresses.js';
import { likelyDuplicates } from '../../src/domain/orders/duplicates.js';
import { lastName } from '../../src/domain/orders/names.js';

test.each([
  ['Mary Ann de la Cruz', 'de la Cruz'],
  ['Smith, John Jr.', 'Smith'],
  ['John Smith, Jr.', 'Smith'],
  ['Dr. Anna van der Berg III', 'van der Berg'],
  ['Van Morrison', 'Morrison'],
  ['Mr. Van Dyke', 'Van Dyke'],
  ['Thanh Le', 'Le'],
  ['García López, María', 'García López'],
  ['Mr. and Mrs. Okafor', 'Okafor'],
  ['John & Mary Smith', 'Smith'],
  ['John Smith and Mary Jones', 'Smith & Jones'],
  ['The Smith family', 'Smith'],
  ['Acme Widgets, Inc.', 'Acme Widgets, Inc.'],
  ['University of Texas', 'University of Texas'],
  ["Ben & Jerry's", "Ben & Jerry's"],
  ['Barnes & Noble', 'Barnes & Noble'],
  ['John Smith #2', 'Smith'],
  ['Maria G.', 'Maria G.'],
  ['Charlotte Church', 'Church'],
  ['Pat O’Brien (call first)', 'O’Brien'],
  ['王小明', '王小明'],
  ['', ''],
])('lastName(%j) is %j', (name, expected) => {
  expect(lastName(name)).toBe(expected);
});

test.each([
  ['12 Oak St, Austin, TX 78701', 'Austin'],
  ['Jo Smith\n12 Oak St\nApt 4\nSan Antonio TX 78201-1234\nUSA', 'San Antonio'],
  ['12 Oak St, Austin, TX 78701\n(512) 555-0142', 'Austin'],
  ['12 oak street apartment 4 b round rock texas 78664', 'Round Rock'],
  ['12 Main St St. Louis MO', 'St. Louis'],
  ['Av. Reforma 12, Nuevo Laredo, Mexico', 'Nuevo Laredo'],
  ['Calle 5, Guadalajara, Jalisco, México', 'Guadalajara'],
  ['5 Oak Ln, Mexico, MO 65265', 'Mexico'],
  ['5 Oak Ln, Peru', 'Peru'],
  ['8 Hill Dr, Santa Fe, New Mexico', 'Santa Fe'],
  ['3 George St, Sydney NSW 2000, Australia', 'Sydney'],
  ['12 Main St St. Cloud MN', 'St. Cloud'],
  ['12 St. Charles Ave New Orleans Louisiana', 'New Orleans'],
  ['1600 Pennsylvania Ave NW Washington DC 20500', 'Washington'],
  ['9 Elm Street West Hartford Connecticut', 'West Hartford'],
  ['100 King Street West Toronto Ontario M5X 1A9 Canada', 'Toronto'],
  ['350 5th Avenue 2nd floor New York New York', 'New York'],
  ['350 5th Avenue New York', 'New York'],
  ['100 Broadway Bayonne NJ', 'Bayonne'],
  ['4 Park Avenue Overland Park Kansas', 'Overland Park'],
  ['4 Court Street Federal Way WA', 'Federal Way'],
  ['8 Circle Hill Road Park City Utah', 'Park City'],
  ['8 Old Trail Creek Road Helena MT', 'Helena'],
  ['451 S 300 E Salt Lake City UT', 'Salt Lake City'],
  ['77 Highway 6 Sugar Land TX', 'Sugar Land'],
  ['PO Box 12345 Marfa TX', 'Marfa'],
  ['5 Pine Rd #12 Charleston West Virginia', 'Charleston'],
  ['5 Pine Rd, Suite 200 Coeur d’Alene, ID', 'Coeur d’Alene'],
  ['5 Pine Rd, Boise, ID 83702, Apt 4', 'Boise'],
  ['12 rue Peel, Montréal, QC H3B 2T9', 'Montréal'],
  ['5 Elm St, Indiana, PA', 'Indiana'],
  ['12 oak street apartment twenty one in buda comma texas 7 8 6 1 0', 'Buda'],
  ['1 Main St, Austin, Travis County, TX 78701 gate code 1234', 'Austin'],
  ['3 N Main St, Ste. 4, St. Paul, Minn. 55101', 'St. Paul'],
  ['Unter den Linden 5, 10117 Berlin, Germany', 'Berlin'],
  ['Kansas City', 'Kansas City'],
  ['Port St. Lucie, FL', 'Port St. Lucie'],
  ['Port Washington', 'Port Washington'],
  ['AUSTIN TX', 'Austin'],
  ['12 Oak Ct', ''],
  ['12 Oak St NE', ''],
  ['12 Oak St, Apt 4', ''],
  ['12 Bluebonnet Marfa TX', ''],
  ['Main Street', ''],
  ['Texas', ''],
  [undefined, ''],
])('cityOf(%j) is %j', (address, expected) => {
  expect(cityOf(address)).toBe(expected);
});

test('the street is what comes before the city', () => {
  expect(readStreet('12 Oak St\nApt 4\nAustin TX')).toBe('12 Oak St, Apt 4');
  expect(readStreet('12 Oak Ct')).toBe('12 Oak Ct');
  expect(readStreet('Austin')).toBe('');
});

test('a corrected city wins over the address', () => {
  const address = '1 Elm St, Austin, TX';
  expect(
    readCities({
      originAddress: address,
      destAddress: address,
      destCity: 'Buda',
    }),
  ).toEqual({ origin: 'Austin', dest: 'Buda' });
});

test('any text gives text back', () => {
  const word = fc.constantFrom(
    ...'12 St Ave , \n Apt # 4 West NE New York TX 78701 de and & Jr. Mr family 🚚'.split(
      ' ',
    ),
  );
  const text = fc.oneof(
    fc.string(),
    fc.array(word).map(w => w.join(' ')),
  );
  fc.assert(
    fc.property(text, value =>
      [cityOf, readStreet, lastName].every(f => typeof f(value) === 'string'),
    ),
    { seed: 1, numRuns: 3000 },
  );
});

describe('likelyDuplicates', () => {
  const order = {
    id: 'new',
    source: 'local',
    customerName: 'José Núñez',
    originAddress: '12 Oak Street, Austin, TX',
    moveDate: '2027-03-10',
    phone: '512 555 0142',
    reference: 'BOL-77',
  };
  const other = {
    id: 'old',
    source: 'assigned',
    customerName: 'Ann Lee',
    originAddress: '9 Elm Rd, Waco, TX',
    moveDate: '2027-03-12',
  };

  test.each([
    [{ customerName: 'Nunez, Jose' }, true],
    [{ customerName: 'Eva Nunez', originAddress: '12 oak st austin' }, true],
    [{ phone: '+1 (512) 555-0142' }, true],
    [{ reference: 'bol 77', moveDate: '2026-01-01' }, true],
    [{ customerName: 'Eva Nunez' }, false],
    [{ customerName: 'José Núñez', moveDate: '2026-03-10' }, false],
    [{ customerName: 'José Núñez', deleted: true }, false],
    [{ customerName: 'José Núñez', source: 'training' }, false],
    [{ customerName: 'José Núñez', id: 'new' }, false],
  ])('%j: %s', (change, flagged) => {
    const candidate = { ...other, ...change };
    expect(likelyDuplicates(order, [candidate])).toEqual(
      flagged ? [candidate] : [],
    );
  });
});
