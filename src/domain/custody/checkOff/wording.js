import { describeDamage } from '../../damage/index.js';
import { capitalised } from '../../strings.js';
import { itemTimeline } from '../history.js';
import { isFound, isNewlyShort } from '../line.js';
import { readMarkAuthor } from '../marks.js';
import { methodNames } from '../methodNames.js';
import { crewName, giverOf, partyName, receiverOf } from '../parties.js';

// The one thing that a cell or a row shows of its line.
export const stateOf = line => {
  if (line.isDisputed) {
    return 'disputed';
  }
  if (line.result === null) {
    return line.expected ? 'unchecked' : 'lost';
  }
  if (line.result === 'staying' && line.stayReason === 'kept') {
    return 'kept';
  }
  if (line.result !== 'present') {
    return line.result;
  }
  if (isNewlyShort(line)) {
    return 'short';
  }
  if (line.staying > 0) {
    return 'part';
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
  staying: 'Staying',
  kept: 'Kept by the customer',
  part: 'Part goes',
  disputed: 'Marks disagree',
};

export const stayReasonNames = {
  nextTruck: 'Next truck',
  storage: 'Stays in storage',
  kept: 'Kept by the customer',
};

const describeStaying = (count, reason) =>
  ({
    nextTruck: `${count} for the next truck`,
    storage: `${count} staying in storage`,
    kept: `${count} kept by the customer`,
  })[reason];

export const pieceName = ({ name, quantity }) =>
  quantity > 1 ? `${name} ×${quantity}` : name;

const damageWords = damages =>
  damages
    .map(damage => describeDamage(damage).toLowerCase() || damage.note)
    .join('; ');

const describeUnits = line => {
  const { item, result, due, handed, shortBefore, staying, stayReason } = line;
  if (result === null || result === 'staying') {
    return [
      due > 0 && due < item.quantity && `${due} of ${item.quantity} due`,
      shortBefore > 0 &&
        shortBefore < item.quantity &&
        `${shortBefore} of ${item.quantity} short before`,
    ];
  }
  return [
    handed > 0 &&
      handed < item.quantity &&
      `${handed} of ${item.quantity} here`,
    staying > 0 && describeStaying(staying, stayReason),
  ];
};

// "New damage: gouged: top edge · 3 of 4 here · Vault 14"
export const lineWords = line => {
  const state = stateOf(line);
  let name = stateNames[state];
  if (state === 'staying') {
    name = stayReasonNames[line.stayReason];
  } else if (state === 'damaged' && line.findings.length > 0) {
    name = `${name}: ${damageWords(line.findings)}`;
  }
  return [
    name,
    ...describeUnits(line),
    line.handed > 0 ? line.place : line.fromPlace,
  ]
    .filter(Boolean)
    .join(' · ');
};

// One side of a disagreement: `{ by: 'Ana Ruiz', said: '3 here, 1 missing' }`.
export const describeWord = (
  job,
  { item },
  { mark, handed, lost, staying },
) => {
  const whole = {
    staying: stayReasonNames[mark.stayReason],
    missing: stateNames.missing,
  }[mark.result];
  const counts = [
    handed > 0 && `${handed} here`,
    lost > 0 && `${lost} missing`,
    staying > 0 && describeStaying(staying, mark.stayReason),
  ];
  return {
    by: crewName(job, readMarkAuthor(mark)),
    said:
      item.quantity > 1
        ? counts.filter(Boolean).join(', ')
        : (whole ?? `${stateNames.present}, ${methodNames[mark.method]}`),
  };
};

// The steps of an item's life at which damage was noted, before this hand-off.
export const earlierDamage = (job, { item, findings }, handOff) =>
  itemTimeline(job, item.id, { lateFindings: [] })
    .map(step => ({
      ...step,
      label: step.kind === 'listed' ? 'At origin' : step.title,
      damages: step.damages.filter(
        ({ id, handOffId }) =>
          handOffId !== handOff.id && !findings.some(own => own.id === id),
      ),
    }))
    .filter(step => step.damages.length > 0);

export const earlierDamageWords = steps =>
  steps.map(step => `${step.label}: ${damageWords(step.damages)}`).join(' · ');

export const progressOf = ({ counts, listing }) =>
  counts.listed > 0
    ? { done: counts.checked, total: counts.listed, verb: 'checked' }
    : { done: counts.found, total: listing.length, verb: 'found' };

export const progressWords = ({ done, total, verb }) =>
  `${done} of ${total} ${verb}`;

// "1 missing · 1 damaged"
export const exceptionWords = ({ counts, extras }) =>
  [
    [counts.disputed, 'to settle'],
    [counts.missing, 'missing'],
    [counts.short, 'short'],
    [counts.damaged, 'damaged'],
    [counts.listed > 0 ? counts.found : 0, 'found'],
    [extras.filter(one => !one.matchedItemId && !one.staying).length, 'extra'],
    [counts.staying, 'staying'],
    [counts.kept, 'kept'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, word]) => `${count} ${word}`)
    .join(' · ');

