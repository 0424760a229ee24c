import * as v from 'valibot';
import { derivedId } from '../ids.js';
import { instant, orNull, wholeNumber } from '../records/fields.js';
import { parseOrThrow } from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { hashSeal } from './canonical.js';
import {
  buildSignedHandOff,
  listSignedLateFindings,
} from './handOff/record.js';
import { languages } from './phrases/index.js';
import { agentFields } from './signers.js';
import { strokes } from './strokes.js';

const degrees = limit =>
  v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

const signingSchema = v.object({
  signerName: agentFields.signerName,
  consent: v.literal(true, 'Agree to sign electronically first'),
  strokes,
  signedAt: instant,
  // Minutes east of UTC, where the signer stood.
  utcOffset: wholeNumber('The time zone offset', -960, 960),
  gps: orNull(v.object({ lat: degrees(90), lng: degrees(180) })),
  // The language in which the signer read. Version 1 did not record it.
  language: v.exactOptional(v.picklist(languages)),
  // Given by an agent who signs for the customer.
  relation: v.exactOptional(agentFields.relation),
});

// One party's act of signing, checked.
export const parseSigning = signing => parseOrThrow(signingSchema, signing);

const locksItems = ({ refusal, inventory, exceptions }) =>
  !refusal && (Boolean(inventory) || exceptions?.changes.length > 0);

// Which items a document signs for, so that no snapshot need be read to tell
// whether the signed and the listed ones differ.
const listSignedItems = snapshot => {
  if (snapshot.version === 1 || !locksItems(snapshot)) {
    return {};
  }
  const { inventory, exceptions } = snapshot;
  const changed = kind =>
    (exceptions?.changes ?? [])
      .filter(change => change.kind === kind)
      .map(change => change.itemId);
  return {
    addedItemIds:
      inventory?.lines.flatMap(line => line.id ?? []) ?? changed('added'),
    removedItemIds: changed('removed'),
    supersededIds: inventory?.supersededIds ?? [],
  };
};

export const inSignersOrder = ({ signers }, signatures) =>
  signers.flatMap(({ side }) =>
    signatures.filter(signature => signature.side === side),
  );

// Every record of a sitting follows from its snapshots and signings, so the
// server checks a sitting by making its records again.
export const sittingFields = (documents, signings) => {
  const [{ snapshot: first }] = documents;
  if (signings.length !== first.signers.length) {
    throw ruleError(first.refusal ? 'crew_must_sign' : 'both_must_sign');
  }
  const parsed = signings.map(parseSigning);
  if (
    parsed.some(
      (one, at) => one.relation && first.signers[at].role !== 'customer',
    )
  ) {
    throw ruleError('agent_only_for_customer');
  }
  const shipmentId = first.shipment.id;
  const signedAt = new Date(parsed[parsed.length - 1].signedAt).toISOString();
  const buildSignatures = ({ documentId, signers }) =>
    signers.map(({ side, role }, index) => ({
      id: derivedId('signature', documentId, side),
      shipmentId,
      documentId,
      side,
      signerRole: role,
      ...parsed[index],
    }));
  return {
    shipmentId,
    documents: documents.map(({ snapshot, contentHash }, position) => ({
      id: snapshot.documentId,
      shipmentId,
      kind: snapshot.kind,
      title: snapshot.title,
      state: 'signed',
      contentHash,
      sealHash: hashSeal(contentHash, buildSignatures(snapshot)),
      sittingId: snapshot.sittingId,
      handOffId: snapshot.handOffId,
      sequence: snapshot.sequence,
      position,
      locksItems: locksItems(snapshot),
      refusal: snapshot.refusal?.reason ?? null,
      signedAt,
      ...listSignedItems(snapshot),
      ...listSignedLateFindings(snapshot),
    })),
    signatures: documents.flatMap(({ snapshot }) => buildSignatures(snapshot)),
    handOff: buildSignedHandOff(
      documents.map(({ snapshot }) => snapshot),
      signedAt,
    ),
  };
};

// `signings` come in the order of `sitting.signers`.
export const sealSitting = (sitting, signings) => ({
  fields: sittingFields(sitting.documents, signings),
  snapshots: Object.fromEntries(
    sitting.documents.map(({ contentHash, snapshotText }) => [
      contentHash,
      snapshotText,
    ]),
  ),
});
