import { ruleError } from '../errors/index.js';
import { limits } from '../limits.js';
import {
  isJoinableLocalOrder,
  isJoinableOfficeOrder,
} from '../orders/likelyPairs.js';
import { laterStatus } from '../orders/statuses.js';
import { changedFields } from '../records/edits.js';
import { listLostNotes } from '../records/lostNotes.js';
import { contentTypes } from '../records/types.js';
import { mergeCopies } from './applyChange.js';
import { deriveFields } from './derive.js';
import { moveRecord } from './joinedOrders.js';
import { writeLink } from './shipmentActions.js';
import { mergeEdit } from './writes.js';

const unite = (...lists) => Array.from(new Set(lists.flat()));

const NO_LOAD = { linkedLoadId: null, loadNumber: null, loadDriverId: null };

// With those that still show beside the order's own.
const listNotes = async (ledger, order) => {
  const dismissals = await ledger.contents(order.id, 'dismissals');
  const others = listLostNotes('shipments', order).filter(
    ({ key }) => !dismissals.some(dismissal => dismissal.key === key),
  );
  return [order.notes, ...others.map(({ value }) => value)];
};

// Late work in a room that the crew has renamed must still follow the rename.
const withRenames = (office, { versions, ...local }) =>
  versions?.renamedRoom
    ? mergeCopies('shipments', office, {
        ...local,
        versions: { renamedRoom: versions.renamedRoom },
      })
    : office;

// The office's details stand, and the crew's fill its blanks. Details that
// were signed stand over both, as on any order.
const combineOrders = (local, office, localNotes) => {
  const notes = unite([office.notes], localNotes).filter(Boolean).join('\n\n');
  if (notes.length > limits.note) {
    throw ruleError('joined_notes_too_long');
  }
  return changedFields(office, {
    type: 'shipments',
    fields: {
      notes,
      phone: office.phone || local.phone,
      customerEmail: office.customerEmail || local.customerEmail,
      rooms: unite(local.rooms, office.rooms),
      assignedUserIds: unite(office.assignedUserIds, local.assignedUserIds, [
        local.createdBy,
      ]),
    },
  });
};

const moveRolls = async (ledger, reader, [localId, officeId], author) => {
  for (const entry of await reader.mentioning('tagRolls', localId)) {
    ledger.remember(entry);
    const { id } = entry.record;
    const fields = Object.fromEntries(
      ['shipmentId', 'replacesOnShipmentId']
        .filter(name => entry.record[name] === localId)
        .map(name => [name, officeId]),
    );
    mergeEdit(ledger, { type: 'tagRolls', id, fields }, author);
  }
};

const moveLoadLink = async (ledger, local, office, author) => {
  const { linkedLoadId, loadNumber, loadDriverId } = local;
  if (linkedLoadId) {
    const { state, withdrawn } = await ledger.fetch('loadLinks', local.id);
    await writeLink(ledger, local.id, { deleted: true }, author);
    if (!office.linkedLoadId) {
      const link = { loadId: linkedLoadId, loadNumber, state, withdrawn };
      await writeLink(ledger, office.id, { ...link, deleted: false }, author);
      ledger.derive('shipments', office.id, {
        linkedLoadId,
        loadNumber,
        loadDriverId,
      });
    }
  }
};

// Puts all of a crew's local order under the office's. No signed text changes:
// a document goes on naming the order that it was signed under.
export const joinOrders = async (ledger, reader, ids, author) => {
  const { localId, officeId } = ids;
  const local = await ledger.fetch('shipments', localId);
  const office = await ledger.fetch('shipments', officeId);
  if (!local || !office) {
    throw ruleError('shipment_not_found');
  }
  if (local.joinedInto === officeId) {
    return;
  }
  if (!isJoinableLocalOrder(local) || !isJoinableOfficeOrder(office)) {
    throw ruleError('orders_not_joinable');
  }

  const renamed = withRenames(office, local);
  const fields = combineOrders(local, renamed, await listNotes(ledger, local));
  ledger.put('shipments', renamed);
  mergeEdit(ledger, { type: 'shipments', id: officeId, fields }, author);
  for (const type of contentTypes) {
    for (const record of await ledger.contents(localId, type)) {
      ledger.put(type, moveRecord(record, officeId));
    }
  }
  await moveRolls(ledger, reader, [localId, officeId], author);
  await moveLoadLink(ledger, local, office, author);
  ledger.derive('shipments', officeId, {
    isJoined: true,
    formerNumbers: unite(office.formerNumbers ?? [], [local.number]),
    joinedOrderIds: unite(office.joinedOrderIds ?? [], [localId]),
    itemCount: office.itemCount + local.itemCount,
    signed: office.signed || local.signed,
    status: laterStatus(office.status, local.status),
    rollLots: unite(office.rollLots, local.rollLots).sort(),
  });
  await deriveFields(ledger, reader);

  const { signedAs, ...header } = local;
  ledger.put('shipments', {
    ...header,
    ...NO_LOAD,
    joinedInto: officeId,
    deleted: true,
    signed: false,
    itemCount: 0,
    contentsAt: 0,
  });
};
