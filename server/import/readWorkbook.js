import { convertBinary } from '@borgar/xlsx-convert';
import { unzipSync, zipSync } from 'fflate';
import { format, getFormatInfo } from 'numfmt';
import { t } from '../../src/domain/language/index.js';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '../../src/domain/limits.js';
import { MOST_COLUMNS } from './readHeaders.js';
import { fileError, ImportError } from './readError.js';

const DAYS_FROM_1900_TO_1904 = 1462;
// A spreadsheet keeps fifteen digits, and turns the rest into zeros.
const FIRST_ROUNDED_NUMBER = 1e15;

// Unpacked here, where a file that swells can be stopped, and handed on flat.
function flatten(bytes) {
  let size = 0;
  const filter = ({ originalSize }) => {
    size += originalSize;
    if (size > MAX_IMPORT_BYTES) {
      throw fileError(
        'too_large',
        t(
          'The workbook unpacks to more than {megabytes} MB. Save its sheet as CSV UTF-8, or split it.',
          { megabytes: MAX_IMPORT_MEGABYTES },
        ),
      );
    }
    return true;
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

async function open(bytes) {
  try {
    return await convertBinary(flatten(bytes).buffer, 'import.xlsx');
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : fileError(
          'not_text',
          t(
            'This is not a readable .xlsx workbook. Open it in the spreadsheet, use Save As and choose .xlsx or CSV UTF-8.',
          ),
        );
  }
}

function describeNumber(value, pattern, dayShift) {
  const { isDate, type, maxDecimals, grouped } = getFormatInfo(pattern);
  if (isDate) {
    return format('yyyy-mm-dd', Math.floor(value) + dayShift);
  }
  if (value >= FIRST_ROUNDED_NUMBER) {
    return value.toExponential();
  }
  // 00000 and (000) 000-0000 are part of a ZIP code or a phone number.
  const isMask = type === 'number' && !maxDecimals && !grouped;
  return isMask ? format(pattern, value) : String(value);
}

function createCellReader({ styles, calculationProperties }) {
  const dayShift =
    calculationProperties?.epoch === 1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return ({ v: value, f: formula, s: style }) => {
    if (typeof value === 'number') {
      const pattern = styles[style]?.numberFormat ?? 'General';
      return describeNumber(value, pattern, dayShift);
    }
    // A program may write a formula without its result.
    return String(value ?? (formula === undefined ? '' : '#VALUE!'));
  };
}

function locate(address) {
  const [, letters, line] = /^([A-Z]+)(\d+)/.exec(address);
  const column = [...letters].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return { line: Number(line), at: column - 1 };
}

function listRows({ cells, merges = [] }, readCell) {
  const byLine = [];
  let width = 0;
  for (const [address, cell] of Object.entries(cells)) {
    const { line, at } = locate(address);
    const text = at < MOST_COLUMNS ? readCell(cell) : '';
    if (text !== '') {
      (byLine[line] ??= [])[at] = text;
      width = Math.max(width, at + 1);
    }
  }
  // A cell that is merged down over several rows belongs to each.
  for (const range of merges) {
    const [top, bottom = top] = range.split(':').map(locate);
    const text = byLine[top.line]?.[top.at];
    for (let line = top.line + 1; line <= bottom.line && byLine[line]; line++) {
      byLine[line][top.at] = text;
    }
  }
  return Object.entries(byLine).map(([line, values]) => ({
    line: Number(line),
    values: Array.from({ length: width }, (_, at) => values[at] ?? ''),
  }));
}

/** An .xlsx file's visible sheets, as `readTable` takes them. */
export async function readWorkbook(bytes) {
  const workbook = await open(bytes);
  const readCell = createCellReader(workbook);
  return workbook.sheets
    .filter(sheet => !sheet.hidden)
    .map(sheet => ({
      name: sheet.name,
      listFirstRows(count) {
        const rows = listRows(sheet, readCell);
        return rows.slice(0, count).map((row, at) => ({
          ...row,
          readOn: visit => rows.slice(at).forEach(visit),
        }));
      },
    }));
}
