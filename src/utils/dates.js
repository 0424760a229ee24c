import moment from 'moment';

export {
  formatDate,
  formatDateTime,
  formatShortDate,
  formatWeekday,
} from '../domain/language/formats.js';

export const formatIsoDate = value =>
  value ? moment(value).format('YYYY-MM-DD') : '';

export const todayIso = () => formatIsoDate(Date.now());
