import * as v from 'valibot';
import { mapValues } from '../collections.js';
import { checkFields, extraFields, handOffFields } from './schemas/handOffs.js';
import { damageFields, itemFields, photoFields } from './schemas/items.js';
import { customerLinkFields } from './schemas/customerLinks.js';
import { customerReportFields } from './schemas/customerReports.js';
import { dismissalFields } from './schemas/dismissals.js';
import { shipmentFields } from './schemas/shipments.js';
import { ruleError } from '../errors/index.js';
import { rollFields, voidFields } from './schemas/tags.js';

// Every phone holds these for the whole organisation.
export const directoryTypes = [
  'organisations',
  'crew',
  'shipments',
  'tagRolls',
  'loadLinks',
];

// A phone holds these only for the shipments that it has downloaded.
export const contentTypes = [
  'items',
  'tagVoids',
  'damages',
  'photos',
  'handOffs',
  'checks',
  'extras',
  'documents',
  'signatures',
  'dismissals',
  'customerReports',
  'customerLinks',
];

export const recordTypes = [...directoryTypes, ...contentTypes];

export const isContentType = type => contentTypes.includes(type);

export const recordKey = (type, id) => `${type}/${id}`;

export const findShipmentId = (type, record) =>
  (type === 'shipments' ? record.id : record.shipmentId) ?? null;

// The fields that a phone may write. All others follow from these.
export const writableFields = {
  shipments: shipmentFields,
  tagRolls: rollFields,
  items: itemFields,
  tagVoids: voidFields,
  damages: damageFields,
  photos: photoFields,
  handOffs: handOffFields,
  checks: checkFields,
  extras: extraFields,
  dismissals: dismissalFields,
  customerReports: customerReportFields,
  customerLinks: customerLinkFields,
};

// What each field is when a new record leaves it out. Keeping an object of this
// shape also stops V8 from making valibot's output a slow hash table.
export const defaultFields = mapValues(writableFields, fields =>
  mapValues(fields, rule => v.getDefault(rule)),
);

const explainKey = issue =>
  issue.expected === 'never'
    ? `${issue.received} cannot be written`
    : `${issue.expected} is missing`;

// A default needs no checking, and most of a new item's fields are defaults.
const uncheckedIfAbsent = rule =>
  v.getDefault(rule) === undefined ? rule : v.exactOptional(rule);

const schemas = mapValues(writableFields, fields => ({
  whole: v.strictObject(mapValues(fields, uncheckedIfAbsent), explainKey),
  part: v.partial(v.strictObject(fields, explainKey)),
}));

export const parseOrThrow = (schema, input) => {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw ruleError('invalid_field', {
      reason: issue.message,
      field: v.getDotPath(issue),
    });
  }
  return result.output;
};

// A new record's fields, with the defaults filled in.
export const parseNewFields = (type, fields) => ({
  ...defaultFields[type],
  ...parseOrThrow(schemas[type].whole, fields),
});

export const parseChangedFields = (type, fields) =>
  parseOrThrow(schemas[type].part, fields);
