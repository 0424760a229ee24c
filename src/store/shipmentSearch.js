import { useCallback, useState } from 'react';
import { likelyDuplicates, suspectsOf } from '../domain/orders/duplicates';
import { byStatus, createListing, filterOf } from '../domain/orders/listing';
import { useToday } from '../utils/useToday';
import { readDraft } from './actions/drafts';
import { selectDirectory } from './selectors';
import { useAsync } from './useAsync';
import { useSelected, useWorkspace } from './workspace';

const MOST_RESULTS = 60;
const PAGE = 100;
const MOST_RECENT_SEARCHES = 6;
const RECENT_SEARCHES = 'recent-searches';

const NO_SEARCHES = [];

const countsOf = lists =>
  Object.fromEntries(
    Object.entries(lists).map(([status, rows]) => [status, rows.length]),
  );

// The piles change in place, so the revision gives them a new identity.
const selectListing = workspace => {
  workspace.listShipments ??= createListing(
    workspace.directory,
    workspace.user.id,
  );
  const { revision } = selectDirectory(workspace);
  return { list: workspace.listShipments, revision };
};

// The list with no query: `{ shipments, counts, view, showMore }`. It grows a
// page at a time, since a list lays out every row that it is given.
export const useShipmentList = (status, filters) => {
  const listing = useSelected(selectListing);
  const today = useToday();
  const view = `${status} ${JSON.stringify(filters)}`;
  const [grown, setGrown] = useState({ view, limit: PAGE });
  if (grown.view !== view) {
    setGrown({ view, limit: PAGE });
  }
  const { limit } = grown;
  const listed = listing.list({ filters, status, today, limit });
  const showMore = () => {
    if (limit < listed.counts[status]) {
      setGrown({ view, limit: limit + PAGE });
    }
  };
  return { ...listed, view, showMore };
};

const search = ({ index, isComplete }, query, status, passes) => {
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
    isComplete,
    isCut: results.length === MOST_RESULTS,
    // Counts of a cut list would be wrong.
    counts: isCut ? {} : countsOf(lists),
    nearNumbers: found.length === 0 ? index.nearNumbers(query) : [],
  };
};

// A query searches everyone's shipments. Null when there is no query.
export const useShipmentSearch = (query, status, filters) => {
  const today = useToday();
  const hasQuery = query.trim() !== '';
  const source = useSelected(workspace => hasQuery && workspace.shipmentSearch);
  return source
    ? search(source, query, status, filterOf(filters, today))
    : null;
};

// The index narrows the search, once it has every shipment.
export const duplicatesOf = (workspace, order) => {
  const { shipmentSearch } = workspace;
  return likelyDuplicates(
    order,
    shipmentSearch?.isComplete
      ? suspectsOf(order, shipmentSearch.index)
      : workspace.directory.all('shipments'),
  );
};

export const useRecentSearches = () => {
  const { drafts } = useWorkspace();
  const kept = useAsync(readDraft, [RECENT_SEARCHES]).data;
  const [latest, setRecent] = useState(null);
  const recent = latest ?? kept ?? NO_SEARCHES;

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
