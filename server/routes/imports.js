import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits.js';
import {
  importEncodings,
  outcomeLabels,
} from '../../src/domain/orders/importWording.js';
import { locale } from './locale.js';
import { counts } from './replies.js';

const dateOrder = v.picklist(['mdy', 'dmy']);
const texts = v.array(v.string());

const inJson = (schema, description) =>
  v.optional(
    v.pipe(v.string(), v.description(description), v.parseJson(), schema),
  );

const importOptions = v.object({
  preview: v.optional(v.picklist(['true', 'false'])),
  locale,
  dateOrder: v.optional(dateOrder),
  sheet: v.optional(v.string()),
  encoding: v.optional(v.picklist(Object.keys(importEncodings))),
  columns: inJson(
    v.record(v.string(), v.nullable(v.string())),
    'A JSON object from a header to its field, or to null to ignore it',
  ),
  restore: inJson(texts, 'A JSON array of the deleted numbers to bring back'),
});

const changes = v.array(
  v.object({
    field: v.string(),
    from: v.string(),
    to: v.string(),
    replacesEdit: v.optional(v.literal(true)),
  }),
);

const importResult = v.object({
  ...counts.entries,
  restored: v.number(),
  locked: texts,
  deleted: texts,
  rows: v.array(
    v.object({
      line: v.number(),
      number: v.string(),
      name: v.optional(v.string()),
      details: v.optional(v.string()),
      outcome: v.picklist(Object.keys(outcomeLabels)),
      changes,
      kept: v.optional(changes),
      removedCrew: v.optional(texts),
    }),
  ),
  reading: v.object({
    sheet: v.nullable(v.string()),
    sheets: texts,
    columns: v.array(
      v.object({
        header: v.string(),
        field: v.nullable(v.string()),
        example: v.string(),
      }),
    ),
    letters: v.optional(
      v.object({ encoding: v.string(), example: v.string() }),
    ),
    dates: v.object({
      order: v.nullable(dateOrder),
      example: v.nullable(v.object({ text: v.string(), date: v.string() })),
    }),
  }),
});

export const importRoutes = ['shipments', 'loads'].map(kind => ({
  method: 'POST',
  url: `/import/${kind}`,
  summary: `Add or update ${kind} from an .xlsx, CSV or TSV file, all or nothing`,
  access: 'admin',
  query: importOptions,
  upload: { fields: v.object({}), maxBytes: MAX_IMPORT_BYTES },
  replies: importResult,
  handle: async ({ backend: { workers, media }, user, query, body }) => {
    const { preview, restore, ...options } = query;
    const bytes = await media.spool(body.chunks, readFile);
    const { file, isSound } = await workers.run('readImport', {
      kind,
      bytes,
      options,
      locale: query.locale,
    });
    const request = {
      kind,
      orgId: user.orgId,
      file,
      restore,
      locale: query.locale,
    };
    // A preview of a bad file names all its problems, and holds up no phone.
    return preview === 'true' || !isSound
      ? workers.run('previewImport', request)
      : workers.run('saveImport', request);
  },
}));
