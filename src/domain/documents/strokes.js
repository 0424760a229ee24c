import * as v from 'valibot';
import { limits } from '../limits.js';

export const signatureBox = { width: 600, height: 200 };

const OPERANDS = { M: 2, L: 2, Q: 4 };
const NUMBER = /^-?\d{1,4}(\.\d{1,20})?$/;
// Less ink than this is a slip of the finger.
const SHORTEST_INK = 40;

// An absolute path of M, L and Q as `[letter, ...numbers]`, or null.
export const parseStrokes = path => {
  if (!path.startsWith('M')) {
    return null;
  }
  const steps = [];
  for (const part of path.match(/[MLQ][^MLQ]*/g)) {
    const operands = part.slice(1).trim().split(/[ ,]+/);
    if (
      operands.length !== OPERANDS[part[0]] ||
      !operands.every(operand => NUMBER.test(operand))
    ) {
      return null;
    }
    steps.push([part[0], ...operands.map(Number)]);
  }
  return steps;
};

const hasInk = path => {
  let ink = 0;
  let pen = [0, 0];
  for (const step of parseStrokes(path.trim()) ?? []) {
    const to = step.slice(-2);
    ink += step[0] === 'M' ? 0 : Math.hypot(to[0] - pen[0], to[1] - pen[1]);
    pen = to;
  }
  return ink >= SHORTEST_INK;
};

const EMPTY = 'Sign in the box';

export const strokes = v.pipe(
  v.string(EMPTY),
  v.trim(),
  v.nonEmpty(EMPTY),
  v.maxLength(
    limits.strokes,
    'This signature is too long. Clear it and sign again.',
  ),
  v.check(
    path => parseStrokes(path) !== null,
    'A signature is an absolute path of M, L and Q',
  ),
  v.check(hasInk, EMPTY),
);
