import { photoPath } from '../../db/paths.js';
import { printSizes, shrinkForPrint } from '../../domain/pdf/printSizes.js';
import { createTurns } from '../../domain/turns.js';
import { findBestCopy } from './colleaguesPhotos.js';

// Apart from the camera's turns, so that the next photo never waits for these.
const inTurn = createTurns();

const makeCopy = async ({ device, folder }, id, size, sourcePath) => {
  const source = await folder.uri(sourcePath);
  // A copy that is too large must never be found under the final name.
  const attempt = photoPath(id, 'resizing');
  await shrinkForPrint(size, async step => {
    await folder.adopt((await device.resizePhoto(source, step)).uri, attempt);
    return { length: await folder.size(attempt) };
  });
  await folder.writeBytes(photoPath(id, size), await folder.readBytes(attempt));
  await folder.remove(attempt);
};

// The path of a photo in one of the `printSizes`, which is made if need be.
// Null when the photo has not reached this phone.
export const findPrintPhoto = async (workspace, id, size) => {
  const { folder } = workspace;
  const path = photoPath(id, size);
  if (await folder.exists(path)) {
    return path;
  }
  return inTurn(async () => {
    const source = await findBestCopy(workspace, id);
    if (!source) {
      return null;
    }
    if (!(await folder.exists(path))) {
      await makeCopy(workspace, id, size, source);
    }
    return path;
  });
};

// Makes a new photo's copies while the crew goes on working. Nobody knows yet
// how many photos will share its document. A failure is met again at printing.
export const preparePrintPhoto = (workspace, id) =>
  Promise.allSettled(
    Object.keys(printSizes).map(size => findPrintPhoto(workspace, id, size)),
  );

export const discardPrintPhotos = ({ folder }, id) =>
  inTurn(async () => {
    for (const size of Object.keys(printSizes)) {
      await folder.remove(photoPath(id, size));
    }
  });
