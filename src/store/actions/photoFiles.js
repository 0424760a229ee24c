import { photoSizes } from '../../config/index.js';
import { photoPath } from '../../db/paths.js';
import { newId } from '../../domain/ids.js';
import { createTurns } from '../../domain/turns.js';
import {
  fetchFullPhoto,
  fetchSmallPhoto,
  findBestCopy,
} from './colleaguesPhotos.js';
import { discardPrintPhotos, preparePrintPhoto } from './printPhotos.js';

// One at a time: a decoded photo takes tens of megabytes.
const inTurn = createTurns();

const storeCopy = async ({ device, folder }, uri, id, size) => {
  const copy = await device.resizePhoto(uri, photoSizes[size]);
  await folder.adopt(copy.uri, photoPath(id, size));
  return copy;
};

// The path of a photo in one of the sizes, which is made when first asked for.
// Null when the photo has not reached this phone.
export const photoFile = async (workspace, id, size) => {
  const { folder } = workspace;
  const path = photoPath(id, size);
  if (await folder.exists(path)) {
    return path;
  }
  return inTurn(async () => {
    const source = size !== 'full' && (await findBestCopy(workspace, id));
    if (!source) {
      return null;
    }
    if (!(await folder.exists(path))) {
      await storeCopy(workspace, await folder.uri(source), id, size);
    }
    return path;
  });
};

// Moves a picked photo to durable storage and gives the facts of its record.
export const keepPhoto = (workspace, uri, source) =>
  inTurn(async () => {
    const id = newId();
    const { width, height } = await storeCopy(workspace, uri, id, 'full');
    const hash = await workspace.folder.hash(photoPath(id));
    preparePrintPhoto(workspace, id);
    return { id, hash, width, height, source, takenAt: workspace.now() };
  });

// Only for a photo that was never saved to a record.
export const discardPhoto = async (workspace, id) => {
  const { folder } = workspace;
  for (const size of Object.keys(photoSizes)) {
    if (await folder.exists(photoPath(id, size))) {
      await folder.remove(photoPath(id, size));
    }
  }
  await discardPrintPhotos(workspace, id);
};

// For showing a photo in one of the sizes, or as the 'best' copy that is here.
// Looking at a colleague's photo fetches it.
export const findPhotoUri = async (workspace, id, size) => {
  const find = () =>
    size === 'best'
      ? findBestCopy(workspace, id)
      : photoFile(workspace, id, size);
  const fetchPhoto = size === 'full' ? fetchFullPhoto : fetchSmallPhoto;
  const path = (await find()) ?? (await fetchPhoto(workspace, id).then(find));
  return path && workspace.folder.uri(path);
};
