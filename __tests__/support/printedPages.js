import { createPace } from '../../src/domain/pace.js';
import { layOut } from '../../src/domain/pdf/layOut.js';

// Text takes no room here, so each paragraph stays one run.
const typesetter = { measureWidth: () => 0 };

// What a document's PDF prints, as `{ texts, text, photoIds }`.
export const readPrinted = async (
  { document, snapshotText, signatures = [] },
  mark = null,
) => {
  const pages = await layOut(
    { document, snapshot: JSON.parse(snapshotText), signatures, mark },
    { typesetter, pace: createPace() },
  );
  const texts = pages.flatMap(page => page.runs.map(run => run.text));
  return {
    texts,
    text: texts.join('\n'),
    photoIds: pages.flatMap(page => page.photos.map(({ photo }) => photo.id)),
  };
};
