import { sha256 } from 'js-sha256';
import * as v from 'valibot';
import { findSignedHandOff, placeHandOff } from '../custody/twins.js';
import { deriveFields } from '../merge/derive.js';
import { mergeCopies, sinceSchema } from '../merge/index.js';
import {
  findJoinTarget,
  loadJoinTargets,
  moveRecord,
} from '../merge/joinedOrders.js';
import { joinOrders } from '../merge/joinOrders.js';
import { sameValue } from '../records/edits.js';
import { id } from '../records/fields.js';
import { createRecordSet } from '../records/recordSet.js';
import { contentTypes } from '../records/types.js';
import { passingLimits } from './limits.js';

export const copyRequestSchema = v.object({
  since: sinceSchema,
  rolls: v.optional(
    v.pipe(
      v.string(),
      v.transform(list => list.split(',').filter(Boolean)),
      v.array(id),
      v.maxLength(passingLimits.rollsPerCopy),
    ),
    '',
  ),
});

// The directory's records without which a page of contents makes no sense.
export const listNamedRecords = (shipment, page, rollIds) => {
  const records = contentTypes.flatMap(type => page[type] ?? []);
  const name = (type, ids) =>
    Array.from(new Set(ids.filter(Boolean)), one => ({ type, id: one }));
  return [
    ...name('shipments', shipment.joinedOrderIds ?? []),
    ...name('loadLinks', [shipment.id]),
    ...name('tagRolls', [...rollIds, ...records.map(one => one.tagRollId)]),
    ...name('crew', [
      ...shipment.assignedUserIds,
      ...records.flatMap(one => [one.createdBy, one.updatedBy, one.toUserId]),
    ]),
  ];
};

// What a restored server cannot claim to have until it gets it again.
const notYetHere = {
  shipments: {
    itemCount: 0,
    contentsAt: 0,
    linkedLoadId: null,
    loadNumber: null,
    loadDriverId: null,
  },
  photos: { remoteKey: null },
  documents: { pdfKey: null },
};

const restoreRecord = (type, held, copy) => {
  if (!held) {
    return { ...copy, ...notYetHere[type] };
  }
  return findSignedHandOff(type, [held, copy]) ?? mergeCopies(type, held, copy);
};

// Puts back what the server once signed for and has since lost, with its
// authors and times. Gives the signed texts to keep, by hash.
export const restoreCopies = async (
  ledger,
  reader,
  { copies, snapshots },
  author,
) => {
  const latest = createRecordSet();
  for (const { records } of copies) {
    for (const [type, list] of Object.entries(records)) {
      list.forEach(record => latest.put(type, record));
    }
  }
  const texts = {};
  for (const { id: documentId, contentHash } of latest.all('documents')) {
    const text = snapshots[contentHash];
    if (text && sha256(text) === contentHash) {
      texts[contentHash] = text;
    } else {
      latest.drop('documents', documentId);
    }
  }

  const restoreAll = async type => {
    const records = latest.everything(type);
    await ledger.load(records.map(record => ({ type, id: record.id })));
    for (const signed of records) {
      const record =
        type === 'handOffs' ? placeHandOff(ledger, signed) : signed;
      if (!record) {
        continue;
      }
      const held = await ledger.fetch(type, record.id);
      const target = findJoinTarget(ledger, record.shipmentId);
      const copy = target ? moveRecord(record, target) : record;
      const restored = restoreRecord(type, held, copy);
      if (!held?.joinedInto && !sameValue(restored, held)) {
        ledger.put(type, restored);
      }
    }
  };

  await restoreAll('shipments');
  await loadJoinTargets(ledger);
  for (const { id: localId, joinedInto: officeId } of latest.everything(
    'shipments',
  )) {
    if (
      officeId &&
      !ledger.get('shipments', localId).deleted &&
      (await ledger.fetch('shipments', officeId))?.deleted === false
    ) {
      await joinOrders(ledger, reader, { localId, officeId }, author);
    }
  }
  for (const type of ['tagRolls', ...contentTypes]) {
    await restoreAll(type);
  }
  for (const document of latest.all('documents')) {
    const { shipmentId } = ledger.get('documents', document.id);
    ledger.derive('shipments', shipmentId, { signed: true });
  }
  await deriveFields(ledger, reader);
  return texts;
};
