import moment from 'moment';
import { t } from '../../src/domain/language/index.js';
import { quoted } from './readError.js';

const LONGEST_DATE = 60;
const MONTHS = 12;
const ENOUGH_PROOFS = 3;
const UNCLEAR_DATES_PER_PROOF = 10;
const SERIAL_EPOCH = '1899-12-30';
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME = /(t|,? (at )?)\d{1,2}(:\d\d|\s?[ap]m).*$/i;
const YEAR_LAST = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const UNAMBIGUOUS = [
  'YYYY M D',
  'YYYY MM DD',
  'YYYYMMDD',
  'YYYY MMM D',
  'MMM D YYYY',
  'D MMM YYYY',
  'MMM D YY',
  'D MMM YY',
];

/** A date's parts between single spaces, without weekday, time or ordinals. */
const splitDate = text =>
  text
    .slice(0, LONGEST_DATE)
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/i, '$1')
    .replace(/(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/i, ' $1 ')
    .replace(/[\s,./\-\u2010-\u2015\u2212]+/g, ' ')
    .trim()
    .replace(/\b0(\d)\b(?= )/g, '$1');

function toMoment(text, order) {
  // A spreadsheet's own count of days, perhaps with a time as its fraction.
  const serial = /^([3-6]\d{4})([.,]\d+)?$/.exec(text);
  if (serial) {
    return moment.utc(SERIAL_EPOCH).add(Number(serial[1]), 'days');
  }
  const parts = splitDate(text);
  const dayAndMonth = order === 'dmy' ? 'D M' : 'M D';
  const formats = YEAR_LAST.test(parts)
    ? [`${dayAndMonth} YYYY`, `${dayAndMonth} YY`]
    : [...UNAMBIGUOUS, 'YYYY M DD'];
  return moment.utc(parts, formats, 'en', true);
}

/** The distinct dates that read only month first, only day first, or either way. */
function sortByOrder(cells) {
  const found = { mdy: [], dmy: [], either: [] };
  const seen = new Set();
  for (const cell of cells) {
    const parts = splitDate(cell.text);
    const [, a, b] = YEAR_LAST.exec(parts)?.map(Number) ?? [];
    if (a !== b && Math.min(a, b) <= MONTHS && !seen.has(parts)) {
      seen.add(parts);
      const order = a > b ? 'dmy' : 'mdy';
      if (toMoment(cell.text, order).isValid()) {
        found[Math.max(a, b) <= MONTHS ? 'either' : order].push(cell);
      }
    }
  }
  return found;
}

// One slip of the finger can look like proof. The usual order for the way
// that the dates are written (dots for day first) takes a little less.
function isProven(order, found) {
  const unclear = found.either.length;
  const against = found[order === 'dmy' ? 'mdy' : 'dmy'].length;
  const isUsual = /\d\.\d/.test(found.either[0].text) === (order === 'dmy');
  const needed = Math.max(
    Math.min(ENOUGH_PROOFS, isUsual ? unclear : unclear + 1),
    unclear / UNCLEAR_DATES_PER_PROOF,
  );
  return found[order].length - against >= needed;
}

function askForOrder({ text, line }, proof) {
  const doubt = [
    t('Day and month cannot be told apart in {text}.', { text: quoted(text) }),
    proof &&
      t('{text} on line {line} reads only one way, but it may be a slip.', {
        text: quoted(proof.text),
        line: proof.line,
      }),
  ]
    .filter(Boolean)
    .join(' ');
  const message = `${doubt} ${t('Give the date order: mdy (month first) or dmy (day first).')}`;
  return { line, doubt, message };
}

const describeMisfit = (text, ownOrder) =>
  ({
    dmy: t(
      '{text} has the day first, but the file is read with the month first. Write all dates one way',
      { text },
    ),
    mdy: t(
      '{text} has the month first, but the file is read with the day first. Write all dates one way',
      { text },
    ),
  })[ownOrder] ?? t('{text} is not a date. Write it like 2027-03-25', { text });

/**
 * Takes a column's `{ line, text }` cells. `readDate(text)` gives `{ date }` as
 * YYYY-MM-DD, or `{ problem }`. `dates` says how they were read: the `order`
 * (null when it makes no difference), an `example`, and any open `question`.
 */
export function createDateReader(cells, dateOrder) {
  const found = sortByOrder(cells);
  const order =
    dateOrder ?? (found.dmy.length > found.mdy.length ? 'dmy' : 'mdy');
  const [unclear] = found.either;
  const isOpen = !dateOrder && unclear && !isProven(order, found);
  const otherOrder = order === 'dmy' ? 'mdy' : 'dmy';

  const toDate = (text, inOrder) => {
    const date = toMoment(text, inOrder);
    const isPlausible = date.year() >= 1970 && date.year() < 2100;
    return isPlausible ? date.format('YYYY-MM-DD') : null;
  };

  const read = text => {
    const date = toDate(text, order);
    const turned = !date && toDate(text, otherOrder);
    if (date || (turned && isOpen)) {
      return { date: date ?? turned };
    }
    return { problem: describeMisfit(quoted(text), turned && otherOrder) };
  };
  const known = new Map();
  const readDate = text =>
    known.get(text) ?? known.set(text, read(text)).get(text);

  const telling = unclear ?? found[order][0];
  const example = telling ?? cells.find(({ text }) => readDate(text).date);
  const date = example && readDate(example.text).date;
  return {
    readDate,
    dates: {
      order: telling && !isOpen ? order : null,
      example: date && !isOpen ? { text: example.text, date } : null,
      ...(isOpen && { question: askForOrder(unclear, found[order][0]) }),
    },
  };
}
