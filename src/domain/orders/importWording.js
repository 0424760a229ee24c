import { formatDate } from '../language/formats.js';
import { english, plural, t } from '../language/index.js';

// An import's result, as the command line and the admin’s screen both show it.

const addressColumns = {
  originStreet: english('Origin address or street'),
  originUnit: english('Origin unit'),
  originCity: english('Origin city'),
  originState: english('Origin state'),
  originPostcode: english('Origin ZIP code'),
  originCountry: english('Origin country'),
  destStreet: english('Destination address or street'),
  destUnit: english('Destination unit'),
  destCity: english('Destination city'),
  destState: english('Destination state'),
  destPostcode: english('Destination ZIP code'),
  destCountry: english('Destination country'),
};

/** What a column of each kind of file can be read as. */
export const importColumns = {
  shipments: {
    number: english('Order number'),
    customerName: english('Customer'),
    firstName: english('First name'),
    lastName: english('Last name'),
    ...addressColumns,
    moveDate: english('Move date'),
    notes: english('Notes'),
    phone: english('Phone'),
    customerEmail: english('Customer e-mail'),
    reference: english('Reference'),
    assignedTo: english('Crew'),
  },
  loads: {
    loadNumber: english('Load number'),
    loadId: english('Load id'),
    driverEmail: english('Driver e-mail'),
    ...addressColumns,
    pickupDate: english('Pickup date'),
  },
};

export const importFieldLabels = {
  ...importColumns.shipments,
  ...importColumns.loads,
  originAddress: english('Origin'),
  destAddress: english('Destination'),
  origin: english('Origin'),
  destination: english('Destination'),
};

export const outcomeLabels = {
  created: english('New'),
  updated: english('Changed'),
  restored: english('Restored'),
  unchanged: english('Signed, so left as it is'),
  deleted: english('Deleted, so left out'),
};

/** The encodings that an admin can say a text file has. */
export const importEncodings = {
  'utf-8': 'UTF-8',
  cp1252: english('Western (Windows)'),
  macroman: english('Western (Mac)'),
  cp850: english('Western (MS-DOS)'),
  cp1250: english('Central European'),
  cp1257: english('Baltic'),
  cp1254: english('Turkish'),
  cp1258: english('Vietnamese'),
  cp1251: english('Cyrillic (Windows)'),
  'koi8-r': english('Cyrillic (KOI8-R)'),
  cp1253: english('Greek'),
  cp1255: english('Hebrew'),
  cp1256: english('Arabic'),
  cp874: english('Thai'),
  cp932: english('Japanese'),
  cp949: english('Korean'),
  gb18030: english('Simplified Chinese'),
  big5hkscs: english('Traditional Chinese'),
};

export const describeLetters = ({ example }) =>
  t(
    'Check that this reads right: “{example}”. If not, choose another encoding.',
    { example },
  );

export const describeProblem = ({ line, message }) =>
  line ? t('Line {line}: {message}', { line, message }) : message;

export function describeDates({ order, example }) {
  if (!example) {
    return null;
  }
  const sample = { text: example.text, date: formatDate(example.date) };
  return (
    {
      mdy: t(
        'Dates are read with the month first: “{text}” is {date}.',
        sample,
      ),
      dmy: t('Dates are read with the day first: “{text}” is {date}.', sample),
    }[order] ?? t('Dates can be read only one way: “{text}” is {date}.', sample)
  );
}

export function describeIgnoredColumns(columns) {
  const ignored = columns.filter(({ field }) => !field);
  return ignored.length > 0
    ? plural(
        ignored.length,
        '{count} column ignored: {headers}',
        '{count} columns ignored: {headers}',
        { headers: ignored.map(({ header }) => header).join(', ') },
      )
    : null;
}

const show = value => (value ? `“${value}”` : t('nothing'));

const showChange = ({ field, from, to }) => ({
  field: t(importFieldLabels[field]),
  from: show(from),
  to: show(to),
});

const describeChange = change =>
  change.replacesEdit
    ? t(
        '{field}: {from}, which was entered in the app, becomes {to}',
        showChange(change),
      )
    : t('{field}: {from} becomes {to}', showChange(change));

/** A sentence for each thing that a row changes, or cannot. */
export const describeRow = ({ changes, kept = [], removedCrew = [] }) => [
  ...changes.map(describeChange),
  ...kept.map(change =>
    t(
      '{field}: the file has {to}, but the signed {from} stands',
      showChange(change),
    ),
  ),
  ...removedCrew.map(name =>
    t('{name} has left the crew, so is not assigned', { name }),
  ),
];
