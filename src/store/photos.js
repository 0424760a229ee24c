import { useState } from 'react';
import { findPhotoUri } from './actions/photoFiles';
import { selectMediaRevision } from './selectors';
import { useAsync } from './useAsync';
import { useSelected } from './workspace';

// A uri for <Image>, or null until the photo has reached this phone. It also
// stays null if no copy can be made, as on a full disk.
export const usePhotoUri = (id, size = 'thumbnail') => {
  const [isWaiting, setWaiting] = useState(false);
  const refreshOn = useSelected(
    workspace => isWaiting && selectMediaRevision(workspace),
  );
  const { data, error } = useAsync(findPhotoUri, [id, size], { refreshOn });
  if (!isWaiting && (data === null || error)) {
    setWaiting(true);
  }
  return data ?? null;
};
