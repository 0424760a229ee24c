import * as v from 'valibot';
import { handOffFields } from '../records/schemas/handOffs.js';
import { limits } from '../limits.js';
import { calendarDate, hexHash, id, instant } from '../records/fields.js';
import { kindNames, methodNames, roleNames } from './wording.js';

export const FORMAT = 'moving-inventory';
export const VERSION = 1;

const text = v.string();
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const mark = v.literal(true);
const oneOf = names => v.picklist(Object.keys(names));
const texts = (...names) => Object.fromEntries(names.map(name => [name, text]));
const shape = (required, optional = {}) =>
  v.strictObject({
    ...required,
    ...v.partial(v.object(optional)).entries,
  });
const rows = (required, optional) => v.array(shape(required, optional));

const photos = rows({ id, hash: hexHash, takenAt: instant, source: text });
const damageDetails = { ...texts('codes', 'words', 'note'), photos };
const damages = rows({ id }, damageDetails);

const line = shape(
  { id, ...texts('tag', 'name', 'room') },
  {
    ...texts('formerTags', 'contents', 'makeModel', 'serial', 'part', 'notes'),
    quantity: count,
    ownerPacked: mark,
    carton: mark,
    highValue: mark,
    damages,
    photos,
  },
);

const inventory = shape({
  lines: v.array(v.union([line, shape(texts('tag', 'voided'))])),
  rolls: rows({
    ...texts('name', 'first', 'last', 'unaccounted'),
    used: count,
    voided: count,
  }),
});

const extras = rows(
  { id, description: text },
  { matchedItemId: id, tag: text, withheld: mark },
);

const cell = v.variant('mark', [
  shape(
    {
      tag: text,
      mark: v.picklist(['present', 'damaged', 'missing']),
      itemId: id,
      method: oneOf(methodNames),
    },
    { shortBy: count, damageIds: v.array(id) },
  ),
  shape(
    { tag: text, mark: v.picklist(['void', 'earlier', 'unchecked']) },
    { itemId: id },
  ),
]);

const handOff = shape({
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
  reconciliation: text,
  sheets: rows({ roll: text, cells: v.array(cell) }),
  noted: rows({ itemId: id, ...texts('tag', 'name', 'kind', 'text') }),
  extras,
});

const findings = rows(
  { itemId: id, ...texts('tag', 'name', 'room', 'custody') },
  {
    lastSeen: shape({ ...texts('title', 'by'), at: instant }),
    origin: damages,
    photos,
    earlier: rows(
      { id, ...texts('title', 'custody'), at: instant },
      damageDetails,
    ),
    finding: text,
    findings: damages,
  },
);

const exceptions = shape({
  missing: findings,
  damaged: findings,
  extras,
  changes: rows({
    itemId: id,
    ...texts('tag', 'name'),
    kind: v.picklist(['added', 'edited', 'removed']),
    differences: rows(
      { ...texts('label', 'before', 'after', 'by'), at: instant },
      { photos },
    ),
    line: v.nullable(line),
  }),
});

const codes = v.array(v.strictTuple([text, text]));

export const snapshotSchema = shape(
  {
    format: v.literal(FORMAT),
    version: v.literal(VERSION, `Only version ${VERSION} is known`),
    documentId: id,
    sittingId: id,
    handOffId: v.nullable(id),
    kind: oneOf(kindNames),
    title: v.pipe(text, v.maxLength(limits.name)),
    sequence: count,
    preparedAt: instant,
    carrier: shape(texts('name', 'dotNumber')),
    shipment: shape({
      id,
      barcode: v.pipe(text, v.maxLength(limits.barcode)),
      ...texts('number', 'reference', 'customerName'),
      ...texts('originAddress', 'destAddress'),
      moveDate: calendarDate,
      training: v.boolean(),
    }),
    signers: rows({
      side: v.picklist(['receiving', 'giving', 'crew']),
      role: oneOf(roleNames),
      ...texts('label', 'name', 'company'),
    }),
    signedTogether: v.array(text),
    remarks: rows(texts('side', 'by', 'text'), { itemId: id, tag: text }),
    statement: text,
    consent: shape({ statement: text, details: v.array(text) }),
  },
  {
    inventory,
    handOff,
    exceptions,
    chain: rows({ ...texts('title', 'from', 'to'), at: instant }),
    legend: shape({ conditions: codes, locations: codes, other: codes }),
    refusal: shape({
      ...texts('name', 'company', 'label', 'note'),
      reason: v.picklist(['refused', 'absent']),
    }),
  },
);
