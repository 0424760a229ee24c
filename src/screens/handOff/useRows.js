import { useEffect, useMemo, useState } from 'react';
import {
  numberRows,
  outstandingRows,
  placeRows,
  roomRows,
} from '../../domain/custody/checkOff/rows';
import { useChecked, useCheckOff } from '../../store/handOffs';

const PAUSE_MS = 1500;

// Checked rows leave Outstanding only after a pause in the tapping, so the next
// piece never slides under a finger.
const usePauses = isWanted => {
  const [pauses, setPauses] = useState(0);
  const lastTap = useChecked(
    ({ summary, touchedId }) => isWanted && [summary(), touchedId()],
  );
  useEffect(() => {
    const timer =
      lastTap && setTimeout(() => setPauses(count => count + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);
  return pauses;
};

const useRows = (view, columns) => {
  const checkOff = useCheckOff();
  const listing = useChecked(({ summary }) => summary().listing);
  const extras = useChecked(({ summary }) => summary().extras);
  const pauses = usePauses(view === 'outstanding');
  return useMemo(() => {
    const checklist = checkOff.whole();
    return view === 'numbers'
      ? numberRows(checkOff.job, checklist, columns)
      : {
          outstanding: outstandingRows,
          rooms: roomRows,
          places: placeRows,
        }[view](checklist);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the checklist is live
  }, [checkOff, view, columns, listing, extras, pauses]);
};

export default useRows;
