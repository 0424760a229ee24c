import { sha256 } from 'js-sha256';

// Crockford's base 32: no I, L, O or U, so an id survives being read aloud,
// and no two ids differ only by case on a file system that ignores it.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

export const randomCode = length => {
  let code = '';
  for (const byte of globalThis.crypto.getRandomValues(
    new Uint8Array(length),
  )) {
    code += ALPHABET[byte % ALPHABET.length];
  }
  return code;
};

export const newId = () => randomCode(20);

// Two offline phones that make the same record give it the same id.
export const derivedId = (...parts) => sha256(parts.join('/')).slice(0, 20);
