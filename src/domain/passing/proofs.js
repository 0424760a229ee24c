import * as v from 'valibot';
import { derivedId } from '../ids.js';
import { ruleError } from '../errors/index.js';
import { hexHash, id, instant, isId } from '../records/fields.js';
import { recordTypes } from '../records/types.js';
import { passingLimits } from './limits.js';
import { readStatement, signStatement } from './statements.js';

// The three statements that keep authors true:
//   a certificate   the server says whose phone holds a key
//   a batch         that key says which changes its user made
//   a copy          the server says which records of a shipment it had

const listWithIds = v.custom(
  list => Array.isArray(list) && list.every(one => isId(one?.id)),
);

const certificate = {
  kind: 'certificate',
  schema: v.object({
    userId: id,
    name: v.string(),
    role: v.string(),
    phoneKey: v.string(),
    issuedAt: v.number(),
  }),
};

const batch = {
  kind: 'batch',
  schema: v.object({
    userId: id,
    shipmentId: id,
    signedAt: instant,
    changes: v.pipe(listWithIds, v.maxLength(passingLimits.changesPerBatch)),
    // The hashes of the PDFs that this phone made, by document.
    pdfs: v.record(id, hexHash),
  }),
};

const copy = {
  kind: 'copy',
  schema: v.object({
    epoch: v.string(),
    shipmentId: id,
    since: v.number(),
    cursor: v.number(),
    takenAt: v.number(),
    records: v.record(v.picklist(recordTypes), listWithIds),
  }),
};

export const nameStatement = statement => derivedId(statement.slice(0, 86));

export const signCertificate = (serverSecret, details) =>
  signStatement(serverSecret, certificate.kind, details);

export const signCopy = (serverSecret, details) =>
  signStatement(serverSecret, copy.kind, details);

export const readCopy = (serverKey, statement) =>
  readStatement(serverKey, copy, statement);

// Gives a proof: the batch with the certificate of the key that signed it.
export const signBatch = (keys, details) => ({
  certificate: keys.certificate,
  batch: signStatement(keys.secretKey, batch.kind, { pdfs: {}, ...details }),
});

// Gives a function from a proof to its batch and `author`. Each carrier has its
// own server key, so another carrier's proofs fail here.
export const createProofReader = serverKey => {
  const authors = new Map();
  return proof => {
    if (!authors.has(proof.certificate)) {
      authors.set(
        proof.certificate,
        readStatement(serverKey, certificate, proof.certificate),
      );
    }
    const author = authors.get(proof.certificate);
    const signed = readStatement(author.phoneKey, batch, proof.batch);
    if (signed.userId !== author.userId) {
      throw ruleError('passing_unproven');
    }
    return { ...signed, author };
  };
};
