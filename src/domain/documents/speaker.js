import moment from 'moment';
import { MINUTE } from '../durations.js';
import { formatNumber } from '../language/formats.js';
import { getLocale } from '../language/index.js';
import { findLanguage } from '../language/locales.js';
import { capitalised, twoDigits } from '../strings.js';
import { inEnglish } from './inEnglish.js';
import { phrase } from './phrase.js';
import { languages, phraseTable } from './phrases/index.js';
import { nameStandardKey, translateStandard } from './standardWords.js';

const LONGEST_WORD = 60;

const own = (object, key) =>
  object && Object.prototype.hasOwnProperty.call(object, key)
    ? object[key]
    : undefined;

const asList = value => (Array.isArray(value) ? value : []);

const nameZone = offset =>
  offset === 0
    ? 'UTC'
    : `UTC${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(Math.abs(offset) / 60))}:${twoDigits(Math.abs(offset) % 60)}`;

// Gives the function that puts a phrase into words. The `wording` that a
// snapshot was signed with outranks today's table. Times are given at
// `utcOffset`, whatever zone this program is in. `onWording` hears of each key,
// and `onStandard` of each stored name.
export const createSpeaker = ({
  language = 'en',
  wording,
  utcOffset = 0,
  onWording,
  onStandard,
} = {}) => {
  const column = languages.indexOf(language);
  const signed = own(wording, language);
  const templates = new Map();

  // Text and the names of facts by turns, or null for an unknown key.
  const findTemplate = key => {
    if (!templates.has(key)) {
      const row = own(phraseTable, key);
      const text = own(signed, key) ?? row?.[column] ?? row?.[0];
      templates.set(key, text?.split(/\{(\w+)\}/) ?? null);
      if (row) {
        onWording?.(key);
      }
    }
    return templates.get(key);
  };
  const findWord = (kind, code) =>
    findTemplate(`${kind}.${say(code)}`)?.[0].slice(0, LONGEST_WORD) ??
    say(code);

  const nameDay = day =>
    phrase('day', {
      day: day.date(),
      month: findTemplate('months')[0].split(' ')[day.month()],
      year: day.year(),
    });

  const sayDamage = ({ conditionCodes, locationCodes }, separator) =>
    [
      asList(conditionCodes)
        .map(code => findWord('condition', code).toLowerCase())
        .join(', '),
      asList(locationCodes)
        .map(code => findWord('location', code))
        .join(findTemplate('betweenLocations')[0].slice(0, 3)),
    ]
      .filter(Boolean)
      .join(separator);

  // A house has a few dozen kinds of damage, on thousands of lines.
  const damages = new Map();
  const recallDamage = facts => {
    const key = JSON.stringify(facts);
    if (!damages.has(key)) {
      damages.set(key, capitalised(sayDamage(facts, ': ')));
    }
    return damages.get(key);
  };

  // A signed document translates only what it did when it was signed.
  const sayStandard = ({ kind, text: stored }) => {
    const text = say(stored);
    onStandard?.(kind, text);
    if (column === 0) {
      return text;
    }
    return wording
      ? (own(signed, nameStandardKey(kind, text)) ?? text)
      : translateStandard(kind, text, language);
  };

  const forms = new Map(
    Object.entries({
      joined: ({ separator, parts }) =>
        asList(parts).map(say).join(say(separator).slice(0, 3)),
      lowerCase: ({ text }) => say(text).toLowerCase(),
      upperCase: ({ text }) => say(text).toUpperCase(),
      date: ({ on }) => say(nameDay(moment.utc(Date.parse(say(on))))),
      time: ({ at, offset = utcOffset }) => {
        const local = moment.utc(Date.parse(say(at)) + offset * MINUTE);
        const hours = local.hours();
        return say(
          phrase('dayAndTime', {
            day: nameDay(local),
            hourOf12: hours % 12 || 12,
            hourOf24: twoDigits(hours),
            minutes: twoDigits(local.minutes()),
            half: phrase(hours < 12 ? 'beforeNoon' : 'afterNoon'),
            zone: nameZone(offset),
          }),
        );
      },
      dollars: ({ amount }) =>
        `$${inEnglish(() => formatNumber(Number(say(amount).slice(0, 20))))}`,
      standard: sayStandard,
      damage: recallDamage,
      damageInSentence: facts => sayDamage(facts, ', '),
    }),
  );

  const say = text => {
    if (typeof text === 'string') {
      return text;
    }
    if (typeof text !== 'object' || text === null) {
      return String(text ?? '');
    }
    if (Array.isArray(text)) {
      return text.map(say).join(', ');
    }
    const form = forms.get(text.say);
    if (form) {
      return form(text);
    }
    const template =
      (text.count === 1 && findTemplate(`${text.say}_one`)) ||
      findTemplate(text.say);
    if (!template) {
      return text.say;
    }
    let words = template[0];
    for (let at = 1; at < template.length; at += 2) {
      words += say(own(text, template[at])) + template[at + 1];
    }
    return words.trim();
  };

  return say;
};

const speakers = Object.fromEntries(
  languages.map(language => [language, createSpeaker({ language })]),
);

export const sayInEnglish = speakers.en;

export const getAppLanguage = () => findLanguage(getLocale());

// For the crew's own screens. Nothing that is stored may come from this.
export const sayInAppLanguage = text => speakers[getAppLanguage()](text);
