import { inLocale } from '../../../src/domain/language/index.js';
import {
  chooseLocale,
  languageNames,
} from '../../../src/domain/language/locales.js';

// The language of the app that opened the page, or else the browser's first
// that we have. Browsers list theirs in order of preference.
const findPageLocale = ({ headers, query, body }) => {
  const tag = (headers['accept-language'] ?? '')
    .split(/[,; ]/)
    .find(one => Object.hasOwn(languageNames, one.split('-')[0]));
  return chooseLocale(tag ?? 'en-US', query?.language ?? body?.language);
};

export const inPageLocale = (reply, work) =>
  inLocale(findPageLocale(reply.request), work);
