import * as v from 'valibot';
import { derivedId } from '../domain/ids.js';
import { findPeriod } from '../domain/passing/carrierKeys.js';
import {
  createSecretKey,
  derivePublicKey,
} from '../domain/passing/statements.js';

const issuedSchema = v.object({
  certificate: v.string(),
  serverKey: v.string(),
  carrierKeys: v.record(v.string(), v.string()),
});

// This phone's signing key, its certificate and its carrier's keys. They live
// in the keystore, and the secret key never leaves it.
export const createPhoneKeys = ({ api, device, replica, session, name }) => {
  const secretName = `${name}-passing`;
  let keys;

  const read = async () => {
    keys ??= JSON.parse(await device.readSecret(secretName));
    return keys;
  };

  // A new sign-in, name, role or period each needs a new certificate.
  const describeNeed = () => {
    const member = replica.directory.get('crew', session.user.id);
    return derivedId(
      session.token,
      member?.name,
      member?.role,
      replica.epoch(),
      findPeriod(replica.now()),
    );
  };

  return {
    read,

    renew: async () => {
      const held = await read();
      const issuedFor = describeNeed();
      if (held?.issuedFor !== issuedFor) {
        const secretKey = held?.secretKey ?? createSecretKey();
        const issued = v.parse(
          issuedSchema,
          await api.certifyPhone(derivePublicKey(secretKey)),
        );
        const { orgId } = session.user;
        const renewed = { ...issued, secretKey, orgId, issuedFor };
        await device.writeSecret(secretName, JSON.stringify(renewed));
        keys = renewed;
      }
    },

    erase: () => device.removeSecret(secretName),
  };
};
