import moment from 'moment';

// Each takes an ISO date, an ISO time or milliseconds, and shows the phone's local time.
const formatter = pattern => value =>
  value ? moment(value).format(pattern) : '';

export const formatDate = formatter('D MMM YYYY');
export const formatWeekday = formatter('ddd D MMM');
export const formatDateTime = formatter('D MMM YYYY, h:mm A');
export const formatIsoDate = formatter('YYYY-MM-DD');

export const formatShortDate = value =>
  moment(value).isSame(moment(), 'year')
    ? formatter('D MMM')(value)
    : formatDate(value);

export const todayIso = () => formatIsoDate(Date.now());
