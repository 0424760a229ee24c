export const readDeviceLocale = () =>
  Intl.DateTimeFormat().resolvedOptions().locale;

// A phone's screen reader follows the system, and needs no telling.
export const announceLocale = () => {};
