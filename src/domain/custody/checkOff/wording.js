import { translateItemName } from '../../catalog/translate.js';
import { translateDamage } from '../../damage/index.js';
import { english, plural, t } from '../../language/index.js';
import { capitalised } from '../../strings.js';
import { itemTimeline } from '../history.js';
import { isFound, isNewlyShort } from '../line.js';
import { readMarkAuthor } from '../marks.js';
import { methodNames } from '../methodNames.js';
import {
  crewName,
  describeGiver,
  partyName,
  describeReceiver,
  translateCrewName,
} from '../parties.js';
import { translatePlace } from '../places.js';

// The one thing that a cell or a row shows of its line.
export const findLineState = line => {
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
  unchecked: english('Not checked'),
  lost: english('Missing earlier'),
  missing: english('Missing'),
  damaged: english('New damage'),
  short: english('Partly short'),
  found: english('Found'),
  present: english('Present'),
  staying: english('Staying'),
  kept: english('Kept by the customer'),
  part: english('Part goes'),
  disputed: english('Marks disagree'),
};

export const stayReasonNames = {
  nextTruck: english('Next truck'),
  storage: english('Stays in storage'),
  kept: english('Kept by the customer'),
};

const describeStaying = (count, reason) =>
  ({
    nextTruck: t('{count} for the next truck', { count }),
    storage: t('{count} staying in storage', { count }),
    kept: t('{count} kept by the customer', { count }),
  })[reason];

export const describeItemName = ({ name, quantity }) =>
  translateItemName(name) + (quantity > 1 ? ` ×${quantity}` : '');

export const nameWithTag = item => `${item.tagLabel} ${describeItemName(item)}`;

const describeMissing = count => plural(count, '1 missing', '{count} missing');

const describeFound = count => plural(count, '1 found', '{count} found');

const describeExtras = count => t('{count} extra', { count });

// Leaves out what is counted as none.
const joinCounts = (separator, counts) =>
  counts
    .filter(([count]) => count > 0)
    .map(([count, describe]) => describe(count))
    .join(separator);

const damageWords = damages =>
  damages
    .map(damage => translateDamage(damage).toLowerCase() || damage.note)
    .join('; ');

const describeUnits = line => {
  const { result, due, handed, shortBefore, staying, stayReason } = line;
  const { quantity } = line.item;
  if (result === null || result === 'staying') {
    return [
      due > 0 &&
        due < quantity &&
        t('{count} of {quantity} due', { count: due, quantity }),
      shortBefore > 0 &&
        shortBefore < quantity &&
        t('{count} of {quantity} short before', {
          count: shortBefore,
          quantity,
        }),
    ];
  }
  return [
    handed > 0 &&
      handed < quantity &&
      t('{count} of {quantity} here', { count: handed, quantity }),
    staying > 0 && describeStaying(staying, stayReason),
  ];
};

// "New damage: gouged: top edge · 3 of 4 here · Vault 14"
export const lineWords = line => {
  const state = findLineState(line);
  let name = t(stateNames[state]);
  if (state === 'staying') {
    name = t(stayReasonNames[line.stayReason]);
  } else if (state === 'damaged' && line.findings.length > 0) {
    name = `${name}: ${damageWords(line.findings)}`;
  }
  return [
    name,
    ...describeUnits(line),
    translatePlace(line.handed > 0 ? line.place : line.fromPlace),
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
    handed > 0 && t('{count} here', { count: handed }),
    lost > 0 && describeMissing(lost),
    staying > 0 && describeStaying(staying, mark.stayReason),
  ];
  return {
    by: translateCrewName(crewName(job, readMarkAuthor(mark))),
    said:
      item.quantity > 1
        ? counts.filter(Boolean).join(', ')
        : (whole ? [whole] : [stateNames.present, methodNames[mark.method]])
            .map(word => t(word))
            .join(', '),
  };
};

// The steps of an item's life at which damage was noted, before this hand-off.
export const earlierDamage = (job, { item, findings }, handOff) =>
  itemTimeline(job, item.id, { lateFindings: [] })
    .map(step => ({
      ...step,
      label: step.kind === 'listed' ? t('At origin') : t(step.title),
      damages: step.damages.filter(
        ({ id, handOffId }) =>
          handOffId !== handOff.id && !findings.some(own => own.id === id),
      ),
    }))
    .filter(step => step.damages.length > 0);

