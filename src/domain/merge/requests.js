import * as v from 'valibot';
import { limits } from '../limits.js';
import { id, instant, isId, wholeNumber } from '../records/fields.js';
import {
  contentTypes,
  directoryTypes,
  recordTypes,
  writableFields,
} from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { partnerFields } from './cities.js';

export const changeTypes = [...Object.keys(writableFields), 'sittings'];

const listUpTo = (schema, most) => v.pipe(v.array(schema), v.maxLength(most));
const versionIds = listUpTo(id, limits.editsPerList);
const members = listUpTo(
  v.pipe(v.string(), v.maxLength(limits.name)),
  limits.editsPerList,
);

// What a change's author had seen. A change that makes a record has no
// `versions`, and one with no `seen` at all replaces whatever is older.
const seenSchema = v.object({
  // By field, the versions that the change replaces.
  versions: v.optional(v.record(v.string(), versionIds)),
  // By field, the members that a set had.
  members: v.optional(v.record(v.string(), members)),
  // For a deletion, the records and edits under the deleted record.
  work: v.optional(listUpTo(id, limits.idsSeen)),
  // The renames of the rooms that the change names.
  renames: v.optional(versionIds),
  // By address, the corrected city that went with it, and by city the address.
  beside: v.optional(
    v.record(
      v.picklist(Object.keys(partnerFields)),
      v.pipe(v.string(), v.maxLength(limits.address)),
    ),
  ),
  // The change only carries out a room's rename.
  follows: v.optional(v.boolean()),
});

export const changeSchema = v.object(
  {
    id,
    type: v.picklist(changeTypes, 'No such type can be written'),
    recordId: id,
    updatedAt: instant,
    seen: v.optional(seenSchema),
    fields: v.pipe(
      v.any(),
      v.check(
        value =>
          typeof value === 'object' && value !== null && !Array.isArray(value),
        'The fields must be an object',
      ),
    ),
  },
  'This is missing',
);

// Only the ids are checked here. One bad change must not block the others.
export const changesSchema = v.pipe(
  v.array(v.any(), 'The changes must be a list'),
  v.maxLength(
    limits.changesPerPush,
    `Send at most ${limits.changesPerPush} changes at once`,
  ),
  v.check(
    changes => changes.every(change => isId(change?.id)),
    'Every change needs an id of 1 to 64 letters, digits, - or _',
  ),
);

// What shows who made the changes that the sender only carries.
export const proofsSchema = v.optional(
  v.pipe(
    v.array(
      v.object({
        certificate: v.string(),
        batch: v.string(),
        receivedAt: v.optional(v.number()),
      }),
    ),
    v.maxLength(limits.proofsPerPush),
  ),
);

export const pushSchema = v.object({
  changes: changesSchema,
  proofs: proofsSchema,
  epoch: v.nullish(v.string()),
  omitMade: v.optional(v.boolean()),
});

export const sinceSchema = v.optional(
  v.pipe(
    v.string(),
    v.regex(/^\d{1,16}$/, 'This must be a number that the server gave out'),
    v.transform(Number),
  ),
  '0',
);

export const pullSchema = v.pipe(
  v.object({
    since: sinceSchema,
    scope: v.optional(v.literal('directory', 'The only scope is directory')),
    shipment: v.optional(id),
    limit: v.optional(
      v.pipe(
        v.string(),
        v.transform(Number),
        wholeNumber('The limit', 1, limits.recordsPerPull),
      ),
    ),
  }),
  v.check(
    query => !(query.scope && query.shipment),
    'Ask for a scope or a shipment, not both',
  ),
);

export const typesIn = ({ scope, shipment }) => {
  if (shipment) {
    return contentTypes;
  }
  return scope ? directoryTypes : recordTypes;
};

export const checkEpoch = (sent, epoch) => {
  if (sent && sent !== epoch) {
    throw ruleError('epoch_changed', { epoch });
  }
};
