import * as v from 'valibot';
import { hexHash, id } from '../records/fields.js';
import { parseOrThrow } from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { canonicalText, hashContent, isTooLarge } from './canonical.js';
import { checkHandOff } from './handOff/record.js';
import { inSignersOrder, sittingFields } from './seal.js';
import { snapshotSchema } from './snapshotSchema.js';

const requireThat = (holds, message) => {
  if (!holds) {
    throw ruleError('sitting_unsound', { reason: message });
  }
};

const changeSchema = v.object(
  {
    fields: v.object(
      {
        shipmentId: id,
        documents: v.pipe(
          v.array(
            v.looseObject({ id, contentHash: hexHash, sealHash: hexHash }),
          ),
          v.minLength(1, 'A sitting needs a document'),
          v.maxLength(3, 'A sitting holds at most 3 documents'),
        ),
        signatures: v.pipe(
          v.array(v.looseObject({ documentId: id })),
          v.maxLength(6, 'A sitting holds at most 6 signatures'),
        ),
        handOff: v.nullable(v.looseObject({ id })),
      },
      issue => `The sitting lacks ${issue.expected}`,
    ),
    snapshots: v.record(v.string(), v.string()),
  },
  issue => `The sitting lacks ${issue.expected}`,
);

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw ruleError('snapshot_not_json');
  }
};

const mainSections = {
  inventory: 'inventory',
  handoff_receipt: 'handOff',
  exception: 'exceptions',
};

// The snapshot that a text holds, if the text is the one that was hashed.
const readSnapshot = (text, contentHash) => {
  requireThat(text !== undefined, 'A document came without its snapshot');
  requireThat(!isTooLarge(text), 'A snapshot is too large');
  requireThat(
    hashContent(text) === contentHash,
    'A snapshot does not match its content hash',
  );
  const snapshot = parseJson(text);
  const { issues } = v.safeParse(snapshotSchema, snapshot, {
    abortEarly: true,
  });
  requireThat(
    !issues,
    issues &&
      `A snapshot is malformed at ${v.getDotPath(issues[0])}: ${issues[0].message}`,
  );
  requireThat(
    canonicalText(snapshot) === text,
    'A snapshot is not canonical JSON',
  );
  requireThat(
    snapshot[mainSections[snapshot.kind]],
    'A snapshot lacks the content of its kind',
  );
  requireThat(
    snapshot.signers.map(({ side }) => side).join() ===
      (snapshot.refusal ? 'crew' : 'receiving,giving'),
    'A snapshot names the wrong signers',
  );
  requireThat(
    snapshot.version === 1 ||
      snapshot.headings.length === snapshot.signedTogether.length,
    'A snapshot lacks a heading',
  );
  requireThat(
    !snapshot.refusal || snapshot.kind === 'exception',
    'Only an exception report can record a refusal',
  );
  return snapshot;
};

const checkTogether = snapshots => {
  const sharedPart = ({ sittingId, shipment, signers, signedTogether }) =>
    canonicalText({ sittingId, shipment, signers, signedTogether });
  const distinct = read => new Set(snapshots.map(read)).size;
  requireThat(
    distinct(sharedPart) === 1 &&
      distinct(({ kind }) => kind) === snapshots.length &&
      distinct(({ documentId }) => documentId) === snapshots.length,
    'These documents were not signed in one sitting',
  );
  requireThat(
    snapshots.map(({ title }) => title).join() ===
      snapshots[0].signedTogether.join(),
    'A document of the sitting is missing',
  );
  checkHandOff(snapshots, requireThat);
};

// Compares without descending further than `expected` does.
const matches = (actual, expected) =>
  expected === null || typeof expected !== 'object'
    ? actual === expected
    : actual !== null &&
      typeof actual === 'object' &&
      Object.keys(actual).length === Object.keys(expected).length &&
      Object.keys(expected).every(key => matches(actual[key], expected[key]));

// The fields of a 'sittings' change, once they are shown to follow from the
// signed texts and the signatures.
export const checkSitting = change => {
  const { fields, snapshots } = parseOrThrow(changeSchema, change);
  const documents = fields.documents.map(({ contentHash }) => ({
    contentHash,
    snapshot: readSnapshot(snapshots[contentHash], contentHash),
  }));
  checkTogether(documents.map(({ snapshot }) => snapshot));
  requireThat(
    Object.keys(snapshots).length === documents.length,
    'A snapshot belongs to no document',
  );
  const expected = sittingFields(
    documents,
    fields.signatures.filter(
      ({ documentId }) => documentId === fields.documents[0].id,
    ),
  );
  requireThat(
    fields.documents.every(
      ({ sealHash }, index) => sealHash === expected.documents[index].sealHash,
    ),
    'The signatures do not match the seal',
  );
  for (const part of Object.keys(expected)) {
    requireThat(
      matches(fields[part], expected[part]),
      `The sitting's ${part} must match what was signed`,
    );
  }
  return expected;
};

const attachedSchema = v.object({
  document: v.object({
    id,
    contentHash: hexHash,
    sealHash: hexHash,
    reprint: v.boolean(),
  }),
  seal: v.object({ signatures: v.array(v.looseObject({ side: v.string() })) }),
});

// The record that a PDF carries, once its three texts are shown to agree.
export const checkRecord = ({ snapshotText, sealText, documentText }) => {
  const { document, seal } = parseOrThrow(attachedSchema, {
    document: parseJson(documentText),
    seal: parseJson(sealText),
  });
  const { contentHash, sealHash } = document;
  const snapshot = readSnapshot(snapshotText, contentHash);
  const { documents, signatures } = sittingFields(
    [{ snapshot, contentHash }],
    inSignersOrder(snapshot, seal.signatures),
  );
  requireThat(
    snapshot.documentId === document.id,
    'The snapshot is of another document',
  );
  requireThat(
    hashContent(sealText) === sealHash && documents[0].sealHash === sealHash,
    'The signatures do not match the seal',
  );
  return { document, snapshot, signatures };
};
