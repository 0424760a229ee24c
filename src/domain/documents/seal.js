import * as v from 'valibot';
import { termsOf } from '../custody/handOffs.js';
import { derivedId } from '../ids.js';
import {
  instant,
  orNull,
  requiredText,
  wholeNumber,
} from '../records/fields.js';
import { parseOrThrow } from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { sealHashOf } from './canonical.js';
import { withoutBlanks } from './lines.js';
import { strokes } from './strokes.js';

const degrees = limit =>
  v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

const signingSchema = v.object({
  signerName: requiredText('Enter your name'),
  consent: v.literal(true, 'Agree to sign electronically first'),
  strokes,
  signedAt: instant,
  // Minutes east of UTC, where the signer stood.
  utcOffset: wholeNumber('The time zone offset', -960, 960),
  gps: orNull(v.object({ lat: degrees(90), lng: degrees(180) })),
});

// One party's act of signing, checked.
export const parseSigning = signing => parseOrThrow(signingSchema, signing);

const RESULTS = ['present', 'damaged', 'missing'];

const signedHandOffOf = ({ handOff, shipment }, completedAt) => ({
  id: handOff.id,
  shipmentId: shipment.id,
  ...termsOf(handOff),
  state: 'signed',
  completedAt,
  checks: handOff.sheets
    .flatMap(sheet => sheet.cells)
    .filter(cell => RESULTS.includes(cell.mark))
    .map(({ itemId, mark, method, shortBy, damageIds }) =>
      withoutBlanks({ itemId, result: mark, method, shortBy, damageIds }),
    ),
});

const locksItems = ({ refusal, inventory, exceptions }) =>
  !refusal && (Boolean(inventory) || exceptions?.changes.length > 0);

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
  const shipmentId = first.shipment.id;
  const signedAt = new Date(parsed[parsed.length - 1].signedAt).toISOString();
  const signaturesOf = ({ documentId, signers }) =>
    signers.map(({ side, role }, index) => ({
      id: derivedId('signature', documentId, side),
      shipmentId,
      documentId,
      side,
      signerRole: role,
      ...parsed[index],
    }));
  const receipt = documents.find(
    ({ snapshot }) => snapshot.kind === 'handoff_receipt',
  );
  return {
    shipmentId,
    documents: documents.map(({ snapshot, contentHash }, position) => ({
      id: snapshot.documentId,
      shipmentId,
      kind: snapshot.kind,
      title: snapshot.title,
      state: 'signed',
      contentHash,
      sealHash: sealHashOf(contentHash, signaturesOf(snapshot)),
      sittingId: snapshot.sittingId,
      handOffId: snapshot.handOffId,
      sequence: snapshot.sequence,
      position,
      locksItems: locksItems(snapshot),
      refusal: snapshot.refusal?.reason ?? null,
      signedAt,
    })),
    signatures: documents.flatMap(({ snapshot }) => signaturesOf(snapshot)),
    handOff: receipt ? signedHandOffOf(receipt.snapshot, signedAt) : null,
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
