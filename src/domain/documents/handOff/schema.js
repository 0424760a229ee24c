import * as v from 'valibot';
import { limits } from '../../limits.js';
import { id, instant } from '../../records/fields.js';
import { handOffFields, stayReason } from '../../records/schemas/handOffs.js';
import {
  anyPhrase,
  count,
  damageDetails,
  damages,
  mark,
  photos,
  phrases,
  rows,
  shape,
  text,
  texts,
} from '../schemaParts.js';

// These serve every version of the snapshot, so what is added is optional.

export const checkMethods = [
  'scanned',
  'tapped',
  'bulk',
  'inventoried',
  'matched',
];

// What both parties sign for, in a snapshot and in the signed record alike.
export const signedTerms = [
  'event',
  'followUp',
  'previousId',
  'fromParty',
  'fromUserId',
  'toKind',
  'toParty',
  'toCompany',
  'toUserId',
];

const units = v.pipe(count, v.minValue(1), v.maxValue(limits.quantity));

const unitsLeft = {
  quantity: units,
  shortBy: count,
  staying: units,
  stayReason,
  wasKept: mark,
};

const extras = rows(
  { id, description: anyPhrase },
  { matchedItemId: id, tag: text, withheld: mark },
);

const cell = v.variant('mark', [
  shape(
    {
      tag: text,
      mark: v.picklist(['present', 'damaged', 'missing']),
      itemId: id,
      method: v.picklist(checkMethods),
    },
    {
      ...unitsLeft,
      handed: units,
      found: units,
      lost: units,
      place: text,
      damageIds: v.array(id),
    },
  ),
  shape(
    {
      tag: text,
      mark: v.picklist([
        'void',
        'earlier',
        'unchecked',
        'staying',
        'kept',
        'before',
        'elsewhere',
      ]),
    },
    { itemId: id, ...unitsLeft },
  ),
]);

export const handOffSchema = shape(
  {
    id,
    event: handOffFields.event,
    followUp: v.boolean(),
    previousId: v.nullable(id),
    fromParty: handOffFields.fromParty,
    fromUserId: v.nullable(id),
    toKind: handOffFields.toKind,
    toParty: handOffFields.toParty,
    toCompany: text,
    toUserId: v.nullable(id),
    counts: v.record(text, count),
    reconciliation: anyPhrase,
    sheets: rows({ roll: anyPhrase, cells: v.array(cell) }),
    noted: rows({
      itemId: id,
      ...texts('tag', 'name', 'kind'),
      text: anyPhrase,
    }),
    extras,
  },
  {
    fromKind: handOffFields.toKind,
    fromCompany: text,
    storage: v.boolean(),
    // As far as its signers knew, it left nothing to deliver.
    isLast: v.boolean(),
    step: v.pipe(count, v.minValue(1)),
    whereabouts: rows({ ...phrases('where', 'tags'), count }),
    handedOver: rows(
      { itemId: id, ...texts('tag', 'name'), count, quantity: count },
      { fromPlace: text },
    ),
  },
);

const findings = rows(
  { itemId: id, ...texts('tag', 'name', 'room', 'custody') },
  {
    lastSeen: shape({ title: anyPhrase, by: text, at: instant }),
    origin: damages,
    photos,
    earlier: rows(
      { id, title: anyPhrase, custody: text, at: instant },
      damageDetails,
    ),
    finding: anyPhrase,
    findings: damages,
  },
);

// The hand-off's share of an exception report.
export const findingsEntries = {
  missing: findings,
  damaged: findings,
  extras,
  late: v.optional(
    rows(
      {
        id,
        ...texts('kind', 'name', 'custody', 'by'),
        ...phrases('onReceipt', 'finding'),
        at: instant,
      },
      { itemId: id, tag: text, findings: damages },
    ),
  ),
};

export const chainSchema = rows(
  {
    ...phrases('title', 'from', 'to'),
    at: instant,
  },
  { itemCount: count, unsigned: anyPhrase },
);
