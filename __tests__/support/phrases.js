import { mapValues } from '../../src/domain/collections.js';
import { sayInEnglish } from '../../src/domain/documents/speaker.js';

// A snapshot, or a part of one, with each of its phrases put into English.
export const inEnglish = value => {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(inEnglish);
  }
  return value.say ? sayInEnglish(value) : mapValues(value, inEnglish);
};

export const readInEnglish = ({ snapshotText }) =>
  inEnglish(JSON.parse(snapshotText));
