// A locale is a language that the app has, and the region of its user: 'es-US'.

export const languageNames = { en: 'English', es: 'Español' };

const AMERICAN_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'PH'];

export const findLanguage = locale => locale.slice(0, 2);

export const isAmerican = locale => AMERICAN_REGIONS.includes(locale.slice(3));

// `tag` is a device's, such as 'es-MX', 'en_GB' or 'zh-Hans-US'. A `chosen`
// language outranks it.
export const chooseLocale = (tag, chosen) => {
  const [spoken, ...rest] = tag.split(/[-_]/);
  const language = [chosen, spoken.toLowerCase()].find(one =>
    Object.keys(languageNames).includes(one),
  );
  const region = rest.find(part => /^([A-Z]{2}|\d{3})$/.test(part));
  return `${language ?? 'en'}-${region ?? 'US'}`;
};
