import { useCallback, useEffect, useMemo, useState } from 'react';
import { likelyDuplicates, suspectsOf } from '../domain/orders/duplicates';
import { byStatus, createListing, filterOf } from '../domain/orders/listing';
import { todayIso } from '../utils/dates';
import { followShipments } from './actions/searchIndex';
import { useRevision, useWorkspace } from './workspace';

const MOST_RESULTS = 60;
const PAGE = 100;
const MOST_RECENT_SEARCHES = 6;
const RECENT_SEARCHES = 'recent-searches';

const followers = new WeakMap();
const listings = new WeakMap();

export const keepSearchIndex = (workspace, revise) => {
  const follower = followShipments(workspace, () => revise(['search']));
  followers.set(workspace, follower);
  return follower.stop;
};

const countsOf = lists =>
  Object.fromEntries(
    Object.entries(lists).map(([status, rows]) => [status, rows.length]),
  );

const listingOf = ({ directory, user }) => {
  if (!listings.has(directory)) {
    listings.set(directory, createListing(directory, user.id));
  }
  return listings.get(directory);
};

// The list with no query: `{ shipments, counts, view, showMore }`. It grows a
// page at a time, since a list lays out every row that it is given.
export const useShipmentList = (status, filters) => {
  const list = listingOf(useWorkspace());
  const revision = useRevision('directory');
  const today = todayIso();
  const view = `${status} ${JSON.stringify(filters)}`;
  const [grown, setGrown] = useState({ view, limit: PAGE });
  if (grown.view !== view) {
    setGrown({ view, limit: PAGE });
  }
  const { limit } = grown;
  const listed = useMemo(
    () => ({ ...list({ filters, status, today, limit }), revision }),
    [list, filters, status, today, limit, revision],
  );
  const showMore = () => {
    if (limit < listed.counts[status]) {
      setGrown({ view, limit: limit + PAGE });
    }
  };
  return { ...listed, view, showMore };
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

// The index narrows the search, once it has every shipment.
export const duplicatesOf = (workspace, order) => {
  const follower = followers.get(workspace);
  return likelyDuplicates(
    order,
    follower?.isComplete()
      ? suspectsOf(order, follower.index)
      : workspace.directory.all('shipments'),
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

  const remember = useCallback(
    query => {
      const next = [query, ...recent.filter(other => other !== query)].slice(
        0,
        MOST_RECENT_SEARCHES,
      );
      setRecent(next);
      // A convenience is not worth an error message.
      drafts.write(RECENT_SEARCHES, next).catch(() => {});
    },
    [drafts, recent],
  );

  return [recent, remember];
};
