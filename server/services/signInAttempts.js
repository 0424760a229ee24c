import { DAY, MINUTE } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { orUpdate } from '../storage/database.js';
import { sha256 } from './secrets.js';

// Guesses at an account are counted for each network address, so a stranger
// locks out only himself. Guesses from many addresses share a larger count,
// which spares the addresses that the account has signed in from.
const FROM_ONE_ADDRESS = 10;
const FROM_NEW_ADDRESSES = 100;
const LOCK_MINUTES = 15;
const KNOWN_FOR = 180 * DAY;

// One subscriber has a whole /64 of IPv6 addresses.
const findNetwork = address => {
  if (address.includes('.') || !address.includes(':')) {
    return address;
  }
  const [head, tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
};

// Every key starts with the account's, so that a new password clears them all.
const listKeys = (email, address) => {
  const account = sha256(email);
  const network = sha256(`${email} ${findNetwork(address)}`);
  return {
    account,
    address: `${account} from ${network}`,
    known: `${account} known ${network}`,
  };
};

const count = async ({ db, now }, emailHash, most) => {
  const { attempts } = await db
    .insertInto('signInAttempts')
    .values({
      emailHash,
      attempts: 1,
      expiresAt: now() + LOCK_MINUTES * MINUTE,
    })
    .onConflict(conflict =>
      conflict.column('emailHash').doUpdateSet(eb => ({
        attempts: eb('signInAttempts.attempts', '+', 1),
      })),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();
  if (attempts > most) {
    throw ruleError('too_many_attempts', { minutes: LOCK_MINUTES });
  }
};

// Counted before the password is tried, so attempts in parallel count too.
export const countAttempt = async (backend, email, address) => {
  const { db, now } = backend;
  const keys = listKeys(email, address);
  await db
    .deleteFrom('signInAttempts')
    .where('expiresAt', '<=', now())
    .execute();
  await count(backend, keys.address, FROM_ONE_ADDRESS);
  const known = await db
    .selectFrom('signInAttempts')
    .select('attempts')
    .where('emailHash', '=', keys.known)
    .executeTakeFirst();
  if (!known) {
    await count(backend, keys.account, FROM_NEW_ADDRESSES);
  }
};

export const noteSuccess = async ({ db, now }, email, address) => {
  const keys = listKeys(email, address);
  await db
    .deleteFrom('signInAttempts')
    .where('emailHash', '=', keys.address)
    .execute();
  await db
    .insertInto('signInAttempts')
    .values({
      emailHash: keys.known,
      attempts: 0,
      expiresAt: now() + KNOWN_FOR,
    })
    .onConflict(orUpdate(['emailHash'], ['expiresAt']))
    .execute();
};

export const forgetAttempts = (db, email) =>
  db
    .deleteFrom('signInAttempts')
    .where('emailHash', 'like', `${sha256(email)}%`)
    .execute();
