import { groupBy } from '../collections.js';
import { plural } from '../language/index.js';
import {
  inSigningOrder,
  withoutSuperseded,
} from '../records/signedDocuments.js';

// A shipment's signed documents in order, each with the `signerNames` that
// tell it from a rival, and whether a later inventory `isReplaced` it.
export const listSignedDocuments = ({ contents }) => {
  const documents = contents.all('documents');
  const standing = new Set(withoutSuperseded(documents));
  const signatures = groupBy(
    contents.all('signatures'),
    signature => signature.documentId,
  );
  return inSigningOrder(documents).map(document => ({
    ...document,
    isReplaced: document.kind === 'inventory' && !standing.has(document),
    isRider:
      document.kind === 'handoff_receipt' &&
      contents.get('handOffs', document.handOffId)?.event === 'transfer',
    signerNames: (signatures.get(document.id) ?? [])
      .sort((a, b) => Date.parse(a.signedAt) - Date.parse(b.signedAt))
      .map(signature => signature.signerName),
  }));
};

// "3 items not signed for · 1 signed item deleted"
export const describeUnsignedItems = ({ added, removed }) =>
  [
    added > 0 &&
      plural(
        added,
        '{count} item not signed for',
        '{count} items not signed for',
      ),
    removed > 0 &&
      plural(
        removed,
        '{count} signed item deleted',
        '{count} signed items deleted',
      ),
  ]
    .filter(Boolean)
    .join(' · ');
