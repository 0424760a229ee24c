import moment from 'moment';

const two = number => String(number).padStart(2, '0');

const zoneName = offset =>
  offset === 0
    ? 'UTC'
    : `UTC${offset < 0 ? '-' : '+'}${two(Math.floor(Math.abs(offset) / 60))}:${two(Math.abs(offset) % 60)}`;

// "8 Jun 2026, 08:14 UTC-06:00", whatever zone the renderer is in.
export const timeText = (instant, offset) =>
  `${moment.utc(Date.parse(instant) + offset * 60000).format('D MMM YYYY, HH:mm')} ${zoneName(offset)}`;

export const dateText = calendarDate =>
  moment.utc(calendarDate).format('D MMM YYYY');
