import { useEffect, useState } from 'react';
import {
  findItemsOnPhone,
  findItemsOnServer,
  mayNameAnItem,
} from './actions/itemSearch';
import { useAsync } from './useAsync';
import { useDirectory } from './workspace';

const PAUSE_IN_TYPING_MS = 400;

// The items that a query names, as `{ item, colour, shipment }`, once typing has
// paused. With `lacksSignal`, only those on this phone.
export const useItemSearch = query => {
  const directory = useDirectory();
  const [paused, setPaused] = useState(null);
  const isWanted = mayNameAnItem(query);

  useEffect(() => {
    const timer = isWanted && setTimeout(setPaused, PAUSE_IN_TYPING_MS, query);
    return () => clearTimeout(timer);
  }, [isWanted, query]);

  const isAsked = isWanted && paused === query;
  const onPhone = useAsync(isAsked ? findItemsOnPhone : null, [query]);
  const onServer = useAsync(isAsked ? findItemsOnServer : null, [query]);

  // The phone's copy may hold a later edit, so it comes last.
  const byId = new Map(
    [...(onServer.data ?? []), ...(onPhone.data ?? [])].map(found => [
      found.item.id,
      { ...found, shipment: directory.get('shipments', found.item.shipmentId) },
    ]),
  );
  return {
    items: Array.from(byId.values()).filter(({ shipment }) => shipment),
    lacksSignal: Boolean(onServer.error),
  };
};
