import * as v from 'valibot';
import { t, translateKnown } from '../../src/domain/language/index.js';
import { isEmailAddress } from '../../src/domain/records/fields.js';
import { createDateReader } from './readDates.js';
import { quoted } from './readError.js';
import { readTable } from './readTable.js';

const keepsItsDigits = v.check(
  text => !/^\d([.,]\d+)?e\+\d+$/i.test(text),
  issue =>
    t(
      'The spreadsheet shortened this to {text}. Format the column as text and enter it again',
      { text: issue.input },
    ),
);

/** Adds to a number's schema the check that a spreadsheet has not rounded it. */
export const unrounded = schema => v.pipe(schema, keepsItsDigits);

export const email = v.pipe(
  v.string(),
  v.check(isEmailAddress, issue =>
    t('{text} is not an e-mail address', { text: quoted(issue.input) }),
  ),
  v.toLowerCase(),
);

const withoutUndefined = row =>
  Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== undefined),
  );

/**
 * Reads sheets into `{ rows, problems, reading }`. Each row has its `line`,
 * bad ones too. Besides what `readTable` needs, the layout has `toRow(cells)`,
 * `fields` (each one's label and schema), `dateField` and the unique `keyField`.
 */
export function readRows(sheets, layout, options) {
  const { fields, dateField, keyField, toRow } = layout;
  const table = readTable(sheets, layout, options);
  const dateCells = table.rows
    .filter(({ cells, problem }) => cells[dateField] && !problem)
    .map(({ cells, line }) => ({ text: cells[dateField], line }));
  const { readDate, dates } = createDateReader(dateCells, options.dateOrder);
  const rowsByKey = new Map();
  const rows = [];
  const problems = [];

  function checkValue(field, value) {
    if (field === dateField && value) {
      const { date, problem } = readDate(value);
      return { output: date, messages: problem ? [problem] : [] };
    }
    const { output, issues = [] } = v.safeParse(fields[field][1], value);
    return {
      output,
      messages: issues.map(issue => translateKnown(issue.message)),
    };
  }

  function checkRow(cells, complain) {
    const values = withoutUndefined(toRow(cells));
    for (const [field, value] of Object.entries(values)) {
      const { output, messages } = checkValue(field, value);
      messages.forEach(message =>
        complain(`${t(fields[field][0])}: ${message}.`),
      );
      values[field] = messages.length > 0 ? undefined : output;
    }
    return values;
  }

  for (const { line, cells, problem } of table.rows) {
    const complain = message => problems.push({ line, message });
    if (problem) {
      complain(problem);
      continue;
    }
    const values = checkRow(cells, complain);
    const key = values[keyField]?.toLowerCase();
    const earlier = key && rowsByKey.get(key);
    if (!earlier) {
      rows.push({ line, values });
      rowsByKey.set(key, rows.at(-1));
    } else if (JSON.stringify(earlier.values) !== JSON.stringify(values)) {
      complain(
        t(
          '{number} is also on line {line}, with other details. Keep one of the two.',
          { number: quoted(values[keyField]), line: earlier.line },
        ),
      );
    }
  }
  return {
    rows: rows.map(({ line, values }) => ({ line, ...values })),
    problems,
    reading: { ...table.reading, dates },
  };
}
