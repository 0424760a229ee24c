import moment from 'moment';
import { fileError, quoted } from './readError.js';

const ORDERS = ['mdy', 'dmy'];
const LONGEST_DATE = 60;
const MONTHS = 12;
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
const partsOf = text =>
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
  const parts = partsOf(text);
  const dayAndMonth = order === 'dmy' ? 'D M' : 'M D';
  const formats = YEAR_LAST.test(parts)
    ? [`${dayAndMonth} YYYY`, `${dayAndMonth} YY`]
    : [...UNAMBIGUOUS, 'YYYY M DD'];
  return moment.utc(parts, formats, 'en', true);
}

/** The order of day and month that the file's own dates prove. */
function provenOrder(cells) {
  const first = {};
  for (const cell of cells) {
    const [, a, b] = YEAR_LAST.exec(partsOf(cell.text))?.map(Number) ?? [];
    if (a !== b && Math.min(a, b) <= MONTHS) {
      const either = Math.max(a, b) <= MONTHS;
      first[either ? 'either' : ORDERS[a > b ? 1 : 0]] ??= cell;
    }
  }
  const { mdy, dmy, either } = first;
  if (mdy && dmy) {
    throw fileError(
      'bad_rows',
      `${quoted(dmy.text)} has the day first, but ${quoted(mdy.text)} on line ${mdy.line} has the month first. Write all dates one way.`,
      dmy.line,
    );
  }
  if (either && !mdy && !dmy) {
    throw fileError(
      'date_order',
      `Day and month cannot be told apart in ${quoted(either.text)}. Give the date order: mdy (month first) or dmy (day first).`,
      either.line,
    );
  }
  return dmy ? 'dmy' : 'mdy';
}

/**
 * Takes a column's `{ line, text }` cells, and gives a function from one text
 * to YYYY-MM-DD, or to null when it is no date.
 */
export function createDateReader(cells, dateOrder) {
  if (dateOrder && !ORDERS.includes(dateOrder)) {
    throw fileError(
      'date_order',
      'The date order is mdy (month first) or dmy (day first).',
    );
  }
  const order = dateOrder || provenOrder(cells);
  const dates = new Map();
  return text => {
    if (!dates.has(text)) {
      const date = toMoment(text, order);
      const plausible = date.year() >= 1970 && date.year() < 2100;
      dates.set(text, plausible ? date.format('YYYY-MM-DD') : null);
    }
    return dates.get(text);
  };
}
