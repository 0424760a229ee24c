import { derivedId } from '../ids.js';

export const checkIdOf = (handOffId, itemId, method) =>
  derivedId(method === 'bulk' ? 'bulk' : 'check', handOffId, itemId);
