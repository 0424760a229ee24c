import { fold, splitWords } from '../words.js';

const PAGE_SIZE = 256;

// An entry spells out each value and its parts between these marks:
// AB-204471-6 is "<ab2044716=<204471><6>".
export const START = '<';
export const END_OF_WHOLE = '=';
export const END_OF_PART = '>';

export const wholeEntry = words => START + words.join('') + END_OF_WHOLE;

function valueEntry(value) {
  const words = splitWords(fold(value));
  let entry = wholeEntry(words);
  words.forEach((word, at) => {
    if (at > 0 || (words.length > 1 && word < 'a')) {
      entry += START + word + END_OF_PART;
    }
    // People leave out the letters and zeros in front: 123 for SO000123.
    const digits = /^[a-z]*(0*([1-9]\d*|0))$/.exec(word);
    if (digits && digits[1] !== word) {
      entry += START + digits[1] + END_OF_PART;
    }
    if (digits && digits[2] !== digits[1]) {
      entry += START + digits[2] + END_OF_PART;
    }
  });
  return entry;
}

/** The entry for a number, or for several on a line each. */
export const numberEntry = text =>
  text && text.split('\n').map(valueEntry).join('');

function seal(page) {
  let end = 0;
  page.ends = Int32Array.from(page.entries, entry => (end += entry.length + 1));
  page.text = page.entries.join('\n');
  page.entries = null;
}

/**
 * One entry for each shipment, joined into pages of text. The engine's own
 * indexOf then finds any run of digits faster than interpreted code could walk
 * an n-gram index, and in a fraction of the memory.
 */
export function createColumn() {
  const pages = [];
  let openPage = null;

  function closePage() {
    if (openPage) {
      seal(openPage);
      openPage = null;
    }
  }

  function set(slot, entry) {
    const number = Math.floor(slot / PAGE_SIZE);
    while (pages.length <= number) {
      pages.push({
        text: '\n'.repeat(PAGE_SIZE - 1),
        ends: null,
        entries: null,
      });
    }
    if (pages[number] !== openPage) {
      closePage();
      openPage = pages[number];
      openPage.entries = openPage.text.split('\n');
    }
    openPage.entries[slot % PAGE_SIZE] = entry;
  }

  /** Calls `visit(slot, text, at)` wherever `needle` occurs. */
  function scan(needle, visit) {
    closePage();
    for (let number = 0; number < pages.length; number++) {
      const { text, ends } = pages[number];
      let row = 0;
      let at = text.indexOf(needle);
      while (at !== -1) {
        while (ends[row] <= at) {
          row += 1;
        }
        visit(number * PAGE_SIZE + row, text, at);
        at = text.indexOf(needle, at + 1);
      }
    }
  }

  return { set, scan };
}

/** The entry around a place that `scan` reported. */
export function entryAt(text, at) {
  const end = text.indexOf('\n', at);
  return text.slice(text.lastIndexOf('\n', at) + 1, end < 0 ? undefined : end);
}
