import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

export const newSecret = () => randomBytes(32).toString('base64url');

export const sha256 = (value, encoding = 'hex') =>
  createHash('sha256').update(value).digest(encoding);

const COST = { N: 2 ** 15, r: 8, p: 3 };

// Node has four threads for hashing and files together. Guesses get two.
const inTurn = pLimit(2);

const stretch = (password, salt, cost) =>
  inTurn(promisify(scrypt), password.normalize('NFKC'), salt, 32, {
    ...cost,
    maxmem: 256 * cost.N * cost.r,
  });

// The cost is kept with the hash, so it can rise without locking anyone out.
export const hashPassword = async password => {
  const salt = newSecret();
  const key = await stretch(password, salt, COST);
  return JSON.stringify({ cost: COST, salt, key: key.toString('base64url') });
};

// With no hash it takes as long to say no, so that time tells nothing.
export const passwordMatches = async (password, hash) => {
  const { cost, salt, key } = hash
    ? JSON.parse(hash)
    : { cost: COST, salt: '' };
  const tried = await stretch(password, salt, cost);
  return Boolean(key) && timingSafeEqual(tried, Buffer.from(key, 'base64url'));
};
