import moment from 'moment';
import { MINUTE } from '../durations.js';
import { twoDigits } from '../strings.js';

const zoneName = offset =>
  offset === 0
    ? 'UTC'
    : `UTC${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(Math.abs(offset) / 60))}:${twoDigits(Math.abs(offset) % 60)}`;

// "8 Jun 2026, 08:14 UTC-06:00", whatever zone the renderer is in.
export const timeText = (instant, offset) =>
  `${moment.utc(Date.parse(instant) + offset * MINUTE).format('D MMM YYYY, HH:mm')} ${zoneName(offset)}`;

export const dateText = calendarDate =>
  moment.utc(calendarDate).format('D MMM YYYY');
