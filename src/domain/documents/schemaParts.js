import * as v from 'valibot';
import { hexHash, id, instant } from '../records/fields.js';

// What the schemas of a snapshot's parts are made of.

export const text = v.string();
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const mark = v.literal(true);

const DEEPEST_PHRASE = 12;

const isPhrase = (value, depth) => {
  if (typeof value !== 'object') {
    return typeof value === 'string' || typeof value === 'number';
  }
  return (
    depth < DEEPEST_PHRASE &&
    (Array.isArray(value) || typeof value?.say === 'string') &&
    Object.values(value).every(part => isPhrase(part, depth + 1))
  );
};

export const anyPhrase = v.custom(
  value => isPhrase(value, 0),
  'Expected text or a phrase',
);

const allAs =
  schema =>
  (...names) =>
    Object.fromEntries(names.map(name => [name, schema]));

export const texts = allAs(text);
export const phrases = allAs(anyPhrase);

export const shape = (required, optional = {}) =>
  v.strictObject({
    ...required,
    ...v.partial(v.object(optional)).entries,
  });

export const rows = (required, optional) => v.array(shape(required, optional));

export const photos = rows({
  id,
  hash: hexHash,
  takenAt: instant,
  source: text,
});

// Version 1 lacks the two lists.
export const damageDetails = {
  ...texts('codes', 'words', 'note'),
  conditionCodes: v.array(text),
  locationCodes: v.array(text),
  photos,
};

export const damages = rows({ id }, damageDetails);
