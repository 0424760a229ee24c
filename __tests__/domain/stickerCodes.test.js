import fc from 'fast-check';
import { ben, createMove } from '../../server/demo/sample/move.js';
import { lineOfCode } from '../../src/domain/custody/checkOff/codes.js';
import { currentHandOff } from '../../src/domain/custody/index.js';
import { findByCode } from '../../src/domain/tags/lookup.js';
import {
  addStickerCode,
  knowsStickerCodes,
  readStickerCode,
} from '../../src/domain/tags/stickerCodes.js';
import { furnish } from '../support/smallHouse.js';

const pad = (number, width) => String(number).padStart(width, '0');

const withEanCheck = digits => {
  const sum = [...digits].reduce(
    (total, digit, at) => total + digit * (at % 2 ? 3 : 1),
    0,
  );
  return `${digits}${(10 - (sum % 10)) % 10}`;
};

const formats = {
  'lot, dash, padded': no => `KU0695-${pad(no, 3)}`,
  'lot and padded number': no => `KU0695${pad(no, 3)}`,
  'a lot that ends in 0': no => `48210${pad(no, 3)}`,
  'no padding': no => `48213-${no}`,
  'no padding and no separator': no => `48213${no}`,
  'number first': no => `${pad(no, 4)}/48213`,
  'a link': no => `https://tags.example/48213/${no}?c=blue`,
  'an EAN': no => withEanCheck(`200482130${pad(no, 3)}`),
  'a UPC as iOS reads it': no => withEanCheck(`072482130${pad(no, 3)}`),
  'a check letter': no => `KU${pad(no, 4)}${'ABCDEFG'[no % 7]}`,
  'a running serial': no => String(7700450 + no),
};

const roll = { prefix: 'B', startNo: 0, endNo: 500 };

const teach = (write, numbers) =>
  numbers.reduce(
    (taught, no) => ({
      ...taught,
      stickerCodes: addStickerCode(taught, write(no), String(no)),
    }),
    roll,
  );

const number = fc.integer({ min: 0, max: 499 });

describe.each(Object.entries(formats))('%s', (_, write) => {
  test('two stickers teach every other', () =>
    fc.assert(
      fc.property(number, number, (first, other) => {
        const taught = teach(write, [first, first + 1]);
        expect(
          readStickerCode(taught, write(other).replace(/^0(?=\d{12}$)/, '')),
        ).toBe(other);
      }),
      { seed: 2, numRuns: 300 },
    ));

  test('one sticker never teaches a wrong number', () =>
    fc.assert(
      fc.property(number, number, (first, other) => {
        const taught = teach(write, [first]);
        const read = readStickerCode(taught, write(other));
        const isRight =
          read === other ||
          (read === undefined && !knowsStickerCodes(taught.stickerCodes));
        expect(isRight).toBe(true);
      }),
      { seed: 2, numRuns: 300 },
    ));
});

test('another lot, a number off the roll and unrelated codes are refused', () => {
  const taught = teach(formats['lot, dash, padded'], [1]);
  expect(readStickerCode(taught, 'KU0695-017')).toBe(17);
  expect(readStickerCode(taught, 'KU0696-017')).toBeUndefined();
  expect(readStickerCode(taught, 'KU0695-501')).toBeUndefined();
  expect(() => addStickerCode(taught, 'KU0695-001', '2')).toThrow(
    'B1 was scanned already',
  );
  expect(() => addStickerCode(taught, 'KU0695-900', '900')).toThrow(
    'from 0 to 500',
  );
  expect(() => addStickerCode(taught, 'X81KQ', '2')).toThrow(
    'do not follow the numbers',
  );
});

describe('on a job that was listed by tapping', () => {
  const move = createMove();
  furnish(move);
  move.edit('tagRolls', 'roll-B', {
    stickerCodes: [{ code: 'KU0695-001', tagNo: 1 }],
  });
  move.start('pickup', { kind: 'crew', userId: ben.id });
  const check = code =>
    lineOfCode(move.job, currentHandOff(move.job), code).item.tagLabel;

  test.each([
    '*B1*',
    ']C0B1',
    'B1\r\n',
    'B1\u001d',
    'B1;',
    ']A0*B1*',
    'TAG/B1/48213',
  ])('%j checks off B1', code => expect(check(code)).toBe('B1'));

  test('a taught roll’s stickers check off their items', () => {
    expect(check(']C0KU0695-008')).toBe('B8');
    expect(findByCode(move.job, 'KU0695-020').tag.tagLabel).toBe('B20');
  });

  test('the app’s own sticker from another lot finds nothing', () => {
    expect(() => check('TAG/B1/11111')).toThrow('not on this checklist');
  });
});
