import { bundledIndex } from '../catalog/index.js';
import { capitalised } from '../strings.js';
import { readClauses } from './entryLine/clauses.js';
import { applyCorrections } from './entryLine/corrections.js';
import { markCounts } from './entryLine/counts.js';
import { describeMention } from './entryLine/describe.js';
import { markFacts } from './entryLine/facts.js';
import { joinFormalNames } from './entryLine/formalNames.js';
import { gatherMentions } from './entryLine/gather.js';
import { joinNumbers } from './entryLine/numbers.js';
import { markSizes } from './entryLine/sizes.js';
import { markThings } from './entryLine/things.js';
import {
  addTerms,
  hasSpanish,
  markDamageWords,
  splitLine,
} from './entryLine/words.js';

/**
 * Reads a typed or dictated line, in English, Spanish or both, into one
 * `{ name, catalogItemId, count, room, contents, packedBy, damages }` for each
 * kind of item. What the line does not say is null or empty, and other fields
 * of an item, such as `serial`, are there only when it says them. Words that
 * are not understood stay in the name, the contents or a damage's note.
 */
export const parseEntry = text =>
  readEntryLine(text, bundledIndex).map(({ facts, nameWords: _, ...item }) => ({
    ...item,
    ...facts,
    name: item.name || capitalised(String(text).trim()),
  }));

/**
 * As `parseEntry`, in any catalog, with those other fields as `facts` and the
 * name as it was said in `nameWords`. Damage to nothing in particular has no name.
 */
export const readEntryLine = (text, catalogIndex) => {
  const line = String(text ?? '').normalize('NFC');
  const lexicon = catalogIndex.loadLexicon();
  const split = splitLine(line);
  const isSpanish = hasSpanish(lexicon, split);
  markDamageWords(line, split, isSpanish);
  const typed = joinFormalNames(line, split, lexicon);
  markFacts(line, typed, lexicon);
  const words = joinNumbers(line, addTerms(line, typed, lexicon, isSpanish));
  markSizes(words, lexicon);
  markThings(words, lexicon);
  markCounts(words);
  let previous;
  let room = null;
  return gatherMentions(readClauses(applyCorrections(words)), lexicon).map(
    mention => {
      const { opensRoom, ...item } = describeMention(line, mention, {
        lexicon,
        isSpanish,
        previous,
      });
      // In "nursery crib and rocker" the room holds for both.
      room = opensRoom ? item.room : room;
      // A second kind of chair still goes with the table.
      previous = item.name.startsWith('Chair') ? previous : item;
      return { ...item, room: item.room ?? room };
    },
  );
};
