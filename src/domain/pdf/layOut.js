import { describeDocument } from '../documents/content/index.js';
import { listSigningPlaces } from '../documents/content/signatures.js';
import { languages } from '../documents/phrases/index.js';
import { createSpeaker } from '../documents/speaker.js';
import { readWording } from '../documents/version1/upgrade.js';
import { createSectionDrawer } from './drawSections.js';
import { createFlow } from './flow.js';
import { createFrame } from './frame.js';

// A document prints in English, and in any other language of its readers.
const createVoice = (wording, readLanguages, utcOffset) => {
  const [say, ...others] = languages
    .filter((language, at) => at === 0 || readLanguages.includes(language))
    .map(language => createSpeaker({ language, wording, utcOffset }));
  const isBilingual = others.length > 0;
  const listLines = text => {
    const first = say(text);
    const differs = line => line.toLowerCase() !== first.toLowerCase();
    return [first, ...others.map(speak => speak(text)).filter(differs)];
  };
  const sayAll = isBilingual ? text => listLines(text).join(' / ') : say;
  return { isBilingual, say, listLines, sayAll };
};

// The pages of a document, laid out and ready to paint.
export const layOut = async (
  { document, snapshot, signatures, mark, draftLanguage },
  { typesetter, pace },
) => {
  const places = listSigningPlaces(snapshot, signatures);
  // Other times print in the zone where the document was signed.
  const utcOffset = places[0].signature?.utcOffset ?? 0;
  const voice = createVoice(
    readWording(snapshot),
    [draftLanguage, ...signatures.map(one => one.language)],
    utcOffset,
  );
  const frame = createFrame(typesetter, {
    document,
    snapshot,
    mark,
    places,
    voice,
  });
  const flow = createFlow({ typesetter, pace, frame });
  const draw = createSectionDrawer(flow, { voice, pace });
  for (const section of describeDocument(snapshot, {
    signatures,
    sealHash: document.sealHash,
    isReprint: mark === 'reprint',
  })) {
    await draw(section);
  }
  flow.pages.forEach((page, at) => frame.decorate(page, at, flow.pages.length));
  return flow.pages;
};
