import * as v from 'valibot';
import { derivedId, newId } from '../ids.js';
import { english } from '../language/index.js';
import { limits } from '../limits.js';
import { shipmentBarcode } from '../orders/barcode.js';
import { flag, id, text } from '../records/fields.js';
import { parseOrThrow } from '../records/types.js';
import { RuleError, ruleError } from '../errors/index.js';
import { canonicalText, hashContent, isTooLarge } from './canonical.js';
import { colleaguesSchema } from './coverage.js';
import { inEnglish } from './inEnglish.js';
import { withoutBlanks } from './lines.js';
import { phrase } from './phrase.js';
import { planSitting } from './plans.js';
import { authorSchema, freezeRemarks } from './remarks.js';
import { FORMAT, VERSION } from './snapshotSchema.js';
import { sayInEnglish } from './speaker.js';
import { translateTitle } from './titles.js';
import { collectWording } from './wording.js';

const side = v.picklist(['receiving', 'giving'], english('Choose a party'));

const remarkFields = { itemId: v.nullish(id), text: text(limits.note) };

export const refusalSchema = v.object({
  // By default, the party who does not hold this phone.
  side: v.optional(side),
  reason: v.picklist(
    ['refused', 'absent'],
    english('Say why they did not sign'),
  ),
  note: v.optional(text(limits.note), ''),
});

const requestSchema = v.object({
  purpose: v.picklist([
    'inventory',
    'inventoryAndPickup',
    'handOff',
    'changes',
    'lateFindings',
  ]),
  handOffId: v.nullish(id),
  // A new whole inventory, in place of the one that is signed.
  isReplacement: flag,
  remarks: v.optional(
    v.array(
      v.union([
        v.object({ author: authorSchema, ...remarkFields }),
        v.object({ side, ...remarkFields }),
      ]),
    ),
    [],
  ),
  colleagues: colleaguesSchema,
  // Photos that are not on the signing phone.
  unseenPhotoIds: v.optional(v.array(id), []),
  refusal: v.nullish(refusalSchema),
});

const consent = {
  statement: phrase('consent'),
  details: [
    'consentScope',
    'consentPaper',
    'consentWithdrawal',
    'consentFormat',
  ].map(key => phrase(key)),
};

const freezeHeader = ({ shipment, directory }) => {
  const carrier = directory.get('organisations', shipment.orgId);
  return {
    carrier: {
      name: carrier?.name ?? '',
      dotNumber: carrier?.dotNumber ?? '',
      ...withoutBlanks({ address: carrier?.address, phone: carrier?.phone }),
    },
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

// What stops a plan is for the crew, so it is planned again in their language.
const planInEnglish = (...args) => {
  try {
    return inEnglish(() => planSitting(...args));
  } catch (error) {
    planSitting(...args);
    throw error;
  }
};

// A sitting is the `documents` that its `signers` sign together, each with its
// `snapshot`. A draft has them as they stand, for reading, with nothing hashed.
export const draftSitting = (
  job,
  wanted,
  { user, now, snapshots = {}, id: sittingId = newId() },
) => {
  const request = parseOrThrow(requestSchema, wanted);
  const { parties, signers, handOffId, bodies } = planInEnglish(job, request, {
    user,
    snapshots,
  });
  const headings = bodies.map(body => body.heading);
  const titles = headings.map(heading => sayInEnglish(heading));
  const shared = {
    format: FORMAT,
    version: VERSION,
    sittingId,
    sequence: job.contents.count('documents'),
    preparedAt: now,
    ...freezeHeader(job),
    signers,
    signedTogether: titles,
    headings,
    remarks: freezeRemarks(job, request.remarks, parties),
    ...withoutBlanks({ unseenPhotoIds: request.unseenPhotoIds }),
    consent,
  };
  const documents = bodies.map(({ heading, ...body }, at) => {
    const documentId = derivedId('document', sittingId, body.kind);
    return {
      id: documentId,
      kind: body.kind,
      title: titles[at],
      snapshot: {
        ...shared,
        ...withoutBlanks(body),
        title: titles[at],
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
    const wording = collectWording(document.snapshot);
    const snapshot = { ...document.snapshot, wording };
    const snapshotText = canonicalText(snapshot);
    if (isTooLarge(snapshotText)) {
      throw ruleError('document_too_long', {
        title: translateTitle(document.title),
      });
    }
    const contentHash = hashContent(snapshotText);
    return { ...document, snapshot, snapshotText, contentHash };
  });
  return { ...sitting, documents };
};

// Whether a draft or prepared sitting no longer says what the job says.
export const contentChanged = (job, sitting, snapshots) => {
  const listContent = ({ documents }) =>
    JSON.stringify(
      documents.map(({ snapshot: { wording, ...facts } }) => facts),
    );
  try {
    const { id: sittingId, request, user, now } = sitting;
    const options = { id: sittingId, user, now, snapshots };
    return (
      listContent(draftSitting(job, request, options)) !== listContent(sitting)
    );
  } catch (error) {
    if (error instanceof RuleError) {
      return true;
    }
    throw error;
  }
};
