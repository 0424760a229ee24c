import moment from 'moment';
import { statuses } from '../custody/summary.js';
import { isOwnShipment } from './ownership.js';

export const noFilters = { everyone: false, source: 'any', when: 'any' };

const FINISHED = new Set(['delivered', 'closed']);

const daysAfter = (date, days) =>
  moment(date).add(days, 'days').format('YYYY-MM-DD');

const dateRangeOf = ({ when, date }, today) =>
  ({
    today: [today, today],
    week: [today, daysAfter(today, 7)],
    past: ['', daysAfter(today, -1)],
    date: [date, date],
  })[when];

// The type and date filters as one test; undefined when they pass everything.
export const filterOf = (filters, today) => {
  const { source } = filters;
  const range = dateRangeOf(filters, today);
  if (source === 'any' && !range) {
    return undefined;
  }
  return ({ source: own, moveDate }) =>
    (source === 'any' || own === source) &&
    (!range || (moveDate >= range[0] && moveDate <= range[1]));
};

// Today's jobs, jobs under way, jobs to come, jobs never started, then the rest.
const groupOf = ({ status, moveDate }, today) => {
  if (FINISHED.has(status)) {
    return moveDate === today ? 3 : 5;
  }
  if (moveDate === today) {
    return 0;
  }
  if (status !== 'draft') {
    return 1;
  }
  return moveDate > today ? 2 : 4;
};

const UPCOMING = 2;
const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);

// Shipments are gathered by day and only the days are sorted, since a phone
// takes too long to sort 50,000 of anything.
const inWorkingOrder = (shipments, today) => {
  const groups = [];
  for (const shipment of shipments) {
    const days = (groups[groupOf(shipment, today)] ??= new Map());
    const day = days.get(shipment.moveDate);
    if (day) {
      day.push(shipment);
    } else {
      days.set(shipment.moveDate, [shipment]);
    }
  }
  return groups.flatMap((days, group) => {
    const dates = Array.from(days.keys()).sort();
    return (group === UPCOMING ? dates : dates.reverse()).flatMap(date =>
      group <= 1 ? days.get(date).sort(newestFirst) : days.get(date),
    );
  });
};

// `{ all, draft, inventorying, … }`, each in the order given.
export const byStatus = (rows, statusOf = row => row.status) => {
  const lists = Object.fromEntries(statuses.map(status => [status, []]));
  rows.forEach(row => lists[statusOf(row)].push(row));
  return { all: rows, ...lists };
};

export const listShipments = (shipments, { filters, userId, today }) => {
  const passes = filterOf(filters, today);
  return inWorkingOrder(
    shipments.filter(
      shipment =>
        (filters.everyone || isOwnShipment(shipment, userId)) &&
        (!passes || passes(shipment)),
    ),
    today,
  );
};
