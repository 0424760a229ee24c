import { photoPath } from '../../db/paths.js';
import { createTurns } from '../../domain/turns.js';
import {
  downloadFile,
  downloadSmallPhoto,
  isOnServer,
} from '../../sync/downloads.js';

// A long list must not crowd a weak link with its thumbnails.
const inTurn = createTurns();

// The path of the largest copy of a photo that is on this phone, or null.
export const findBestCopy = async ({ folder }, id) => {
  for (const path of [photoPath(id), photoPath(id, 'print')]) {
    if (await folder.exists(path)) {
      return path;
    }
  }
  return null;
};

const fetchIfOnServer = async (workspace, id, download) => {
  const file = await workspace.replica.media.find('photo', id);
  if (isOnServer(file)) {
    await download(workspace, file);
  }
};

// Both fail with no signal, and do nothing while the server lacks the photo.
export const fetchSmallPhoto = (workspace, id) =>
  inTurn(async () => {
    if (!(await findBestCopy(workspace, id))) {
      await fetchIfOnServer(workspace, id, downloadSmallPhoto);
    }
  });

export const fetchFullPhoto = (workspace, id) =>
  fetchIfOnServer(workspace, id, downloadFile);
