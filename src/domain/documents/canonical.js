import canonicalize from 'canonicalize';
import { sha256 } from 'js-sha256';
import { limits } from '../limits.js';
import { compareText } from '../strings.js';

// RFC 8785: one text for one value, whichever program writes it.
export const canonicalText = value => canonicalize(value);

export const hashContent = textOrBytes => sha256(textOrBytes);

// A character takes at most three bytes, so most texts need no counting.
export const isTooLarge = text =>
  text.length * 3 > limits.snapshotBytes &&
  new TextEncoder().encode(text).length > limits.snapshotBytes;

const bySide = (a, b) => compareText(a.side, b.side);

const signatureOnly = signature => ({
  id: signature.id,
  shipmentId: signature.shipmentId,
  documentId: signature.documentId,
  side: signature.side,
  signerName: signature.signerName,
  signerRole: signature.signerRole,
  strokes: signature.strokes,
  signedAt: signature.signedAt,
  utcOffset: signature.utcOffset,
  gps: signature.gps,
  consent: signature.consent,
  // Canonical JSON leaves these out where they are absent, as in version 1.
  language: signature.language,
  relation: signature.relation,
});

// What the seal covers. The server's own fields on a signature stay out.
export const buildSeal = (contentHash, signatures) => ({
  contentHash,
  signatures: signatures.map(signatureOnly).sort(bySide),
});

export const hashSeal = (contentHash, signatures) =>
  hashContent(canonicalText(buildSeal(contentHash, signatures)));