// What a hand-off's receipt says of an item: "Present, scanned".
export const stepWords = (step, item) => {
  const { result, method, shortBy, handed, found, lost, stay, place } = step;
  const quantity = step.quantity ?? item.quantity;
  if (
    quantity === 1 &&
    !handed &&
    result !== 'present' &&
    result !== 'damaged'
  ) {
    return stay ? stayReasonNames[stay.reason] : stateNames.missing;
  }
  const isCounted = quantity > 1 && (handed ?? 0) < quantity;
  const counts =
    step.quantity === undefined && !stay
      ? [
          (result === 'missing' && 'missing') ||
            (shortBy > 0 ? `short by ${shortBy} of ${quantity}` : 'present'),
        ]
      : [
          handed > 0 &&
            (isCounted ? `${handed} of ${quantity} handed over` : 'present'),
          found > 0 && (quantity > 1 ? `${found} found` : 'found'),
          lost > 0 && `${lost} missing`,
          stay && describeStaying(stay.count, stay.reason),
        ];
  return capitalised(
    [...counts, result !== 'missing' && methodNames[method], place]
      .filter(Boolean)
      .join(', '),
  );
};

const lateFindingNames = {
  missing: () => 'Marked missing',
  short: ({ shortBy }) => `Marked ${shortBy} short`,
  staying: () => 'Marked as staying',
  present: () => 'Marked present',
  damage: damage => `New damage: ${damageWords([damage])}`,
  extra: ({ description }) => `Extra piece: ${description}`,
};

export const describeLateFinding = ({ kind, record }) =>
  lateFindingNames[kind](record);

// A pull list as plain text, from what `listByPlace` gives. With `itemIds`,
// only those items.
export const writePullList = ({ shipment }, groups, itemIds) => {
  const isWanted = ({ item }) => !itemIds || itemIds.has(item.id);
  return [
    `Pull list for ${shipment.number}, ${shipment.customerName}`,
    ...groups.flatMap(({ place, entries }) => {
      const rows = entries
        .filter(isWanted)
        .map(
          ({ item, count }) =>
            `${item.tagLabel}  ${pieceName({ ...item, quantity: count })}`,
        );
      return rows.length > 0 ? ['', place || 'No vault', ...rows] : [];
    }),
  ].join('\n');
};

// "12 checked, 1 missing or short, 1 extra", of a hand-off's leftovers.
export const describeCarryOver = ({ marks, extras }) => {
  const losses = marks.filter(
    mark => mark.result === 'missing' || mark.shortBy > (mark.shortBefore ?? 0),
  );
  return [
    [new Set(marks.map(mark => mark.itemId)).size, 'checked'],
    [losses.length, 'missing or short'],
    [extras.length, 'extra'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, words]) => `${count} ${words}`)
    .join(', ');
};

// "Maria Schmidt to Ben Okafor"
export const describeParties = (job, handOff) =>
  `${partyName(giverOf(job, handOff))} to ${partyName(receiverOf(handOff))}`;
