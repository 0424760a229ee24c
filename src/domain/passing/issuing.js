import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';
import { listPeriodsToHold } from './carrierKeys.js';
import { signCertificate } from './proofs.js';
import { derivePublicKey } from './statements.js';

// The server's side. Every key follows from its one `secret`, so a backup of
// any age restores them all.

const deriveKey = (secret, ...purpose) =>
  toBase64(
    hkdf(sha256, fromBase64(secret), undefined, strToU8(purpose.join(' ')), 32),
  );

export const deriveServerSecret = (secret, orgId) =>
  deriveKey(secret, 'signing', orgId);

export const deriveServerKey = (secret, orgId) =>
  derivePublicKey(deriveServerSecret(secret, orgId));

export const issueKeys = (secret, user, { phoneKey, now }) => ({
  certificate: signCertificate(deriveServerSecret(secret, user.orgId), {
    userId: user.id,
    name: user.name,
    role: user.role,
    phoneKey,
    issuedAt: now,
  }),
  serverKey: deriveServerKey(secret, user.orgId),
  carrierKeys: Object.fromEntries(
    listPeriodsToHold(now).map(period => [
      period,
      deriveKey(secret, 'carrier', user.orgId, period),
    ]),
  ),
});
