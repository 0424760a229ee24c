import { useEffect, useEffectEvent, useRef } from 'react';
import { showError, showToast } from '../../components';
import { t } from '../../domain/language';
import { takePhotos } from '../../store/actions/damagePhotos';
import { handOverRescuedPhoto } from '../../store/actions/interruptedPhotos';
import { useSelected, useWorkspace } from '../../store/workspace';

// Photos for one item or damage. `ownerKey` names it across a restart, and
// `keepDraft` stores its form. A form awaits `settled()` before it saves, or a
// photo still being shrunk would miss its record.
const usePhotoTaking = ({ ownerKey, onPhoto, keepDraft }) => {
  const workspace = useWorkspace();
  const running = useRef([]);

  const hasRescued = useSelected(
    ({ rescuedPhotos }) => ownerKey in rescuedPhotos,
  );
  const takeRescued = useEffectEvent(() =>
    handOverRescuedPhoto(workspace, ownerKey, onPhoto, keepDraft).then(
      () =>
        showToast(t('The photo that you took before the app closed is here.')),
      showError,
    ),
  );
  useEffect(() => {
    if (hasRescued) {
      takeRescued();
    }
  }, [hasRescued, ownerKey]);

  const take = async request => {
    const taking = takePhotos(workspace, {
      ownerKey,
      onPhoto,
      beforePick: keepDraft,
      ...request,
    });
    running.current.push(taking);
    if ((await taking) === 0) {
      showToast(t('No photo was added.'), { tone: 'neutral' });
    }
  };

  return { take, settled: () => Promise.allSettled(running.current) };
};

export default usePhotoTaking;
