import { tooManyPhotos } from '../../domain/inventory/photos.js';
import { limits } from '../../domain/limits.js';
import { discardPhoto, keepPhoto } from './photoFiles.js';

// Hands each photo to `onPhoto` once it is in durable storage, and gives how
// many were picked. One bad file does not cost the others.
export const takePhotos = async (
  workspace,
  { source, held, beforePick, onPhoto },
) => {
  const room = limits.photosPerOwner - held;
  if (room < 1) {
    throw tooManyPhotos();
  }
  // Android may kill the app while the camera is open.
  await beforePick?.();
  // Some pickers cut a selection short in silence. One extra shows that.
  const uris = await workspace.device.pickPhotos({ source, limit: room + 1 });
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
  return uris.length;
};

// Frees the files of photos that a form took and no record names.
export const discardUnsavedPhotos = async (workspace, shipmentId, ids) => {
  const { contents } = await workspace.loadJob(shipmentId);
  for (const id of ids.filter(one => !contents.get('photos', one))) {
    await discardPhoto(workspace, id);
  }
};
