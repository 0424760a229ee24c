const named = key => `setting:${key}`;

export const readSetting = async key =>
  JSON.parse(localStorage.getItem(named(key)));

export const writeSetting = async (key, value) =>
  localStorage.setItem(named(key), JSON.stringify(value ?? null));

export const removeSetting = async key => localStorage.removeItem(named(key));
