import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { catalog, searchCatalog } from '../src/domain/catalog/index.js';

// The U.S. Department of Defense's weight estimator: tab-separated, with name and cubic_feet columns.
const listPath =
  process.env.CATALOG_COVERAGE_LIST ??
  fileURLToPath(
    new URL('../../shared/data/dod_weight_estimator.tsv', import.meta.url),
  );
const skip =
  !existsSync(listPath) &&
  `No article list at ${listPath}: set CATALOG_COVERAGE_LIST.`;

const readArticles = () =>
  Papa.parse(readFileSync(listPath, 'utf8'), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  }).data;

// The judge shares no code with the search. An entry fits an article when their volumes are of one
// order and the article says every word of one of the entry's names, or the other way round.
const widestVolumeRatio = 4;
const wordsOf = text =>
  (
    text
      .toLowerCase()
      .replace(/'/g, '')
      .match(/[a-z]+|[\d.]*\d/g) ?? []
  ).map(word => word.replace(/s$/, ''));
const says = (text, phrase) => {
  const words = wordsOf(text);
  const joined = words.map((word, at) => word + (words[at + 1] ?? ''));
  const wanted = wordsOf(phrase);
  return wanted.every(word => words.includes(word) || joined.includes(word));
};

const fits = (entry, { name, cubic_feet: cubicFeet }) => {
  const ratio = Math.max(
    entry.cubicFeet / cubicFeet,
    cubicFeet / entry.cubicFeet,
  );
  if (/\d cube/i.test(name)) {
    return Boolean(entry.carton) && ratio < 2;
  }
  return (
    ratio <= widestVolumeRatio &&
    [entry.name, ...entry.synonyms].some(
      label => says(name, label) || says(label, name),
    )
  );
};

test(
  'a fitting entry is in the first three for 95% of the articles',
  { skip },
  t => {
    const articles = readArticles();
    const missed = articles.filter(
      article =>
        !searchCatalog(article.name)
          .slice(0, 3)
          .some(entry => fits(entry, article)),
    );
    const found = articles.length - missed.length;
    t.diagnostic(
      `${found} of ${articles.length}; missed: ${missed.map(({ name }) => name).join(' | ')}`,
    );
    assert.ok(found / articles.length >= 0.95);
  },
);

test(
  'the judge refuses nearly every entry for any one article',
  { skip },
  t => {
    const articles = readArticles();
    const accepted = articles.flatMap(article =>
      catalog.filter(entry => fits(entry, article)),
    ).length;
    const share = accepted / (articles.length * catalog.length);
    t.diagnostic(`${(share * 100).toFixed(2)}% of all pairs are accepted`);
    assert.ok(share < 0.01);
  },
);
