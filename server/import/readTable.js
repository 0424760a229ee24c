import { t } from '../../src/domain/language/index.js';
import { fileError, quoted, tooManyRows } from './readError.js';
import {
  createHeaderMatcher,
  labelHeaders,
  MOST_COLUMNS,
} from './readHeaders.js';

const MAX_IMPORT_ROWS = 100000;

const MOST_TITLE_LINES = 50;
const LONGEST_EXAMPLE = 60;
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!)$/;
const RULE = /^[-=_*`~]*$/;
const FOOTER =
  /^((grand |sub)?totals?|generated|exported|printed|end of)\b|^# /i;

/** Trims a cell, and undoes ="007" and '007, which keep a spreadsheet off it. */
const clean = cell =>
  cell &&
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize('NFC');

const isBetterHeader = (a, b) =>
  (b.missing.length - a.missing.length ||
    a.found - b.found ||
    (a.found === 0 && a.filled - b.filled)) > 0;

const pickBestHeader = headers =>
  headers.reduce((best, each) => (isBetterHeader(each, best) ? each : best));

/** The row that names the most columns, or else the fullest. Titles may come first. */
function findHeader(sheet, { required }, match) {
  const rows = sheet.listFirstRows(MOST_TITLE_LINES).map(row => {
    const headers = row.values.slice(0, MOST_COLUMNS).map(clean);
    const { positions, repeated } = match(headers);
    return {
      ...row,
      sheet: sheet.name,
      headers,
      positions,
      repeated,
      missing: required.filter(
        ({ anyOf }) => !anyOf.some(column => column in positions),
      ),
      found: Object.keys(positions).length,
      filled: headers.filter(Boolean).length,
    };
  });
  return rows.some(row => row.filled > 0) ? [pickBestHeader(rows)] : [];
}

const listWanted = columns =>
  columns.map(({ header }) => `"${header}"`).join(', ');

const noHeaderRow = required =>
  t(
    'No header row was found. Start the table with a row that names its columns: {headers}.',
    { headers: listWanted(required) },
  );

// Of sheets that have every required column, the first is read.
function chooseHeader(sheets, layout, { sheet: wanted, columns }) {
  const match = createHeaderMatcher(layout.columns, columns);
  const found = sheets.flatMap(sheet => findHeader(sheet, layout, match));
  if (found.length === 0) {
    throw fileError('no_header', noHeaderRow(layout.required));
  }
  const names = found.map(({ sheet }) => sheet).filter(Boolean);
  if (wanted && names.length > 0 && !names.includes(wanted)) {
    throw fileError(
      'no_header',
      t('The workbook has no sheet {sheet}. Its sheets are {sheets}.', {
        sheet: quoted(wanted),
        sheets: names.map(quoted).join(', '),
      }),
    );
  }
  const header =
    found.find(({ sheet }) => sheet === wanted) ??
    found.find(({ missing }) => missing.length === 0) ??
    pickBestHeader(found);
  return { ...header, sheets: names };
}

function findRowProblem({ isMisquoted }, values, header) {
  const { headers, positions } = header;
  if (isMisquoted) {
    return t('A quotation mark is out of place or never closed.');
  }
  const failed = Object.values(positions).find(at =>
    FORMULA_ERROR.test(values[at]),
  );
  if (failed !== undefined) {
    return t(
      '{header}: The spreadsheet saved the error {error}. Correct its formula.',
      { header: labelHeaders(headers)[failed], error: values[failed] },
    );
  }
  return values.slice(header.values.length).some(Boolean)
    ? t(
        'The row has {cells} cells but the header has {columns}. Put quotation marks around text that holds the separator.',
        { cells: values.length, columns: header.values.length },
      )
    : undefined;
}

function readBody(header) {
  const { headers } = header;
  const positions = Object.entries(header.positions);
  const rows = [];
  const examples = [];
  header.readOn(row => {
    const values = row.values.map(clean);
    const filled = values.filter(cell => !RULE.test(cell));
    const isHeader =
      row.line === header.line ||
      (positions.length > 0 &&
        positions.every(([, at]) => values[at] === headers[at]));
    const isFooter =
      FOOTER.test(filled[0] ?? '') &&
      filled.slice(1).every(cell => /^[\d\s.,$]+$/.test(cell));
    if (!row.isMisquoted && (filled.length === 0 || isHeader || isFooter)) {
      return;
    }
    if (rows.length === MAX_IMPORT_ROWS) {
      throw tooManyRows(MAX_IMPORT_ROWS);
    }
    values.forEach((value, at) => (examples[at] ||= value));
    rows.push({
      line: row.line,
      cells: Object.fromEntries(
        positions.map(([column, at]) => [column, values[at] ?? '']),
      ),
      problem: findRowProblem(row, values, header),
    });
  });
  return { rows, examples };
}

function describeColumns({ headers, positions }, examples) {
  const fields = new Map(
    Object.entries(positions).map(([field, at]) => [at, field]),
  );
  return labelHeaders(headers)
    .map((header, at) => ({
      header,
      field: fields.get(at) ?? null,
      example: (examples[at] ?? '').slice(0, LONGEST_EXAMPLE),
    }))
    .filter(({ example }, at) => example || headers[at]);
}

function findHeaderProblem({ found, missing, repeated }) {
  if (found === 0) {
    return noHeaderRow(missing);
  }
  if (missing.length > 0) {
    return t(
      'The header row has no column for {headers}. Add one, or say which column it is.',
      { headers: listWanted(missing) },
    );
  }
  return (
    repeated &&
    t('Two columns are named {header}. Remove one, or say which to read.', {
      header: quoted(repeated),
    })
  );
}

/**
 * The rows under a table's header as `{ line, cells, problem }`, where `cells`
 * has a text for each of the layout's columns that the file has, and `reading`.
 *
 * A sheet is `{ name, listFirstRows(count) }`. Each of those rows is `{ line,
 * values, readOn(visit) }`, and `readOn` visits it and every row below it.
 */
export function readTable(sheets, layout, options) {
  const header = chooseHeader(sheets, layout, options);
  const { rows, examples } = readBody(header);
  const reading = {
    sheet: header.sheet,
    sheets: header.sheets,
    columns: describeColumns(header, examples),
    letters: sheets[0].letters,
  };
  const problem = findHeaderProblem(header);
  if (problem) {
    const line = header.found > 0 ? header.line : null;
    throw fileError('no_header', problem, line, reading);
  }
  if (rows.length === 0) {
    const message = t('There are no rows under the header.');
    throw fileError('no_rows', message, header.line, reading);
  }
  return { rows, reading };
}
