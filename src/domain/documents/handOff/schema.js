import * as v from 'valibot';
import { id, instant } from '../../records/fields.js';
import { handOffFields } from '../../records/schemas/handOffs.js';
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
    { shortBy: count, damageIds: v.array(id) },
  ),
  shape(
    { tag: text, mark: v.picklist(['void', 'earlier', 'unchecked']) },
    { itemId: id },
  ),
]);

export const handOffSchema = shape({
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
  noted: rows({ itemId: id, ...texts('tag', 'name', 'kind'), text: anyPhrase }),
  extras,
});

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
export const findingsEntries = { missing: findings, damaged: findings, extras };

export const chainSchema = rows({
  ...phrases('title', 'from', 'to'),
  at: instant,
});
