import * as v from 'valibot';
import { role } from '../../src/domain/accounts/schemas.js';
import { id } from '../../src/domain/records/fields.js';
import { recordTypes } from '../../src/domain/records/types.js';

export const byId = v.object({ id });

export const record = v.looseObject({
  id: v.string(),
  orgId: v.string(),
  updatedAt: v.string(),
});

export const recordLists = Object.fromEntries(
  recordTypes.map(type => [type, v.optional(v.array(record))]),
);

export const changeResult = v.object({
  id: v.string(),
  status: v.picklist([200, 400, 403, 409, 424]),
  code: v.optional(v.string()),
  problem: v.optional(v.string()),
  message: v.optional(v.string()),
  parameters: v.optional(v.looseObject({})),
  updatedAt: v.optional(v.string()),
  made: v.optional(v.literal(true)),
});

export const account = v.object({
  id: v.string(),
  orgId: v.string(),
  name: v.string(),
  email: v.string(),
  role,
});

export const counts = v.object({
  created: v.number(),
  updated: v.number(),
  unchanged: v.number(),
});

export const listed = (name, schema) => v.object({ [name]: v.array(schema) });
