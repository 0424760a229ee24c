// Browsers have no keystore; local storage is private to the page's origin.
const named = key => `secret:${key}`;

export const readSecret = async key => localStorage.getItem(named(key));

export const writeSecret = async (key, text) =>
  localStorage.setItem(named(key), text);

export const removeSecret = async key => localStorage.removeItem(named(key));
