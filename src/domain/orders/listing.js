import moment from 'moment';
import { isFinished, statuses } from './statuses.js';
import { compareText } from '../strings.js';
import { isOwnShipment } from './ownership.js';

export const noFilters = { everyone: false, source: 'any', when: 'any' };

const daysAfter = (date, days) =>
  moment(date).add(days, 'days').format('YYYY-MM-DD');

const findDateRange = ({ when, date }, today) =>
  ({
    today: [today, today],
    week: [today, daysAfter(today, 6)],
    past: ['', daysAfter(today, -1)],
    date: [date, date],
  })[when];

// The type and date filters as one test; undefined when they pass everything.
export const buildFilter = (filters, today) => {
  const { source } = filters;
  const range = findDateRange(filters, today);
  if (source === 'any' && !range) {
    return undefined;
  }
  return ({ source: own, moveDate }) =>
    (source === 'any' || own === source) &&
    (!range || (moveDate >= range[0] && moveDate <= range[1]));
};

// Today's jobs, jobs under way, jobs to come, jobs never started, then the rest.
const findGroup = ({ status, moveDate }, today) => {
  if (isFinished({ status })) {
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
// Shipments arrive in no set order, and a list must not shuffle between starts.
const byNumber = (a, b) => compareText(a.number, b.number);
const newestFirst = (a, b) =>
  compareText(b.createdAt, a.createdAt) || byNumber(a, b);

// Orders shipments, or piles of them, by group and day. Within a day, the jobs
// of today or under way come newest first.
const inWorkingOrder = (shipments, today) => {
  const groups = [];
  for (const shipment of shipments) {
    const days = (groups[findGroup(shipment, today)] ??= new Map());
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
      days.get(date).sort(group <= 1 ? newestFirst : byNumber),
    );
  });
};

// `{ all, draft, inventorying, … }`, each in the order given.
export const byStatus = (rows, readStatus = row => row.status) => {
  const lists = Object.fromEntries(statuses.map(status => [status, []]));
  rows.forEach(row => lists[readStatus(row)].push(row));
  return { all: rows, ...lists };
};

// Keeps the directory's shipments in piles that no filter tells apart, so that
// counting and listing cost by the days that have moves, not by the shipments.
export const createListing = (directory, userId) => {
  const piles = new Map();

  const findPile = shipment => {
    if (!shipment || shipment.deleted) {
      return undefined;
    }
    const { moveDate, status, source } = shipment;
    const isOwn = isOwnShipment(shipment, userId);
    const key = `${moveDate} ${status} ${source} ${isOwn}`;
    if (!piles.has(key)) {
      piles.set(key, { moveDate, status, source, isOwn, byId: new Map() });
    }
    return piles.get(key);
  };

  const move = (old, shipment) => {
    const from = findPile(old);
    const to = findPile(shipment);
    if (from !== to) {
      from?.byId.delete(old.id);
    }
    to?.byId.set(shipment.id, shipment);
  };

  directory.all('shipments').forEach(shipment => move(undefined, shipment));
  directory.watch((type, old, record) => {
    if (type === 'shipments') {
      move(old, record);
    }
  });

  // The first `limit` of one status or of 'all', and how many each has.
  return ({ filters, status, today, limit }) => {
    const passes = buildFilter(filters, today);
    const counts = { all: 0 };
    statuses.forEach(name => (counts[name] = 0));
    const wanted = [];
    piles.forEach(pile => {
      if ((filters.everyone || pile.isOwn) && (!passes || passes(pile))) {
        counts.all += pile.byId.size;
        counts[pile.status] += pile.byId.size;
        if (status === 'all' || status === pile.status) {
          wanted.push(pile);
        }
      }
    });

    // A day is taken whole, since its piles may interleave.
    const first = [];
    let day;
    for (const { moveDate, byId } of inWorkingOrder(wanted, today)) {
      if (first.length >= limit && moveDate !== day) {
        break;
      }
      day = moveDate;
      byId.forEach(shipment => first.push(shipment));
    }
    return { shipments: inWorkingOrder(first, today).slice(0, limit), counts };
  };
};
