import { groupBy } from '../collections.js';
import { isOrderLocked, laterStatus } from '../orders/statuses.js';
import { listStandingInventories } from '../records/signedDocuments.js';
import { isWholeShipment, readCheckedId } from './chain.js';
import { traceCustody } from './holders.js';
import { isIn, isUndelivered, isWith } from './lots.js';
import { isStored } from './places.js';

const isSigned = ({ handOff }) => handOff.state === 'signed';

const hasRepeat = values => new Set(values).size < values.length;

// Status never moves back, so a phone must not run ahead of the server. It goes
// by what a signer saw; two deliveries that only together complete the job count
// once the server has them, as a rival hand-off may be there already.
const isDelivered = ({ links, isDelivered: isComplete }, isProvisional) => {
  const signed = links.filter(isSigned).map(link => link.handOff);
  return (
    (isComplete && !isProvisional) ||
    (signed.some(({ event }) => event === 'delivery') &&
      signed.some(
        one => one.isLast || (isWholeShipment(one) && one.event === 'delivery'),
      ))
  );
};

const earnedStatus = ({ custody, documents, everHadItems, isProvisional }) => {
  if (isDelivered(custody, isProvisional)) {
    return 'delivered';
  }
  if (custody.links.some(isSigned)) {
    return 'in_transit';
  }
  if (documents.some(document => document.kind === 'inventory')) {
    return 'inventoried';
  }
  return everHadItems ? 'inventorying' : 'draft';
};

// Version 0.2.0 moved whole shipments, so any two rivals overlapped.
const hasOlderRivals = ({ links }, documents) => {
  const handOffs = links.filter(isSigned).map(link => link.handOff);
  const records = groupBy(handOffs, readCheckedId);
  const receipts = groupBy(
    documents.filter(document => document.kind === 'handoff_receipt'),
    receipt => receipt.handOffId,
  );
  return (
    Array.from(receipts).some(
      ([id, { length }]) => length > (records.get(id)?.length ?? 1),
    ) ||
    hasRepeat(
      handOffs.filter(isWholeShipment).map(handOff => handOff.previousId),
    )
  );
};

// The crew member who last received items and still has some, or else whoever
// else did.
const findCustodian = ({ links }, lots) => {
  const receivers = links
    .filter(isSigned)
    .map(link => link.receiver)
    .reverse();
  const holders = receivers.filter(
    party => party.kind !== 'customer' && lots.some(isWith(party)),
  );
  return holders.find(party => party.userId) ?? holders[0] ?? receivers[0];
};

const summaries = new WeakMap();

const summariseCustody = custody => {
  if (!summaries.has(custody)) {
    const lotsOfItems = Array.from(custody.lotsByItem.values());
    const countItems = passes =>
      lotsOfItems.filter(lots => lots.some(passes)).length;
    const lots = lotsOfItems.flat();
    const custodian = findCustodian(custody, lots);
    const holders = [...lots.filter(isIn('held')), custody.unlistedLot]
      .filter(lot => lot.count || !custody.isDelivered)
      .map(lot => lot.party.userId);
    summaries.set(custody, {
      custodianUserId: custodian?.userId ?? null,
      custodianName: custodian?.name ?? null,
      holderUserIds: [...new Set(holders)].filter(Boolean).sort(),
      missingCount: countItems(isIn('missing')),
      damagedCount: Array.from(custody.movesByItem.values()).filter(moves =>
        moves.some(move => move.check?.result === 'damaged'),
      ).length,
      deliveredCount: countItems(isIn('delivered')),
      storedCount: countItems(isStored),
      undeliveredCount: countItems(isUndelivered),
      unsignedEvent:
        custody.links.find(link => !isSigned(link))?.handOff.event ?? null,
    });
  }
  return summaries.get(custody);
};

// The fields of a shipment that follow from its contents. No client sets them.
export const summarise = (
  shipment,
  { itemCount, everHadItems, documents, handOffs, isProvisional },
) => {
  const custody = traceCustody(handOffs);
  return {
    status: laterStatus(
      shipment.status,
      earnedStatus({ custody, documents, everHadItems, isProvisional }),
    ),
    itemCount,
    signed: documents.length > 0,
    ...(documents.length > 0 && {
      signedByCrewOnly:
        documents.every(({ refusal }) => refusal) && !isOrderLocked(shipment),
    }),
    ...(custody.links.length > 0 || shipment.unsignedEvent
      ? summariseCustody(custody)
      : { custodianUserId: null, custodianName: null }),
    // Two sittings were signed for the same goods, neither knowing of the other.
    contested:
      listStandingInventories(documents).length > 1 ||
      custody.conflicts.length > 0 ||
      hasOlderRivals(custody, documents),
  };
};

export const gatherSummaryFacts = contents => ({
  itemCount: contents.count('items'),
  everHadItems: contents.hasAny('items'),
  documents: contents.all('documents'),
  handOffs: contents.all('handOffs'),
  isProvisional: true,
});

const findItemStatus = lots => {
  if (lots.every(isIn('missing'))) {
    return 'missing';
  }
  return lots.some(isIn('delivered')) &&
    !lots.some(lot => isUndelivered(lot) || lot.isUnsigned)
    ? 'delivered'
    : 'present';
};

// An item that no hand-off names is left out: it is present.
export const itemStatuses = handOffs =>
  new Map(
    Array.from(traceCustody(handOffs).lotsByItem, ([itemId, lots]) => [
      itemId,
      findItemStatus(lots),
    ]),
  );
