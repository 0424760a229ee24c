import { ruleError } from '../errors/index.js';
import { fold } from '../words.js';
import { asItemName } from './phrase.js';

const WHOLE_DOLLARS = /^\$?\s*([1-9]\d{0,7}|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/;
const MOST_DOLLARS = 99999999;

// "$1,200" gives 1200, and no text gives null.
export const parseDollars = typed => {
  const text = typed.trim();
  if (text === '') {
    return null;
  }
  const digits = text.length < 20 && WHOLE_DOLLARS.exec(text)?.[1];
  const amount = digits && Number(digits.replace(/,/g, ''));
  if (!amount || amount > MOST_DOLLARS) {
    throw ruleError('declared_value_unreadable');
  }
  return amount;
};

// The customer's word at the review: the article is of high value, and worth this.
// With null, it is not of high value after all.
export const buildDeclarationEdits = (itemId, typed) => [
  {
    type: 'items',
    id: itemId,
    fields:
      typed === null
        ? { highValue: false, declaredValue: null }
        : { highValue: true, declaredValue: parseDollars(typed) },
  },
];

const MOST_CHOICES = 5;

// The lines not yet declared whose tag or name holds what was typed. `say` gives
// a name as the reader sees it.
export const findUndeclaredLines = (lines, typed, say) => {
  const wanted = fold(typed.trim());
  const undeclared = lines.filter(line => line.id && !line.highValue);
  const hasTag = line => fold(line.tag) === wanted;
  return [
    ...undeclared.filter(hasTag),
    ...undeclared.filter(
      line =>
        !hasTag(line) && fold(say(asItemName(line.name))).includes(wanted),
    ),
  ].slice(0, MOST_CHOICES);
};
