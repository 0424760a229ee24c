import { mapValues } from '../collections.js';
import { describeDocument, listParagraphs } from './content/index.js';
import { nameRefusal } from './content/common.js';
import { languages, phraseTable } from './phrases/index.js';
import { createSpeaker, sayInEnglish } from './speaker.js';
import { nameStandardKey, translateStandard } from './standardWords.js';

export const refusalText = refusal => sayInEnglish(nameRefusal(refusal));

const translateAll = (standard, language) => {
  const translations = {};
  standard.forEach(({ kind, text }, key) => {
    const translation = translateStandard(kind, text, language);
    if (translation !== text) {
      translations[key] = translation;
    }
  });
  return translations;
};

// The wording of each phrase that a snapshot prints, by language. Signed with
// the facts, it keeps a reprint the same when a later release rewords them.
export const collectWording = snapshot => {
  const used = {};
  const standard = new Map();
  const say = createSpeaker({
    onStandard: (kind, text) =>
      standard.set(nameStandardKey(kind, text), { kind, text }),
    onWording: key => (used[key] = phraseTable[key]),
  });
  for (const section of describeDocument(snapshot)) {
    listParagraphs(section).forEach(({ text }) => say(text));
  }
  return Object.fromEntries(
    languages.map((language, column) => [
      language,
      {
        ...mapValues(used, row => row[column] ?? row[0]),
        ...(column > 0 && translateAll(standard, language)),
      },
    ]),
  );
};
