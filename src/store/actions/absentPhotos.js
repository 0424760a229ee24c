import { photoPath } from '../../db/paths.js';
import {
  describeAbsentPhotos,
  describePhotosOnServer,
} from '../../domain/passing/arrival.js';
import { findBestCopy } from './colleaguesPhotos.js';

// Says which of a job's photos are neither here nor on the server.
const describeUnsentPhotos = async ({ folder }, job, photos) => {
  const absent = [];
  for (const photo of photos.filter(({ remoteKey }) => !remoteKey)) {
    if (!(await folder.exists(photoPath(photo.id)))) {
      absent.push(photo);
    }
  }
  return describeAbsentPhotos(job, absent);
};

// Says where all the photos are that a pass has left this phone without. A
// small copy has no hash to prove it by, so it is never passed.
export const describeLackingPhotos = async (workspace, job) => {
  const photos = job.contents.all('photos');
  let onServerCount = 0;
  for (const { id } of photos.filter(({ remoteKey }) => remoteKey)) {
    onServerCount += Number(!(await findBestCopy(workspace, id)));
  }
  return [
    ...(await describeUnsentPhotos(workspace, job, photos)),
    ...(onServerCount > 0 ? [describePhotosOnServer(onServerCount)] : []),
  ];
};

// Says which photos on show are unsent. Their job is in memory.
export const describePhotosElsewhere = async (workspace, ...photoIds) => {
  const { holdings, loadedJob } = workspace.replica;
  for (const job of holdings.ids().map(loadedJob).filter(Boolean)) {
    const photos = photoIds
      .map(id => job.contents.get('photos', id))
      .filter(Boolean);
    if (photos.length > 0) {
      return describeUnsentPhotos(workspace, job, photos);
    }
  }
  return [];
};
