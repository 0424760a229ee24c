import { sha256 } from 'js-sha256';

// Two offline phones that make the same record give it the same id.
export const derivedId = (...parts) => sha256(parts.join('/')).slice(0, 20);

export const checkIdOf = (handOffId, itemId, method) =>
  derivedId(method === 'bulk' ? 'bulk' : 'check', handOffId, itemId);
