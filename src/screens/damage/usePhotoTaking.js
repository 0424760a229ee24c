import { useRef } from 'react';
import { showToast } from '../../components';
import { takePhotos } from '../../store/actions/damagePhotos';
import { useWorkspace } from '../../store/workspace';

// A form awaits `settled()` before it saves, or a photo still being shrunk
// would miss its record.
const usePhotoTaking = beforePick => {
  const workspace = useWorkspace();
  const running = useRef([]);

  const take = async request => {
    const taking = takePhotos(workspace, { ...request, beforePick });
    running.current.push(taking);
    if ((await taking) === 0) {
      showToast('No photo was added.', { tone: 'neutral' });
    }
  };

  return { take, settled: () => Promise.allSettled(running.current) };
};

export default usePhotoTaking;
