export const readDeviceLocale = () => navigator.language;

export const announceLocale = locale => {
  document.documentElement.lang = locale;
};
