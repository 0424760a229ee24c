import { formatNumber } from '../../src/domain/language/formats.js';
import { t } from '../../src/domain/language/index.js';
import { describeProblem } from '../../src/domain/orders/importWording.js';

const PROBLEMS_SHOWN = 20;

/**
 * A file that cannot be imported. `code` is too_large, not_text, no_header,
 * no_rows, bad_rows or date_order; `line` is null for the file as a whole.
 * `reading` says how the file was read, as far as that got.
 */
export class ImportError extends Error {
  constructor(code, problems, reading) {
    const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeProblem);
    if (problems.length > PROBLEMS_SHOWN) {
      lines.push(
        t('More problems follow these {count}.', { count: PROBLEMS_SHOWN }),
      );
    }
    super(lines.join('\n'));
    this.name = 'ImportError';
    this.code = code;
    this.problems = problems;
    this.reading = reading;
  }
}

export const fileError = (code, message, line = null, reading) =>
  new ImportError(code, [{ line, message }], reading);

export const tooManyRows = limit =>
  fileError(
    'too_large',
    t('The file has more than {limit} rows. Split it and import each part.', {
      limit: formatNumber(limit),
    }),
  );

/** Stops an import that has a bad row or an open question, naming them all. */
export function throwProblems({ problems, reading }, moreProblems = []) {
  const all = [...problems, ...moreProblems].sort((a, b) => a.line - b.line);
  const question = reading.dates?.question;
  if (question) {
    throw new ImportError(
      'date_order',
      [{ line: question.line, message: question.message }, ...all],
      reading,
    );
  }
  if (all.length > 0) {
    throw new ImportError('bad_rows', all, reading);
  }
}

/** A cell as a message quotes it. */
export const quoted = text =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
