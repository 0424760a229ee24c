import { t } from '../language/index.js';
import { compact, listWords } from '../words.js';
import { compareText } from '../strings.js';

// The loads that hold every word of the query, latest pickup first.
export const matchingLoads = (loads, query) => {
  const words = listWords(query);
  const matches = ({ loadNumber, origin, destination }) => {
    const text = compact(`${loadNumber} ${origin} ${destination}`);
    return words.every(word => text.includes(word));
  };
  const findPickupDate = load => load.pickupDate ?? '';
  return loads
    .filter(load => words.length === 0 || matches(load))
    .sort((a, b) => compareText(findPickupDate(b), findPickupDate(a)));
};

// What is wrong with a link, as `{ label, message }`; undefined when it is sound.
export const describeLinkTrouble = link => {
  if (!link || link.deleted || link.state === 'linked') {
    return undefined;
  }
  const { loadNumber, state, withdrawn } = link;
  if (withdrawn) {
    return {
      label: t('Withdrawn'),
      message: t(
        'Load {loadNumber} was withdrawn. Unlink it, or choose another.',
        { loadNumber },
      ),
    };
  }
  return state === 'error'
    ? {
        label: t('Rejected'),
        message: t(
          'The load app rejected this link to load {loadNumber}. Ask your office, then link it again.',
          { loadNumber },
        ),
      }
    : {
        label: t('Stale'),
        message: t(
          'Load {loadNumber} has changed. Check its route and date, then link it again.',
          { loadNumber },
        ),
      };
};

// "LD-5521", or "LD-5521 (Withdrawn)".
export const describeLinkedLoad = ({ loadNumber }, link) => {
  const trouble = describeLinkTrouble(link);
  return trouble ? `${loadNumber} (${trouble.label})` : loadNumber;
};
