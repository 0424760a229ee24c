import { isFound, isNewlyShort, itemTimeline } from '../index.js';
import { describeDamage } from '../../damage/index.js';
import { methodNames } from '../methodNames.js';
import { counted } from '../../plural.js';
import { capitalised } from '../../strings.js';

// The one thing that a cell or a row shows of its line.
export const stateOf = line => {
  if (line.result === null) {
    return line.expected ? 'unchecked' : 'lost';
  }
  if (line.result !== 'present') {
    return line.result;
  }
  if (isNewlyShort(line)) {
    return 'short';
  }
  return isFound(line) ? 'found' : 'present';
};

export const stateNames = {
  unchecked: 'Not checked',
  lost: 'Missing earlier',
  missing: 'Missing',
  damaged: 'New damage',
  short: 'Partly short',
  found: 'Found',
  present: 'Present',
};

export const pieceName = ({ name, quantity }) =>
  quantity > 1 ? `${name} ×${quantity}` : name;

const damageWords = damages =>
  damages
    .map(damage => describeDamage(damage).toLowerCase() || damage.note)
    .join('; ');

const shortageWords = ({ item, result, wasMissing, shortBy, shortBefore }) => {
  if (shortBy > 0) {
    return `${item.quantity - shortBy} of ${item.quantity} here`;
  }
  return result === null && !wasMissing && shortBefore > 0
    ? `${shortBefore} of ${item.quantity} short before`
    : null;
};

// "New damage: gouged: top edge · 3 of 4 here"
export const lineWords = line =>
  [
    line.findings.length > 0
      ? `${stateNames.damaged}: ${damageWords(line.findings)}`
      : stateNames[stateOf(line)],
    shortageWords(line),
  ]
    .filter(Boolean)
    .join(' · ');

// The steps of a piece's life at which damage was noted, before this hand-off.
export const earlierDamage = (job, handOff, itemId) =>
  itemTimeline(job, itemId)
    .map(step => ({
      ...step,
      label: step.kind === 'listed' ? 'At origin' : step.title,
      damages: step.damages.filter(damage => damage.handOffId !== handOff.id),
    }))
    .filter(step => step.damages.length > 0);

export const earlierDamageWords = steps =>
  steps.map(step => `${step.label}: ${damageWords(step.damages)}`).join(' · ');

export const progressOf = (handOff, { counts, listing }) =>
  handOff.followUp
    ? { done: counts.found, total: listing.length, verb: 'found' }
    : { done: counts.checked, total: counts.listed, verb: 'checked' };

export const progressWords = ({ done, total, verb }) =>
  `${done} of ${total} ${verb}`;

// "1 missing · 1 damaged"
export const exceptionWords = (handOff, { counts, extras }) => {
  const unmatched = extras.filter(extra => !extra.matchedItemId).length;
  return [
    [counts.missing, 'missing'],
    [counts.short, 'short'],
    [counts.damaged, 'damaged'],
    [handOff.followUp ? 0 : counts.found, 'found'],
    [unmatched, 'extra'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, word]) => counted(count, word, word))
    .join(' · ');
};

// What a signed hand-off says of a piece: "Present, scanned".
export const stepWords = ({ result, method, shortBy }, item) =>
  result === 'missing'
    ? stateNames.missing
    : capitalised(
        [
          shortBy > 0 ? `short by ${shortBy} of ${item.quantity}` : 'present',
          methodNames[method],
        ].join(', '),
      );
