import { keepPhoto } from './photoFiles.js';

// Android may kill the app while the camera is open. The camera still writes
// its file, which the next start keeps for the form that asked for it.

const OPEN_CAMERA = 'open-camera';
const RESCUED = 'rescued-photos';

export const noteOpenCamera = ({ drafts }, ownerKey) =>
  drafts.write(OPEN_CAMERA, { ownerKey, since: Date.now() });

export const noteClosedCamera = ({ drafts }) => drafts.write(OPEN_CAMERA, null);

// Throws once the workspace is closed, which leaves the file for the next one.
export const requireOpenWorkspace = ({ drafts }) => drafts.read(OPEN_CAMERA);

const publish = (workspace, rescuedPhotos) => {
  workspace.rescuedPhotos = rescuedPhotos;
  workspace.changes.announce();
};

const rescue = async workspace => {
  const { device, drafts } = workspace;
  const rescued = (await drafts.read(RESCUED)) ?? {};
  const camera = await drafts.read(OPEN_CAMERA);
  if (camera) {
    const uri = await device.findAbandonedPhoto(camera.since);
    if (uri) {
      const photo = await keepPhoto(workspace, uri, 'camera');
      const takenAt = new Date(
        Date.parse(photo.takenAt) - (Date.now() - camera.since),
      ).toISOString();
      rescued[camera.ownerKey] = {
        ...photo,
        takenAt,
        createdBy: workspace.user.id,
      };
      await drafts.write(RESCUED, rescued);
      await device.discardPickedPhoto(uri);
    }
    await noteClosedCamera(workspace);
  }
  publish(workspace, rescued);
  await device.discardOldPickedPhotos();
};

// After a failure, as on a full disk, the next start tries again.
export const rescueInterruptedPhoto = workspace => {
  rescue(workspace).catch(() => {});
};

// `keep` stores the form that now holds the photo.
export const handOverRescuedPhoto = async (
  workspace,
  ownerKey,
  onPhoto,
  keep,
) => {
  const { [ownerKey]: photo, ...others } = workspace.rescuedPhotos;
  if (photo) {
    publish(workspace, others);
    onPhoto(photo);
    await keep?.();
    await workspace.drafts.write(RESCUED, others);
  }
};
