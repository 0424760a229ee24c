import { compact, wordsOf } from '../words.js';
import { compareText } from '../strings.js';

// The loads that hold every word of the query, latest pickup first.
export const matchingLoads = (loads, query) => {
  const words = wordsOf(query);
  const matches = ({ loadNumber, origin, destination }) => {
    const text = compact(`${loadNumber} ${origin} ${destination}`);
    return words.every(word => text.includes(word));
  };
  const dateOf = load => load.pickupDate ?? '';
  return loads
    .filter(load => words.length === 0 || matches(load))
    .sort((a, b) => compareText(dateOf(b), dateOf(a)));
};
