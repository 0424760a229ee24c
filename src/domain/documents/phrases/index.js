import { commonPhrases } from './common.js';
import { customerCopyPhrases } from './customerCopy.js';
import { damagePhrases } from './damage.js';
import { handOffPhrases } from './handOff.js';
import { inventoryPhrases } from './inventory.js';
import { itemDetailPhrases } from './itemDetails.js';
import { reviewPhrases } from './review.js';
import { signingPhrases } from './signing.js';

// All the fixed wording of a document. A row is `key: [English, Spanish]`, and
// `{name}` stands for a fact. A key that ends in `_one` serves a count of 1.
export const phraseTable = {
  ...commonPhrases,
  ...damagePhrases,
  ...inventoryPhrases,
  ...itemDetailPhrases,
  ...handOffPhrases,
  ...signingPhrases,
  ...reviewPhrases,
  ...customerCopyPhrases,
};

// In the order of the table's columns, each named in its own language.
export const languageNames = { en: 'English', es: 'Español' };

export const languages = Object.keys(languageNames);
