import { createContext, useContext } from 'react';
import { getLocale, inLocale, t } from '../domain/language';
import { findLanguage } from '../domain/language/locales';

// Set around the pages of a guest, whose language may not be the app's.
export const GuestLanguageContext = createContext(null);

// Runs `work` in a language, and in the phone's own region.
export const inLanguage = (language, work) =>
  inLocale(language + getLocale().slice(2), work);

export const useShownLanguage = () =>
  useContext(GuestLanguageContext) ?? findLanguage(getLocale());

// The `t` of a component that a guest may see.
export const useTranslator = () => {
  const language = useContext(GuestLanguageContext);
  return language
    ? (text, parameters) => inLanguage(language, () => t(text, parameters))
    : t;
};
