import fc from 'fast-check';
import { catalog } from '../../src/domain/catalog/index.js';
import { parseEntry } from '../../src/domain/inventory/spoken.js';
import { describeEntry, readTable } from '../support/lines/describe.js';
import english from '../support/lines/english.js';
import englishLoose from '../support/lines/englishLoose.js';
import englishNames from '../support/lines/englishNames.js';
import englishVaried from '../support/lines/englishVaried.js';
import runOn from '../support/lines/runOn.js';
import spanish from '../support/lines/spanish.js';

const SEEDED = { seed: 17, numRuns: 400 };

test('a line gives the documented shape', () => {
  expect(
    parseEntry('Den: five large cartons of toys, owner packed, crushed corner'),
  ).toEqual([
    {
      name: 'Carton, 4.5 cu ft',
      catalogItemId: 'carton-4-5-cu-ft',
      count: 5,
      room: 'Den',
      contents: 'Toys',
      packedBy: 'owner',
      damages: [
        { conditionCodes: ['CR'], locationCodes: ['corner'], note: '' },
      ],
    },
  ]);
});

test.each(['', '  ', '...', null, undefined, 'Kitchen:'])(
  '%j lists nothing',
  line => expect(parseEntry(line)).toEqual([]),
);

test.each(
  Object.entries({
    english,
    englishLoose,
    englishNames,
    englishVaried,
    runOn,
    spanish,
  }),
)('%s lines', (_, table) => {
  const rows = readTable(table);
  expect(rows.map(([line]) => [line, describeEntry(line)])).toEqual(rows);
});

test('every entry is read from its own name, with no damage', () => {
  const misread = catalog.filter(({ id, name }) => {
    const [item, ...others] = parseEntry(name);
    return (
      item?.catalogItemId !== id ||
      item.count !== 1 ||
      item.damages.length + others.length > 0
    );
  });
  expect(
    misread.map(({ name }) => `${name} => ${describeEntry(name)}`),
  ).toEqual([]);
});

test('nearly every synonym is one undamaged item from the catalog', () => {
  const misread = catalog
    .flatMap(entry => entry.synonyms)
    .filter(synonym => !/ (and|with) /.test(synonym))
    .filter(synonym => {
      const [item, ...others] = parseEntry(synonym);
      return (
        !item?.catalogItemId ||
        item.count !== 1 ||
        item.damages.length + others.length > 0
      );
    });
  expect(misread).toEqual(['bunkbed set of 2', 'UPS', 'wood']);
});

const word = fc.oneof(
  { arbitrary: fc.string({ maxLength: 3, unit: 'binary' }), weight: 1 },
  {
    arbitrary: fc.constantFrom(
      ...`sofa box of with and , . : two 3 4.5 x a the one all both scratched dent top leg no in den
        PBO serial mirror large pair set caja de y con rota silla dos inch constructor`.split(
        /\s+/,
      ),
    ),
    weight: 8,
  },
);

test('any line gives whole items, and an unknown word is never lost', () =>
  fc.assert(
    fc.property(fc.array(word), fc.array(word), (before, after) => {
      const items = parseEntry([...before, 'zebra', ...after].join(' '));
      for (const { name, count } of items) {
        expect(name).not.toBe('');
        expect(Number.isInteger(count) && count > 0).toBe(true);
      }
      // A heading lists nothing by itself, and a denial records nothing.
      const mayListNothing = /no|serial/.test(before) || after.includes(':');
      expect(mayListNothing || /zebra/i.test(JSON.stringify(items))).toBe(true);
    }),
    SEEDED,
  ));
