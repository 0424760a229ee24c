import { createInstance } from 'i18next';
import { spellAsInBritain } from './british.js';
import { spanish } from './es/index.js';
import { findLanguage, isAmerican } from './locales.js';

// Text is written in American English where it is used, and that text is its
// key. Parameters go in braces, and are never translated.
const translator = createInstance();
translator.init({
  initAsync: false,
  lng: 'en',
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  resources: { es: { translation: spanish } },
  interpolation: { prefix: '{', suffix: '}', escapeValue: false },
});

// One for the whole program. A server leaves it alone, and uses `inLocale`.
let locale = 'en-US';
const plainTextsByLocale = {};

export const getLocale = () => locale;

export const setLocale = tag => {
  locale = tag;
};

// Runs `work`, which must not wait for anything, in another locale.
export const inLocale = (tag, work) => {
  const before = locale;
  locale = tag;
  try {
    return work();
  } finally {
    locale = before;
  }
};

const translate = (text, replace) =>
  translator.t(text, {
    lng: findLanguage(locale),
    defaultValue: isAmerican(locale) ? text : spellAsInBritain(text),
    replace,
  });

// The text in the user's language. Call it when the text is shown, never as a
// module loads.
export const t = (text, parameters) => {
  if (parameters) {
    return translate(text, parameters);
  }
  // Lists draw the same few texts thousands of times, on phones with no JIT.
  const known = (plainTextsByLocale[locale] ??= new Map());
  if (!known.has(text)) {
    known.set(text, translate(text, {}));
  }
  return known.get(text);
};

// For text that may or may not be one of the app's, such as a server's message.
export const translateKnown = text =>
  Object.hasOwn(spanish, text) ? t(text) : text;

// Both languages use the singular for exactly one.
export const plural = (count, one, many, parameters) =>
  t(count === 1 ? one : many, { count, ...parameters });

// Marks text in a table, which is passed to `t` when it is shown.
export const english = text => text;
