import { renderLabels } from '../../domain/pdf/index.js';
import { formatTag } from '../../domain/tags/labels.js';
import { checkLabelRun } from '../../domain/tags/labelSheets.js';
import { createPdfLoaders } from './pdfAssets.js';

// One path for all rolls, so that the files never pile up.
const PATH = 'labels.pdf';

// Writes a roll's stickers as a PDF, and gives `{ path, fileName }`.
export const makeLabels = async (
  workspace,
  { roll, typedRun, sheet, look },
) => {
  const run = checkLabelRun(roll, typedRun);
  const { loadFont } = createPdfLoaders(workspace);
  const bytes = await renderLabels({ roll, run, sheet, look, loadFont });
  await workspace.folder.remove(PATH);
  await workspace.folder.writeBytes(PATH, bytes);
  const fileName = `Stickers ${formatTag(roll, run.firstNo)}-${formatTag(roll, run.lastNo)}.pdf`;
  return { path: PATH, fileName };
};
