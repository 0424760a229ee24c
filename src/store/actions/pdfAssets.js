import { listScriptFonts } from '../../domain/documents/characters.js';
import { snapshotPhotos } from '../../domain/documents/index.js';
import { loadRenderer } from '../../domain/pdf/index.js';
import { choosePrintSize } from '../../domain/pdf/printSizes.js';
import { scriptFonts } from '../../domain/pdf/scriptFonts.js';
import { fetchSmallPhoto } from './colleaguesPhotos.js';
import { findPrintPhoto } from './printPhotos.js';

// Kept once read: a customer's name is on every document of her move.
const fontsByDevice = new WeakMap();

const loadFont = (device, font) => {
  if (!fontsByDevice.has(device)) {
    fontsByDevice.set(device, new Map());
  }
  const fonts = fontsByDevice.get(device);
  if (!fonts.has(font)) {
    const reading = device.readFont(font);
    fonts.set(font, reading);
    reading.catch(() => fonts.delete(font));
  }
  return fonts.get(font);
};

// What `renderPdf` needs from this phone.
export const createPdfLoaders = workspace => ({
  loadFont: font => loadFont(workspace.device, font),
  loadPhoto: async ({ id }, size) => {
    const path = await findPrintPhoto(workspace, id, size);
    return path && workspace.folder.readBytes(path);
  },
});

const prepare = async (workspace, snapshots) => {
  let hasSignal = true;
  await loadRenderer();
  for (const name of listScriptFonts(snapshots)) {
    await loadFont(workspace.device, scriptFonts[name]);
  }
  for (const snapshot of snapshots) {
    const ids = new Set(snapshotPhotos(snapshot).map(({ id }) => id));
    for (const id of ids) {
      hasSignal &&= await fetchSmallPhoto(workspace, id).then(
        () => true,
        error => error.status !== 0,
      );
      await findPrintPhoto(workspace, id, choosePrintSize(ids.size));
    }
  }
};

// Loads the code, the fonts and colleagues' photos while the parties read, so
// that the PDFs follow the last signature at once. It never fails: whatever
// goes wrong here is met again, and reported, when a PDF is made.
export const preparePdfs = (workspace, { documents }) =>
  prepare(
    workspace,
    documents.map(({ snapshot }) => snapshot),
  ).catch(() => {});
