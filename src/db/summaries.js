import { gatherSummaryFacts, summarise } from '../domain/custody/summary.js';
import { isLive } from '../domain/records/lists.js';
import { findUnsignedItems } from '../domain/records/signedDocuments.js';

const factsAfter = (contents, writes) => {
  const facts = gatherSummaryFacts(contents);
  for (const { type, id, record } of writes) {
    if (type === 'items') {
      facts.itemCount +=
        Number(isLive(record)) - Number(isLive(contents.get(type, id)));
      facts.everHadItems ||= record !== undefined;
    } else if (type === 'documents' || type === 'handOffs') {
      facts[type] = facts[type]
        .filter(other => other.id !== id)
        .concat(record ?? []);
    }
  }
  return facts;
};

const listItemIdsAfter = (contents, writes) => {
  const ids = new Set(contents.all('items').map(({ id }) => id));
  for (const { type, id, record } of writes) {
    if (type === 'items') {
      ids[isLive(record) ? 'add' : 'delete'](id);
    }
  }
  return [...ids];
};

// The shipment as it will stand once the server has this phone's work. While
// the phone lacks some of the contents, the server's figures are a floor.
export const summarised = (shipment, { contents, writes, isCurrent }) => {
  const facts = factsAfter(contents, writes);
  const summary = summarise(shipment, facts);
  const unsignedItems = findUnsignedItems(facts.documents, () =>
    listItemIdsAfter(contents, writes),
  );
  return isCurrent
    ? {
        ...shipment,
        ...summary,
        ...((unsignedItems || shipment.unsignedItems) && { unsignedItems }),
      }
    : {
        ...shipment,
        ...(summary.signed && summary),
        status: summary.status,
        itemCount: Math.max(shipment.itemCount, summary.itemCount),
      };
};
