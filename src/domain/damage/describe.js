import { capitalised } from '../strings.js';
import { conditionWords, locationNumbers } from './codes.js';

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

/** "Scratched, dented: top left front". The note is not included. */
export const describeDamage = ({ conditionCodes = [], locationCodes = [] }) => {
  const what = conditionCodes
    .map(code => conditionWords.get(code)?.toLowerCase() ?? code)
    .join(', ');
  return capitalised(joinPresent([what, locationCodes.join(' ')], ': '));
};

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
    ? describeDamage(damage)
    : capitalised(joinPresent([note, locationCodes.join(' ')], ': '));
};
