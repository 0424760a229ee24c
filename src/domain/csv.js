import Papa from 'papaparse';

// The library's own pattern misses a formula that spans lines.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

// Tells Excel that the file is UTF-8.
export const BYTE_ORDER_MARK = '\ufeff';

// Rows as CSV whose cells never run as formulas. Text is quoted, so that a
// spreadsheet that splits on ; cannot find one either.
export const csvRows = rows =>
  `${Papa.unparse(rows, {
    escapeFormulae: FORMULA,
    quotes: value => typeof value === 'string',
  })}\r\n`;
