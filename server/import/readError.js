import { describeProblem } from '../../src/domain/orders/importProblem.js';

const PROBLEMS_SHOWN = 20;

/**
 * A file that cannot be imported. `code` is too_large, not_text, no_header,
 * no_rows, bad_rows or date_order; `line` is null for the file as a whole.
 */
export class ImportError extends Error {
  constructor(code, problems) {
    const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeProblem);
    if (problems.length > PROBLEMS_SHOWN) {
      lines.push(`More problems follow these ${PROBLEMS_SHOWN}.`);
    }
    super(lines.join('\n'));
    this.name = 'ImportError';
    this.code = code;
    this.problems = problems;
  }
}

export const fileError = (code, message, line = null) =>
  new ImportError(code, [{ line, message }]);

/** A cell as a message quotes it. */
export const quoted = text =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
