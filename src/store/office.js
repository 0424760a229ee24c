import { useEffect } from 'react';
import { inLocale } from '../domain/language';
import {
  listAttention,
  listShipmentAttention,
} from '../domain/office/attention';
import { sortShipments } from '../domain/office/shipmentTable';
import { noFilters } from '../domain/orders/listing';
import { isAdmin } from '../domain/roles';
import { useToday } from '../utils/useToday';
import { fetchAttention } from './actions/office';
import { useLocale } from './language';
import { selectDirectory, selectLastSyncedAt } from './selectors';
import { useShipmentList, useShipmentSearch } from './shipmentSearch';
import { useAsync } from './useAsync';
import { useDirectory, useSelected, useUser } from './workspace';

const EVERYONE = { ...noFilters, everyone: true };

// Only an admin may ask the server. For others the directory is all there is.
const useAttentionSources = isWanted => {
  const isAsking = isAdmin(useUser()) && isWanted;
  const refreshOn = useSelected(
    workspace => isAsking && selectLastSyncedAt(workspace),
  );
  const server = useAsync(isAsking ? fetchAttention : null, undefined, {
    refreshOn,
  });
  const directory = useSelected(
    workspace => isWanted && selectDirectory(workspace),
  );
  const today = useToday();
  const { crew, reviews } = server.data ?? {};
  return { sources: { directory, today, crew, reviews }, server };
};

// What `listAttention` gives, and how the server's part of it stands.
export const useAttention = ({ isWanted = true } = {}) => {
  const { sources, server } = useAttentionSources(isWanted);
  const { data, error, reload } = server;
  useEffect(() => {
    if (data?.isComplete === false) {
      reload();
    }
  }, [data, reload]);
  // It outlasts a change of language, so it must depend on the locale.
  const locale = useLocale();
  const listed = isWanted
    ? inLocale(locale, () => listAttention(sources))
    : null;
  return (
    listed && {
      ...listed,
      isChecking: !error && !data?.isComplete,
      error,
      reload,
    }
  );
};

export const useShipmentAttention = shipment =>
  listShipmentAttention(shipment, useAttentionSources(true).sources);

const listSorted = (directory, status, sort) =>
  sortShipments(
    directory
      .all('shipments')
      .filter(one => status === 'all' || one.status === status),
    sort,
  );

// Everyone's shipments: the best matches of a query, or else the working order,
// unless a `sort` is chosen. Gives `{ shipments, counts, isCut, showMore }`.
export const useShipmentTable = ({ query, status, sort }) => {
  const list = useShipmentList(status, EVERYONE);
  const search = useShipmentSearch(query, status, EVERYONE);
  const directory = useDirectory();
  const sorted = sort && !search ? listSorted(directory, status, sort) : null;
  if (search) {
    const found = search.results.map(({ shipment }) => shipment);
    const { counts, isCut } = search;
    return {
      shipments: sort ? sortShipments(found, sort) : found,
      counts,
      isCut,
    };
  }
  const { shipments, counts, showMore } = list;
  return {
    shipments: sorted?.slice(0, shipments.length) ?? shipments,
    counts,
    showMore: shipments.length < counts[status] ? showMore : undefined,
  };
};
