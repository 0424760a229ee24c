import { useEffect, useState } from 'react';
import { photoFile } from './actions/photoFiles';
import { useRevision, useWorkspace } from './workspace';

// A uri for <Image>, or null until the photo has reached this phone.
export const usePhotoUri = (id, size = 'thumbnail') => {
  const workspace = useWorkspace();
  const key = `${id}/${size}`;
  const [found, setFound] = useState({});
  const uri = found.key === key ? found.uri : null;
  const revision = useRevision(uri ? 'covered' : 'media');

  useEffect(() => {
    let isWanted = uri === null;
    const find = async () => {
      const path = await photoFile(workspace, id, size);
      const result = path && (await workspace.folder.uri(path));
      if (isWanted && result) {
        setFound({ key, uri: result });
      }
    };
    if (isWanted) {
      // The placeholder stays if no copy can be made, as on a full disk.
      find().catch(() => {});
    }
    return () => {
      isWanted = false;
    };
  }, [workspace, id, size, key, uri, revision]);

  return uri;
};
