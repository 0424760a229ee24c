import Papa from 'papaparse';
import { decodeText } from './decodeText.js';
import { tooManyRows } from './readError.js';

const LONGEST_HEADER = 8000;
// A spreadsheet may save all of its million rows, though they are empty.
const MOST_LINES = 1100000;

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
export function readText(bytes, encoding) {
  const { text: decoded, letters } = decodeText(bytes, encoding);
  const text = decoded.replace(/\r\r\n|\r\n?/g, '\n');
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

  return { name: null, letters, listFirstRows };
}
