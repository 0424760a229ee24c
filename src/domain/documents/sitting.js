import * as v from 'valibot';
import { derivedId, newId } from '../ids.js';
import { limits } from '../limits.js';
import { shipmentBarcode } from '../orders/barcode.js';
import { id, text } from '../records/fields.js';
import { parseOrThrow } from '../records/types.js';
import { RuleError, ruleError } from '../errors/index.js';
import { canonicalText, hashOf, isTooLarge } from './canonical.js';
import { withoutBlanks } from './lines.js';
import { planSitting } from './plans.js';
import { FORMAT, VERSION } from './snapshotSchema.js';
import { consent } from './wording.js';

const side = v.picklist(['receiving', 'giving'], 'Choose a party');

const requestSchema = v.object({
  purpose: v.picklist([
    'inventory',
    'inventoryAndPickup',
    'handOff',
    'changes',
  ]),
  handOffId: v.nullish(id),
  remarks: v.optional(
    v.array(v.object({ side, itemId: v.nullish(id), text: text(limits.note) })),
    [],
  ),
  refusal: v.nullish(
    v.object({
      side,
      reason: v.picklist(['refused', 'absent'], 'Say why they did not sign'),
      note: v.optional(text(limits.note), ''),
    }),
  ),
});

const headerOf = ({ shipment, directory }) => {
  const carrier = directory.get('organisations', shipment.orgId);
  return {
    carrier: { name: carrier?.name ?? '', dotNumber: carrier?.dotNumber ?? '' },
    shipment: {
      id: shipment.id,
      number: shipment.number,
      barcode: shipmentBarcode(shipment),
      reference: shipment.reference ?? '',
      customerName: shipment.customerName,
      originAddress: shipment.originAddress,
      destAddress: shipment.destAddress,
      moveDate: shipment.moveDate,
      training: shipment.source === 'training',
    },
  };
};

const remarksOf = (job, remarks, parties) =>
  remarks
    .filter(remark => remark.text !== '')
    .map(remark => {
      const { name, label } = parties.find(party => party.side === remark.side);
      return withoutBlanks({
        ...remark,
        by: `${name} (${label.toLowerCase()})`,
        tag: job.contents.get('items', remark.itemId)?.tagLabel,
      });
    });

// The documents as they stand, for reading. Nothing is hashed yet.
export const draftSitting = (
  job,
  wanted,
  { user, now, snapshots = {}, id: sittingId = newId() },
) => {
  const request = parseOrThrow(requestSchema, wanted);
  const { parties, signers, handOffId, bodies } = planSitting(job, request, {
    user,
    snapshots,
  });
  const shared = {
    format: FORMAT,
    version: VERSION,
    sittingId,
    sequence: job.contents.count('documents'),
    preparedAt: now,
    ...headerOf(job),
    signers,
    signedTogether: bodies.map(body => body.title),
    remarks: remarksOf(job, request.remarks, parties),
    consent,
  };
  const documents = bodies.map(body => {
    const documentId = derivedId('document', sittingId, body.kind);
    return {
      id: documentId,
      kind: body.kind,
      title: body.title,
      snapshot: {
        ...shared,
        ...withoutBlanks(body),
        documentId,
        handOffId:
          body.kind === 'inventory'
            ? null
            : (handOffId ?? body.handOff?.id ?? null),
      },
    };
  });
  return { id: sittingId, request, user, now, parties, signers, documents };
};

// Freezes the documents: from here on the signatures belong to these texts.
export const prepareSitting = (job, request, options) => {
  const sitting = draftSitting(job, request, options);
  const documents = sitting.documents.map(document => {
    const snapshotText = canonicalText(document.snapshot);
    if (isTooLarge(snapshotText)) {
      throw ruleError('document_too_long', { title: document.title });
    }
    return { ...document, snapshotText, contentHash: hashOf(snapshotText) };
  });
  return { ...sitting, documents };
};

// Whether a draft or prepared sitting no longer says what the job says.
export const contentChanged = (job, sitting, snapshots) => {
  const contentOf = ({ documents }) =>
    JSON.stringify(documents.map(document => document.snapshot));
  try {
    const { id: sittingId, request, user, now } = sitting;
    const options = { id: sittingId, user, now, snapshots };
    return (
      contentOf(draftSitting(job, request, options)) !== contentOf(sitting)
    );
  } catch (error) {
    if (error instanceof RuleError) {
      return true;
    }
    throw error;
  }
};
