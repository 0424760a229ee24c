import fc from 'fast-check';
import {
  conditions,
  damageShorthand,
  describeDamage,
  locations,
  parseDamage,
} from '../../src/domain/damage/index.js';
import { describeDamages, readTable } from '../support/lines/describe.js';

const reads = (title, table) =>
  describe(`${title}`, () => {
    test.each(readTable(table))('%s', (line, expected) => {
      expect(describeDamages(parseDamage(line))).toBe(expected);
    });
  });

reads(
  'speech',
  `
  scratched top left front and a chip on the right rear leg => SC top left front; CH right rear leg
  scratch top dent left side rip seat => SC top; D left side; T seat
  top scratched left side dinged back leg wobbly => SC top; D left side; L rear leg
  scratched top left leg broken => SC top; BR left leg
  the top has scratches and dents => SC,D top
  left leg chipped at the bottom => CH left leg bottom
  left and right legs scratched => SC left leg; SC right leg
  scratches on top, front, and left side => SC top; SC front; SC left side
  scuff marks on L side => R left side
  scrathced top period moth-eaten seat => SC top; MO seat
  contents and condition unknown => CU
`,
);

reads(
  'shorthand',
  `
  SC 10,5,4 => SC top left front
  5 6 CH => CH left leg
  sc-10 => SC top
  sc10,5,4ch2 => SC top left front; CH bottom
  5,6 CH, 10 SC => CH left leg; SC top
  sc ten and ch six => SC top; CH leg
  t 15 so 1 => T seat; SO arm
  MCU, SC 10 => MCU; SC top
  SC 25 => SC [25]
`,
);

reads(
  'denials',
  `
  No scratches =>
  no scratches or dents =>
  scratches: none =>
  no top scratches =>
  no scratches, dent on top => D top [no scratches]
  no scratches, dents or chips but the left leg is loose => L left leg [no scratches, dents or chips]
  scratched on top not on the side => SC top [not on the side]
  doesn't work dented side => D side [doesn't work]
`,
);

reads(
  'words for damage that report none',
  `
  stain-resistant fabric => [stain-resistant fabric]
  dark walnut stain => [dark walnut stain]
  crushed velvet seat torn => T seat [crushed velvet]
  broken down by owner => [broken down by owner]
  owner broke it down => [owner broke it down]
  torn down the left side => T left side [down]
  scratched top, leg may be cracked => SC top; leg [may be cracked]
  check for dents or chips => [check for dents or chips]
  light wear => [light wear]
  heavy wear on arms => W arm [heavy]
  nothing is broken =>
  Nick says it fell => [Nick says it fell]
  chipped top sorry bottom => [chipped top sorry bottom]
  dent on left scratch that right => [dent on left scratch that right]
  a scratch that runs across the top => SC top [that runs]
`,
);

reads(
  'words for places that name no damaged spot',
  `
  top and sides are fine, leg broken => BR leg [top and sides are fine]
  fine scratches on top => SC top [fine]
  scratched top otherwise fine => SC top [otherwise fine]
  scratched everywhere except the top => SC [everywhere except the top]
  scratched top but left leg is loose => SC top; L left leg
  came back dented => D [came back]
  customer left it scratched => SC [customer left]
  side table scratched => SC [side table]
  this one is scratched => SC [this one]
  broken in two => BR [in two]
  mirror is chipped on the bottom edge => CH bottom edge [mirror]
  S C 10 => SC top
`,
);

reads(
  'words that are not codes',
  `
  2 inch scratch on top => SC top [2 inch]
  SC 10 2 inch => SC top [2 inch]
  two broken legs => BR leg [two legs]
  drawer 2 scratched => SC drawer [drawer 2]
  3 scratches and 2 dents => SC,D [3 scratches and 2 dents]
  deep scratch and small dent on top => SC,D top [deep scratch and small dent]
  there is a scratch so be careful => SC [so be careful]
  rubber feet torn => T leg [rubber]
  glass cracked top scratched => Z [glass]; SC top
  dent the size of a dime on the door => D door [size of a dime]
  Smells of smoke => [Smells of smoke]
`,
);

test('a damage is put into words and into shorthand', () => {
  const damage = {
    conditionCodes: ['SC'],
    locationCodes: ['top', 'left', 'front'],
  };
  expect(describeDamage(damage)).toBe('Scratched: top left front');
  expect(damageShorthand(damage)).toBe('SC 10, 5, 4');
  expect(
    describeDamage({ conditionCodes: ['T', 'W'], locationCodes: [] }),
  ).toBe('Torn, badly worn');
});

test('shorthand reads back as the damages that it was written from', () => {
  const some = values =>
    fc.uniqueArray(fc.constantFrom(...values), { minLength: 1, maxLength: 3 });
  const spot = fc.record({
    conditionCodes: some(
      conditions.map(({ code }) => code).filter(code => !code.endsWith('CU')),
    ),
    locationCodes: some(locations.map(({ word }) => word)),
    note: fc.constant(''),
  });
  fc.assert(
    fc.property(
      fc.array(spot, { maxLength: 4 }),
      fc.constantFrom(' ', ', ', '; '),
      (damages, separator) => {
        expect(
          parseDamage(damages.map(damageShorthand).join(separator)),
        ).toEqual(damages);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('every condition at every location reads back from its words', () => {
  for (const { code } of conditions) {
    for (const { word } of locations) {
      const damage = {
        conditionCodes: [code],
        locationCodes: [word],
        note: '',
      };
      expect(parseDamage(describeDamage(damage))).toEqual([damage]);
    }
  }
});

test('any line gives known codes, and an unknown word is never lost', () => {
  const word = fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom(
      ...'scratch dents top leg and , . no or on is SC so 10 2 inch constructor'.split(
        ' ',
      ),
    ),
  );
  fc.assert(
    fc.property(fc.array(word), fc.array(word), (before, after) => {
      const damages = parseDamage([...before, 'zebra', ...after].join(' '));
      const notes = damages.map(({ note }) => note).join(' ');
      const onlyDenies = damages.length === 0 && before.includes('no');
      expect(onlyDenies || notes.includes('zebra')).toBe(true);
      expect(conditions.map(({ code }) => code)).toEqual(
        expect.arrayContaining(
          damages.flatMap(damage => damage.conditionCodes),
        ),
      );
      expect(locations.map(location => location.word)).toEqual(
        expect.arrayContaining(damages.flatMap(damage => damage.locationCodes)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
