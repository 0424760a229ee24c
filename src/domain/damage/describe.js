import { getLocale, inLocale } from '../language/index.js';
import { findLanguage } from '../language/locales.js';
import { capitalised } from '../strings.js';
import { conditionWords, locationNumbers } from './codes.js';
import { spanishConditions, spanishLocations } from './spanishNames.js';

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

const isSpanish = () => findLanguage(getLocale()) === 'es';

export const translateCondition = code =>
  (isSpanish() ? spanishConditions[code] : conditionWords.get(code)) ?? code;

export const translateLocation = word =>
  (isSpanish() && spanishLocations[word]) || word;

const translateLocations = words =>
  words.map(translateLocation).join(isSpanish() ? ', ' : ' ');

/** "Scratched, dented: top left front", in the app's language. The note is not included. */
export const translateDamage = ({
  conditionCodes = [],
  locationCodes = [],
}) => {
  const what = conditionCodes.map(translateCondition).join(', ').toLowerCase();
  return capitalised(
    joinPresent([what, translateLocations(locationCodes)], ': '),
  );
};

/** The same in English, for what is stored. */
export const describeDamage = damage =>
  inLocale('en-US', () => translateDamage(damage));

/** "SC, D 10, 5, 4", as on a paper inventory. */
export const damageShorthand = ({ conditionCodes = [], locationCodes = [] }) =>
  joinPresent(
    [
      conditionCodes.join(', '),
      locationCodes.map(word => locationNumbers.get(word) ?? word).join(', '),
    ],
    ' ',
  );

/** One line for a list. A fault with no code is in the note: "Hole: rear". */
export const summariseDamage = damage => {
  const { conditionCodes = [], locationCodes = [], note = '' } = damage;
  return conditionCodes.length > 0
    ? translateDamage(damage)
    : capitalised(joinPresent([note, translateLocations(locationCodes)], ': '));
};