export const earlierDamageWords = steps =>
  steps.map(step => `${step.label}: ${damageWords(step.damages)}`).join(' · ');

export const describeProgress = ({ counts, listing }) =>
  counts.listed > 0
    ? { done: counts.checked, total: counts.listed }
    : { done: counts.found, total: listing.length, isSearch: true };

export const progressWords = ({ done, total, isSearch }) =>
  isSearch
    ? t('{done} of {total} found', { done, total })
    : t('{done} of {total} checked', { done, total });

// "1 missing · 1 damaged"
export const exceptionWords = ({ counts, extras }) =>
  joinCounts(' · ', [
    [counts.disputed, count => t('{count} to settle', { count })],
    [counts.missing, describeMissing],
    [
      counts.short,
      count => plural(count, '1 short', '{items} short', { items: count }),
    ],
    [counts.damaged, count => plural(count, '1 damaged', '{count} damaged')],
    [counts.listed > 0 ? counts.found : 0, describeFound],
    [
      extras.filter(one => !one.matchedItemId && !one.staying).length,
      describeExtras,
    ],
    [counts.staying, count => plural(count, '1 staying', '{count} staying')],
    [counts.kept, count => t('{count} kept', { count })],
  ]);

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
    return t(stay ? stayReasonNames[stay.reason] : stateNames.missing);
  }
  const isCounted = quantity > 1 && (handed ?? 0) < quantity;
  const counts =
    step.quantity === undefined && !stay
      ? [
          (result === 'missing' && t('missing')) ||
            (shortBy > 0
              ? t('short by {count} of {quantity}', {
                  count: shortBy,
                  quantity,
                })
              : t('present')),
        ]
      : [
          handed > 0 &&
            (isCounted
              ? t('{count} of {quantity} handed over', {
                  count: handed,
                  quantity,
                })
              : t('present')),
          found > 0 && (quantity > 1 ? describeFound(found) : t('found')),
          lost > 0 && describeMissing(lost),
          stay && describeStaying(stay.count, stay.reason),
        ];
  return capitalised(
    [
      ...counts,
      result !== 'missing' && method && t(methodNames[method]),
      translatePlace(place),
    ]
      .filter(Boolean)
      .join(', '),
  );
};

const lateFindingNames = {
  missing: () => t('Marked missing'),
  short: ({ shortBy }) =>
    plural(shortBy, 'Marked 1 short', 'Marked {count} short'),
  staying: () => t('Marked as staying'),
  present: () => t('Marked present'),
  damage: damage => `${t(stateNames.damaged)}: ${damageWords([damage])}`,
  extra: ({ description }) => `${t('Extra piece')}: ${description}`,
};

export const describeLateFinding = ({ kind, record }) =>
  lateFindingNames[kind](record);

// A pull list as plain text, from what `listByPlace` gives. With `itemIds`,
// only those items.
export const writePullList = ({ shipment }, groups, itemIds) => {
  const isWanted = ({ item }) => !itemIds || itemIds.has(item.id);
  return [
    t('Pull list for {number}, {customer}', {
      number: shipment.number,
      customer: shipment.customerName,
    }),
    ...groups.flatMap(({ place, entries }) => {
      const rows = entries
        .filter(isWanted)
        .map(
          ({ item, count }) =>
            `${item.tagLabel}  ${describeItemName({ ...item, quantity: count })}`,
        );
      return rows.length > 0
        ? ['', translatePlace(place) || t('No vault'), ...rows]
        : [];
    }),
  ].join('\n');
};

// "12 checked, 1 missing or short, 1 extra", of a hand-off's leftovers.
export const describeCarryOver = ({ marks, extras }) => {
  const losses = marks.filter(
    mark => mark.result === 'missing' || mark.shortBy > (mark.shortBefore ?? 0),
  );
  return joinCounts(', ', [
    [
      new Set(marks.map(mark => mark.itemId)).size,
      count => plural(count, '1 checked', '{count} checked'),
    ],
    [losses.length, count => t('{count} missing or short', { count })],
    [extras.length, describeExtras],
  ]);
};

// "Maria Schmidt to Ben Okafor"
export const describeParties = (job, handOff) =>
  t('{from} to {to}', {
    from: partyName(describeGiver(job, handOff)),
    to: partyName(describeReceiver(handOff)),
  });
