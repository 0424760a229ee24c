import { mapValues } from '../collections.js';
import { describeDocument, listParagraphs } from './content/index.js';
import { nameRefusal } from './content/common.js';
import { languages, phraseTable } from './phrases/index.js';
import { createSpeaker, sayInEnglish } from './speaker.js';

export const refusalText = refusal => sayInEnglish(nameRefusal(refusal));

// The wording of each phrase that a snapshot prints, by language. Signed with
// the facts, it keeps a reprint the same when a later release rewords them.
export const collectWording = snapshot => {
  const used = {};
  const say = createSpeaker({
    onWording: key => (used[key] = phraseTable[key]),
  });
  for (const section of describeDocument(snapshot)) {
    listParagraphs(section).forEach(({ text }) => say(text));
  }
  return Object.fromEntries(
    languages.map((language, column) => [
      language,
      mapValues(used, row => row[column] ?? row[0]),
    ]),
  );
};
