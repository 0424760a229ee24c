import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  problems,
  problemsBySubject,
} from '../../src/domain/errors/catalog.js';
import {
  httpBody,
  httpStatus,
  ruleError,
} from '../../src/domain/errors/index.js';

const source = ['src', 'server']
  .flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(name => name.endsWith('.js') && !name.includes('.generated.'))
      .map(name => readFileSync(join(folder, name), 'utf8')),
  )
  .join('\n');

test('each problem has one entry, and something raises it', () => {
  const names = Object.values(problemsBySubject).flatMap(Object.keys);
  expect(names.filter((name, at) => names.indexOf(name) !== at)).toEqual([]);
  expect(names.filter(name => !source.includes(`'${name}'`))).toEqual([]);
});

test('every problem that is raised is in the catalogue', () => {
  const raised = Array.from(
    source.matchAll(/ruleError\(\s*'(\w+)'/g),
    match => match[1],
  );
  expect(raised.length).toBeGreaterThan(0);
  expect(raised.filter(name => !problems[name])).toEqual([]);
});

test('a reply gives the documented code, the problem and its parameters', () => {
  const error = ruleError('body_too_large', { bytes: 10 });
  expect(httpStatus(error)).toBe(413);
  expect(httpBody(error)).toEqual({
    code: 'too_large',
    problem: 'body_too_large',
    message: 'The body may be at most 10 bytes',
    bytes: 10,
  });
});

test('a user’s text in a parameter is not read as a template', () => {
  expect(ruleError('tag_in_use', { name: '{name} $&' }).message).toBe(
    'Tag in use by {name} $&',
  );
});
