import * as v from 'valibot';
import { createDateReader } from './readDates.js';
import { ImportError, quoted } from './readError.js';
import { readTable } from './readTable.js';

const MOST_PROBLEMS = 200;

const keepsItsDigits = v.check(
  text => !/^\d([.,]\d+)?e\+\d+$/i.test(text),
  issue =>
    `The spreadsheet shortened this to ${issue.input}. Format the column as text and enter it again`,
);

/** Adds to a number's schema the check that a spreadsheet has not rounded it. */
export const unrounded = schema => v.pipe(schema, keepsItsDigits);

export const email = v.pipe(
  v.string(),
  v.rfcEmail(issue => `${quoted(issue.input)} is not an e-mail address`),
  v.toLowerCase(),
);

const withoutUndefined = row =>
  Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== undefined),
  );

/**
 * Reads a file into checked rows, each with a hidden `line`, or throws with
 * the bad ones. Besides what `readTable` needs, the layout has `toRow(cells)`,
 * `fields` (each one's label and schema), `dateField` and the unique `keyField`.
 */
export function readRows(buffer, layout, dateOrder) {
  const { fields, dateField, keyField, toRow } = layout;
  const table = readTable(buffer, layout);
  const dateCells = table
    .filter(({ cells, problem }) => cells[dateField] && !problem)
    .map(({ cells, line }) => ({ text: cells[dateField], line }));
  const readDate = createDateReader(dateCells, dateOrder);
  const rowsByKey = new Map();
  const problems = [];

  function check(cells, complain) {
    const row = withoutUndefined(toRow(cells));
    for (const [field, value] of Object.entries(row)) {
      const [label, schema] = fields[field];
      const input = field === dateField && value ? readDate(value) : value;
      if (input === null) {
        complain(
          `${label}: ${quoted(value)} is not a date. Write it like 2027-03-25.`,
        );
        continue;
      }
      const { output, issues } = v.safeParse(schema, input);
      if (issues) {
        complain(`${label}: ${issues[0].message}.`);
      }
      row[field] = output;
    }
    return row;
  }

  for (const { line, cells, problem } of table) {
    if (problems.length >= MOST_PROBLEMS) {
      break;
    }
    const complain = message => problems.push({ line, message });
    if (problem) {
      complain(problem);
      continue;
    }
    const row = check(cells, complain);
    const key = row[keyField].toLowerCase();
    const earlier = rowsByKey.get(key);
    if (!earlier) {
      rowsByKey.set(key, Object.defineProperty(row, 'line', { value: line }));
    } else if (key && JSON.stringify(earlier) !== JSON.stringify(row)) {
      complain(
        `${quoted(row[keyField])} is also on line ${earlier.line}, with other details. Keep one of the two.`,
      );
    }
  }
  if (problems.length > 0) {
    throw new ImportError('bad_rows', problems);
  }
  return [...rowsByKey.values()];
}
