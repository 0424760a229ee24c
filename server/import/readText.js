import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { t } from '../../src/domain/language/index.js';
import { fileError, tooManyRows } from './readError.js';

const LONGEST_HEADER = 8000;
// A spreadsheet may save all of its million rows, though they are empty.
const MOST_LINES = 1100000;

// What spreadsheets save in the Americas and western Europe.
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'cp1252'];

function decode(bytes) {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: bytes.length + 1,
    includeEncodings: ENCODINGS,
  });
  if (!encoding) {
    throw fileError(
      'not_text',
      t(
        'This is not an .xlsx, CSV or TSV file. In the spreadsheet, use Save As and choose .xlsx or CSV UTF-8.',
      ),
    );
  }
  return legacyHookDecode(bytes, encoding);
}

function countLines(text, from, to) {
  let count = 0;
  for (let at = from; at < to; at++) {
    count += text[at] === '\n' ? 1 : 0;
  }
  return count;
}

function forEachRow(text, { line, delimiter }, visit) {
  let nextLine = line;
  let cursor = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      visit({ line: nextLine, values: data, isMisquoted: errors.length > 0 });
      nextLine += countLines(text, cursor, meta.cursor);
      cursor = meta.cursor;
    },
  });
}

/** A CSV or TSV file, as the one sheet that `readTable` takes. */
export function readText(bytes) {
  const text = decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (countLines(text, 0, text.length) > MOST_LINES) {
    throw tooManyRows(MOST_LINES);
  }

  // The separator is the header's, so each line is split as if it were that.
  function listFirstRows(count) {
    let next = 0;
    return text.split('\n', count).map((lineText, at) => {
      const start = next;
      next += lineText.length + 1;
      const line = at + 1;
      const { delimiter } = Papa.parse(lineText.slice(0, LONGEST_HEADER)).meta;
      const sample = text.slice(start, start + LONGEST_HEADER);
      const [values = []] = Papa.parse(sample, { delimiter, preview: 1 }).data;
      return {
        line,
        values,
        readOn: visit =>
          forEachRow(text.slice(start), { line, delimiter }, visit),
      };
    });
  }

  return { name: null, listFirstRows };
}
