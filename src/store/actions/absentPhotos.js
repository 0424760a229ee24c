import { photoPath } from '../../db/paths.js';
import { describeAbsentPhotos } from '../../domain/passing/arrival.js';

// Says which of a job's photos are neither here nor on the server.
export const describeUnsentPhotos = async ({ folder }, job, photos) => {
  const absent = [];
  for (const photo of photos.filter(({ remoteKey }) => !remoteKey)) {
    if (!(await folder.exists(photoPath(photo.id)))) {
      absent.push(photo);
    }
  }
  return describeAbsentPhotos(job, absent);
};

// The same for photos on show, whose job is therefore in memory.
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
