// Lists what is wrong with the Spanish. With paths, only in the files under them.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { problemsBySubject } from '../src/domain/errors/catalog.js';
import { spanish, spanishBySubject } from '../src/domain/language/es/index.js';

// Which arguments of each function are text to translate.
const TEXT_ARGUMENTS = { t: [0], english: [0], plural: [1, 2] };
// The commands are for an operator, and stay in English.
const UNTRANSLATED_ERRORS = 'commands';

const files = ['src', 'server'].flatMap(folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith('.js') && !name.includes('.generated.'))
    .map(name => join(folder, name)),
);

const listBranches = node =>
  node.type === 'ConditionalExpression'
    ? [node.consequent, node.alternate].flatMap(listBranches)
    : [node];

const readTexts = (file, faults) => {
  const source = readFileSync(file, 'utf8');
  if (
    !/\/language(\/index\.js)?'|^import .*\bt\b.* from '\.\/index\.js'/m.test(
      source,
    )
  ) {
    return [];
  }
  const texts = [];
  const tree = parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(tree, {
    CallExpression(path) {
      const { callee, arguments: given, loc } = path.node;
      if (!Object.hasOwn(TEXT_ARGUMENTS, callee.name ?? '')) {
        return;
      }
      const place = `${file}:${loc.start.line}`;
      if (callee.name !== 'english' && !path.getFunctionParent()) {
        faults.push([
          place,
          'is translated as the module loads; use english()',
        ]);
      }
      for (const node of TEXT_ARGUMENTS[callee.name].flatMap(at =>
        listBranches(given[at]),
      )) {
        if (node.type === 'StringLiteral') {
          texts.push([place, node.value]);
        } else if (
          ['TemplateLiteral', 'BinaryExpression'].includes(node.type)
        ) {
          faults.push([place, 'builds its text; give it parameters']);
        }
      }
    },
  });
  return texts;
};

const listParameters = text =>
  String(Array.from(new Set(text.match(/\{\w+\}/g))).sort());

const faults = [];
const texts = [
  ...files.flatMap(file => readTexts(file, faults)),
  ...Object.entries(problemsBySubject)
    .filter(([subject]) => subject !== UNTRANSLATED_ERRORS)
    .flatMap(([subject, entries]) =>
      Object.values(entries).map(({ message }) => [
        `src/domain/errors/${subject}.js`,
        message,
      ]),
    ),
].filter(([, text]) => /[a-z]/i.test(text.replace(/\{\w+\}/g, '')));

const used = new Map(texts.map(([place, text]) => [text, place]));
for (const [place, text] of texts) {
  if (!Object.hasOwn(spanish, text)) {
    faults.push([place, `has no Spanish: ${text}`]);
  }
}
const seen = new Set();
for (const [subject, table] of Object.entries(spanishBySubject)) {
  const place = `src/domain/language/es/${subject}.js`;
  for (const [text, translation] of Object.entries(table)) {
    const fault =
      (seen.has(text) && 'is translated twice') ||
      (!used.has(text) && 'is not used') ||
      (listParameters(text) !== listParameters(translation) &&
        'has other parameters');
    seen.add(text);
    if (fault) {
      faults.push([place, `${fault}: ${text}`]);
    }
  }
}

const paths = process.argv.slice(2);
const shown = faults.filter(
  ([place]) => paths.length === 0 || paths.some(path => place.startsWith(path)),
);
shown.forEach(fault => console.error(fault.join(' ')));
console.log(`${used.size} texts, ${shown.length} faults`);
process.exitCode = shown.length > 0 ? 1 : 0;
