import * as v from 'valibot';
import { limits } from '../limits.js';
import { calendarDate, hexHash, id, instant } from '../records/fields.js';
import { coverageSchema } from './coverage.js';
import {
  chainSchema,
  findingsEntries,
  handOffSchema,
} from './handOff/schema.js';
import { lineFields } from './lineFields.js';
import { languages } from './phrases/index.js';
import { authorSchema } from './remarks.js';
import {
  anyPhrase,
  count,
  damages,
  mark,
  photos,
  phrases,
  rows,
  shape,
  text,
  texts,
} from './schemaParts.js';
import { roles } from './signers.js';
import { LONGEST_WORDING } from './standardWords.js';
import { documentKinds } from './titles.js';
import { version1Line } from './version1/schema.js';

export const FORMAT = 'moving-inventory';
export const VERSION = 2;

const listFieldSchemas = isRequired =>
  Object.fromEntries(
    lineFields
      .filter(field => Boolean(field.isRequired) === isRequired)
      .map(({ name, schema }) => [name, schema]),
  );

const currentLine = shape(
  { id, ...listFieldSchemas(true) },
  { ...listFieldSchemas(false), damages, photos },
);

// With each fact used once, a text grows no faster than its snapshot.
const wordingText = v.pipe(
  text,
  v.maxLength(LONGEST_WORDING),
  v.check(wording => {
    const facts = wording.match(/\{\w+\}/g) ?? [];
    return new Set(facts).size === facts.length;
  }, 'Wording names a fact twice'),
);

const codes = v.array(v.strictTuple([text, anyPhrase]));
const role = v.picklist(roles);

const buildSchema = (line, ofVersion) => {
  const changes = rows({
    itemId: id,
    ...texts('tag', 'name'),
    kind: v.picklist(['added', 'edited', 'removed']),
    differences: rows(
      { ...phrases('label', 'before', 'after'), by: text, at: instant },
      { field: text, photos },
    ),
    line: v.nullable(line),
  });
  const inventory = shape(
    {
      lines: v.array(
        v.union([line, shape({ ...texts('tag'), ...phrases('voided') })]),
      ),
      rolls: rows({
        name: anyPhrase,
        ...texts('first', 'last', 'unaccounted'),
        used: count,
        voided: count,
      }),
    },
    {
      replaces: rows({
        documentId: id,
        contentHash: hexHash,
        signedAt: instant,
      }),
      coverage: coverageSchema,
      supersededIds: v.array(id),
      changes,
    },
  );
  return shape(
    {
      ...ofVersion,
      format: v.literal(FORMAT),
      documentId: id,
      sittingId: id,
      handOffId: v.nullable(id),
      kind: v.picklist(documentKinds),
      title: v.pipe(text, v.maxLength(limits.name)),
      sequence: count,
      preparedAt: instant,
      carrier: shape(texts('name', 'dotNumber'), texts('address', 'phone')),
      shipment: shape({
        id,
        barcode: v.pipe(text, v.maxLength(limits.barcode)),
        ...texts('number', 'reference', 'customerName'),
        ...texts('originAddress', 'destAddress'),
        moveDate: calendarDate,
        training: v.boolean(),
      }),
      signers: rows(
        {
          side: v.picklist(['receiving', 'giving', 'crew']),
          role,
          label: anyPhrase,
          ...texts('name', 'company'),
        },
        { userId: id },
      ),
      signedTogether: v.array(text),
      remarks: rows(
        { by: anyPhrase, text },
        {
          ...texts('side', 'tag', 'name'),
          author: authorSchema,
          itemId: id,
          isItemDeleted: mark,
        },
      ),
      statement: anyPhrase,
      consent: shape({ statement: anyPhrase, details: v.array(anyPhrase) }),
    },
    {
      inventory,
      handOff: handOffSchema,
      exceptions: shape({ ...findingsEntries, changes }),
      chain: chainSchema,
      legend: shape({ conditions: codes, locations: codes, other: codes }),
      refusal: shape(
        {
          ...texts('name', 'company', 'note'),
          label: anyPhrase,
          reason: v.picklist(['refused', 'absent']),
        },
        { role },
      ),
      unseenPhotoIds: v.array(id),
    },
  );
};

// A snapshot is all that one signed document says: its header, its parties and
// the facts of its sections. Version 2 adds the wording that was signed.
export const snapshotSchema = v.variant(
  'version',
  [
    buildSchema(version1Line, { version: v.literal(1) }),
    buildSchema(currentLine, {
      version: v.literal(VERSION),
      headings: v.array(anyPhrase),
      wording: v.record(v.picklist(languages), v.record(text, wordingText)),
    }),
  ],
  `Only versions 1 to ${VERSION} are known`,
);
