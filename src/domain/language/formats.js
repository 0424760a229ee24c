import moment from 'moment';
import { getLocale } from './index.js';
import { findLanguage, isAmerican } from './locales.js';

// Bundlers give moment's own locale files a second copy of moment to register with.
moment.defineLocale('es', {
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
  meridiem: hour => (hour < 12 ? 'a. m.' : 'p. m.'),
});
moment.locale('en');

const TWELVE_HOUR_REGIONS = /-(CA|AU|NZ|IN|MX|CO|GT|HN|SV|NI|PA|DO|VE|419)$/;

const choosePatterns = locale => {
  const isMonthFirst = isAmerican(locale) && findLanguage(locale) === 'en';
  return {
    day: isMonthFirst ? 'MMM D' : 'D MMM',
    date: isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY',
    weekday: isMonthFirst ? 'ddd, MMM D' : 'ddd D MMM',
    time:
      isAmerican(locale) || TWELVE_HOUR_REGIONS.test(locale)
        ? 'h:mm A'
        : 'HH:mm',
  };
};

// Each takes an ISO date, an ISO time or milliseconds, and shows the device's local time.
const formatter = choose => value => {
  const locale = getLocale();
  return value
    ? moment(value)
        .locale(findLanguage(locale))
        .format(choose(choosePatterns(locale)))
    : '';
};

export const formatDate = formatter(({ date }) => date);
export const formatWeekday = formatter(({ weekday }) => weekday);
export const formatDateTime = formatter(({ date, time }) => `${date}, ${time}`);
const formatDay = formatter(({ day }) => day);

export const formatShortDate = value =>
  moment(value).isSame(moment(), 'year') ? formatDay(value) : formatDate(value);

const numberFormats = {};

export const formatNumber = number =>
  (numberFormats[getLocale()] ??= new Intl.NumberFormat(getLocale(), {
    maximumFractionDigits: 1,
  })).format(number);
