import { tooManyPhotos } from '../../domain/inventory/photos.js';
import { limits } from '../../domain/limits.js';
import {
  noteClosedCamera,
  noteOpenCamera,
  requireOpenWorkspace,
} from './interruptedPhotos.js';
import { discardPhoto, keepPhoto } from './photoFiles.js';

const keepEach = async (workspace, uris, { source, room, onPhoto }) => {
  let failure = uris.length > room ? tooManyPhotos() : null;
  for (const uri of uris.slice(0, room)) {
    try {
      const photo = await keepPhoto(workspace, uri, source);
      onPhoto({ ...photo, createdBy: workspace.user.id });
    } catch (error) {
      failure = error;
    }
  }
  if (failure) {
    throw failure;
  }
};

// Hands each photo to `onPhoto` once it is in durable storage, and gives how
// many were picked. One bad file does not cost the others.
export const takePhotos = async (
  workspace,
  { source, held, ownerKey, beforePick, onPhoto },
) => {
  const room = limits.photosPerOwner - held;
  if (room < 1) {
    throw tooManyPhotos();
  }
  // Android may kill the app while the camera is open.
  await beforePick?.();
  const { device } = workspace;
  if (source === 'camera') {
    await noteOpenCamera(workspace, ownerKey);
  }
  let uris = [];
  try {
    // Some pickers cut a selection short in silence. One extra shows that.
    uris = await device.pickPhotos({ source, limit: room + 1 });
    await requireOpenWorkspace(workspace);
    await keepEach(workspace, uris, { source, room, onPhoto });
    return uris.length;
  } finally {
    // Where the note cannot be cleared, the next start looks for the original.
    await noteClosedCamera(workspace)
      .then(() => Promise.all(uris.map(uri => device.discardPickedPhoto(uri))))
      .catch(() => {});
  }
};

// Frees the files of photos that a form took and no record names.
export const discardUnsavedPhotos = async (workspace, shipmentId, ids) => {
  const { contents } = await workspace.loadJob(shipmentId);
  for (const id of ids.filter(one => !contents.get('photos', one))) {
    await discardPhoto(workspace, id);
  }
};
