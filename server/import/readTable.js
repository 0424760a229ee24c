import chardet from 'chardet';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '../../src/domain/limits.js';
import { fileError, quoted } from './readError.js';
import { createHeaderMatcher } from './readHeaders.js';

const MAX_IMPORT_ROWS = 100000;

const MOST_TITLE_LINES = 50;
const LONGEST_HEADER = 8000;
// A spreadsheet may save all of its million rows, though they are empty.
const MOST_LINES = 1100000;
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!)$/;
const RULE = /^[-=_*`~]*$/;
const FOOTER =
  /^((grand |sub)?totals?|generated|exported|printed|end of)\b|^# /i;

const tooMany = (limit, what) =>
  fileError(
    'too_large',
    `The file has more than ${limit.toLocaleString('en-US')} ${what}. Split it and import each part.`,
  );

function decode(buffer) {
  if (buffer.length > MAX_IMPORT_BYTES) {
    throw fileError(
      'too_large',
      `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
    );
  }
  // Guessing takes seconds on a large file. UTF-16 may pass for UTF-8, but has zeros.
  const encoding =
    isUtf8(buffer) && !buffer.includes(0) ? 'utf8' : chardet.detect(buffer);
  const text = iconv.encodingExists(encoding)
    ? iconv.decode(buffer, encoding)
    : null;
  if (text === null || text.includes('\0')) {
    throw fileError(
      'not_text',
      'This is not a CSV or TSV file. In the spreadsheet, use Save As and choose CSV UTF-8.',
    );
  }
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}

/** Trims a cell, and undoes ="007" and '007, which keep a spreadsheet off it. */
const clean = cell =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize('NFC');

/** The row that names the most columns. Titles may come before it. */
function findHeader(text, { columns, required }) {
  const match = createHeaderMatcher(columns);
  let best = { missing: required, found: 0, line: null };
  let start = 0;
  for (const [at, lineText] of text.split('\n', MOST_TITLE_LINES).entries()) {
    const { delimiter } = Papa.parse(lineText.slice(0, LONGEST_HEADER)).meta;
    const sample = text.slice(start, start + LONGEST_HEADER);
    const [headers = []] = Papa.parse(sample, { delimiter, preview: 1 }).data;
    const { positions, repeated } = match(headers);
    const missing = required.filter(
      ({ anyOf }) => !anyOf.some(column => column in positions),
    );
    const found = Object.keys(positions).length;
    if (found > best.found && missing.length <= best.missing.length) {
      best = {
        start,
        line: at + 1,
        delimiter,
        positions,
        repeated,
        missing,
        found,
      };
    }
    start += lineText.length + 1;
  }
  const { line, missing, repeated } = best;
  if (missing.length > 0) {
    const wanted = missing.map(({ header }) => `"${header}"`).join(', ');
    const message = line
      ? `The header row has no column for ${wanted}. Add or rename one.`
      : `No header row was found. Start the table with a row that names its columns: ${wanted}.`;
    throw fileError('no_header', message, line);
  }
  if (repeated) {
    throw fileError(
      'no_header',
      `Two columns are named ${quoted(repeated)}. Rename or remove one.`,
      line,
    );
  }
  return best;
}

function countLines(text, from, to) {
  let count = 0;
  for (let at = from; at < to; at++) {
    count += text[at] === '\n' ? 1 : 0;
  }
  return count;
}

function problemWith(values, errors, headers, positions) {
  if (errors.length > 0) {
    return 'A quotation mark is out of place or never closed.';
  }
  const [, failed] =
    positions.find(([, at]) => FORMULA_ERROR.test(values[at])) ?? [];
  if (failed !== undefined) {
    return `${headers[failed]}: The spreadsheet saved the error ${values[failed]}. Correct its formula.`;
  }
  return values.slice(headers.length).some(Boolean)
    ? `The row has ${values.length} cells but the header has ${headers.length}. Put quotation marks around text that holds the separator.`
    : undefined;
}

/**
 * The rows under a CSV or TSV file's header, as `{ line, cells, problem }`.
 * `cells` has a text for each of the layout's columns that the file has.
 */
export function readTable(buffer, layout) {
  const text = decode(buffer);
  if (countLines(text, 0, text.length) > MOST_LINES) {
    throw tooMany(MOST_LINES, 'lines');
  }
  const header = findHeader(text, layout);
  const positions = Object.entries(header.positions);
  const body = text.slice(header.start);
  const rows = [];
  let headers;
  let nextLine = header.line;
  let cursor = 0;

  function step({ data, errors, meta }) {
    const line = nextLine;
    nextLine += countLines(body, cursor, meta.cursor);
    cursor = meta.cursor;
    const values = data.map(cell => cell && clean(cell));
    headers ??= values;
    const filled = values.filter(cell => !RULE.test(cell));
    const isHeader = positions.every(([, at]) => values[at] === headers[at]);
    const isFooter =
      FOOTER.test(filled[0] ?? '') &&
      filled.slice(1).every(cell => /^[\d\s.,$]+$/.test(cell));
    if (errors.length === 0 && (filled.length === 0 || isHeader || isFooter)) {
      return;
    }
    if (rows.length === MAX_IMPORT_ROWS) {
      throw tooMany(MAX_IMPORT_ROWS, 'rows');
    }
    rows.push({
      line,
      cells: Object.fromEntries(
        positions.map(([column, at]) => [column, values[at] ?? '']),
      ),
      problem: problemWith(values, errors, headers, positions),
    });
  }

  Papa.parse(body, { delimiter: header.delimiter, newline: '\n', step });
  if (rows.length === 0) {
    throw fileError(
      'no_rows',
      'There are no rows under the header.',
      header.line,
    );
  }
  return rows;
}
