import {
  translateContents,
  translateItemName,
  translateRoomName,
} from '../catalog/translate.js';
import { translatePlace } from '../custody/places.js';
import { inLocale } from '../language/index.js';
import { translateVoidReason } from '../tags/translate.js';

export const LONGEST_WORDING = 1000;

const translators = new Map([
  ['name', translateItemName],
  ['room', translateRoomName],
  ['contents', translateContents],
  ['place', translatePlace],
  ['reason', translateVoidReason],
]);

// Where a snapshot's `wording` keeps the translation.
export const nameStandardKey = (kind, text) => `${kind}:${text}`;

// A name may end in someone's own words, which `wording` cannot always hold.
export const translateStandard = (kind, text, language) => {
  const translation =
    inLocale(`${language}-US`, () => translators.get(kind)?.(text)) ?? text;
  return translation.length > LONGEST_WORDING || translation.includes('{')
    ? text
    : translation;
};
