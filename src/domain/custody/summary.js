import { laterStatus, isOrderLocked } from '../orders/statuses.js';
import { listStandingInventories } from '../records/signedDocuments.js';
import { custodyChain } from './chain.js';

const hasRepeat = values => new Set(values).size < values.length;

const earnedStatus = ({ chain, documents, everHadItems }) => {
  if (chain.some(handOff => handOff.event === 'delivery')) {
    return 'delivered';
  }
  if (chain.length > 0) {
    return 'in_transit';
  }
  if (documents.some(document => document.kind === 'inventory')) {
    return 'inventoried';
  }
  return everHadItems ? 'inventorying' : 'draft';
};

// The fields of a shipment that follow from its contents. No client sets them.
export const summarise = (
  shipment,
  { itemCount, everHadItems, documents, handOffs },
) => {
  const chain = custodyChain(handOffs);
  const holder = chain[chain.length - 1];
  const ofKind = kind => documents.filter(document => document.kind === kind);
  return {
    status: laterStatus(
      shipment.status,
      earnedStatus({ chain, documents, everHadItems }),
    ),
    itemCount,
    signed: documents.length > 0,
    ...(documents.length > 0 && {
      signedByCrewOnly:
        documents.every(({ refusal }) => refusal) && !isOrderLocked(shipment),
    }),
    custodianUserId: holder?.toUserId ?? null,
    custodianName: holder?.toParty ?? null,
    // Two sittings were signed with neither knowing of the other.
    contested:
      listStandingInventories(documents).length > 1 ||
      hasRepeat(ofKind('handoff_receipt').map(receipt => receipt.handOffId)) ||
      hasRepeat(chain.map(handOff => handOff.previousId)),
  };
};

export const factsOf = contents => ({
  itemCount: contents.count('items'),
  everHadItems: contents.hasAny('items'),
  documents: contents.all('documents'),
  handOffs: contents.all('handOffs'),
});
