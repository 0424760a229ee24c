import { useEffect, useMemo, useState } from 'react';
import { byStatus, filterOf, listShipments } from '../domain/orders/listing';
import { todayIso } from '../utils/dates';
import { followShipments } from './actions/searchIndex';
import { useDirectory, useRevision, useWorkspace } from './workspace';

const MOST_RESULTS = 60;
const MOST_RECENT_SEARCHES = 6;
const RECENT_SEARCHES = 'recent-searches';

const followers = new WeakMap();

export const keepSearchIndex = (workspace, revise) => {
  const follower = followShipments(workspace, () => revise(['search']));
  followers.set(workspace, follower);
  return follower.stop;
};

const countsOf = lists =>
  Object.fromEntries(
    Object.entries(lists).map(([status, rows]) => [status, rows.length]),
  );

// The list with no query: `{ shipments, counts }`.
export const useShipmentList = (status, filters) => {
  const { user } = useWorkspace();
  const directory = useDirectory();
  const today = todayIso();
  const lists = useMemo(
    () =>
      byStatus(
        listShipments(directory.all('shipments'), {
          filters,
          userId: user.id,
          today,
        }),
      ),
    [directory, filters, user.id, today],
  );
  return { shipments: lists[status], counts: countsOf(lists) };
};

const search = (index, query, status, passes) => {
  const options = { limit: MOST_RESULTS, filter: passes };
  const found = index.search(query, options);
  const isCut = found.length === MOST_RESULTS;
  const lists = byStatus(found, result => result.shipment.status);
  const results =
    isCut && status !== 'all'
      ? index.search(query, {
          ...options,
          filter: one => one.status === status && (!passes || passes(one)),
        })
      : lists[status];
  return {
    results,
    isCut: results.length === MOST_RESULTS,
    // Counts of a cut list would be wrong.
    counts: isCut ? {} : countsOf(lists),
    nearNumbers: found.length === 0 ? index.nearNumbers(query) : [],
  };
};

// A query searches everyone's shipments. Null when there is no query.
export const useShipmentSearch = (query, status, filters) => {
  const follower = followers.get(useWorkspace());
  const revision = useRevision('search');
  return useMemo(
    () =>
      follower && query.trim() !== ''
        ? {
            ...search(
              follower.index,
              query,
              status,
              filterOf(filters, todayIso()),
            ),
            isComplete: follower.isComplete(),
            revision,
          }
        : null,
    [follower, query, status, filters, revision],
  );
};

export const useRecentSearches = () => {
  const { drafts } = useWorkspace();
  const [recent, setRecent] = useState([]);

  useEffect(() => {
    drafts.read(RECENT_SEARCHES).then(
      saved => setRecent(saved ?? []),
      () => {},
    );
  }, [drafts]);

  const remember = query => {
    const next = [query, ...recent.filter(other => other !== query)].slice(
      0,
      MOST_RECENT_SEARCHES,
    );
    setRecent(next);
    // A convenience is not worth an error message.
    drafts.write(RECENT_SEARCHES, next).catch(() => {});
  };

  return [recent, remember];
};
