import { useCallback, useState } from 'react';
import { likelyDuplicates, listSuspects } from '../domain/orders/duplicates';
import { createListing } from '../domain/orders/listing';
import { listResults } from '../domain/search/results';
import { useToday } from '../utils/useToday';
import { readDraft } from './actions/drafts';
import { selectDirectory, selectSyncStatus } from './selectors';
import { useAsync } from './useAsync';
import { useSelected, useUser, useWorkspace } from './workspace';

const PAGE = 100;
const MOST_RECENT_SEARCHES = 6;
const RECENT_SEARCHES = 'recent-searches';

const NO_SEARCHES = [];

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

// Null when there is no query.
export const useShipmentSearch = (query, status, filters) => {
  const today = useToday();
  const { id: userId } = useUser();
  const hasQuery = query.trim() !== '';
  const source = useSelected(workspace => hasQuery && workspace.shipmentSearch);
  return source
    ? {
        ...listResults(source.index, { query, status, filters, today, userId }),
        isComplete: source.isComplete,
      }
    : null;
};

// False while a large directory is being fetched, or read after a start.
export const useIsDirectoryWhole = () =>
  useSelected(
    workspace =>
      !workspace.shipmentSearch?.isBehind &&
      !selectSyncStatus(workspace).lacksOlderShipments,
  );

// The index narrows the search, once it has every shipment.
export const findDuplicateOrders = (workspace, order) => {
  const { shipmentSearch } = workspace;
  return likelyDuplicates(
    order,
    shipmentSearch?.isComplete
      ? listSuspects(order, shipmentSearch.index)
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
