import {
  translateContents,
  translateItemName,
  translateRoomName,
} from '../catalog/translate.js';
import { getLocale } from '../language/index.js';
import { limits } from '../limits.js';
import { compact, listWords } from '../words.js';
import { parseTag } from '../tags/labels.js';

// A changed item is a new object, so an entry never goes stale.
const searchable = new WeakMap();

const buildSearchText = item => {
  const locale = getLocale();
  if (searchable.get(item)?.locale !== locale) {
    const { name, contents, makeModel, room, notes, serial, barcode } = item;
    // What the list shows finds an item, and so does the stored English.
    const texts = new Set([
      name,
      translateItemName(name),
      contents,
      translateContents(contents),
      makeModel,
      room,
      translateRoomName(room),
      notes,
    ]);
    searchable.set(item, {
      locale,
      words: listWords(Array.from(texts).join(' ')).join(' '),
      codes: `${compact(serial)} ${compact(barcode)}`,
    });
  }
  return searchable.get(item);
};

const SHORTEST_CODE_PART = 3;

// Finds by tag or former tag, by words of the description in any order, or by
// part of a serial or barcode.
export const itemMatcher = typed => {
  const query = typed.slice(0, limits.barcode);
  if (query.trim() === '') {
    return () => true;
  }
  const tag = parseTag(query);
  const words = listWords(query);
  const code = words.join('');
  const hasTag = item =>
    item.tagLabel === tag.tagLabel ||
    item.formerTags.includes(tag.tagLabel) ||
    (tag.prefix === '' && item.tagNo === tag.tagNo);
  return item => {
    const text = buildSearchText(item);
    return (
      (tag !== null && hasTag(item)) ||
      (words.length > 0 && words.every(word => text.words.includes(word))) ||
      (code.length >= SHORTEST_CODE_PART && text.codes.includes(code))
    );
  };
};
