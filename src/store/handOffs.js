import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createCheckOff } from './actions/checkOff';
import { readDraft } from './actions/drafts';
import { findingDraftKey } from './actions/handOffs';
import { useJob } from './job';
import { useAsync } from './useAsync';
import { useSelected, useWorkspace } from './workspace';

export const CheckOffContext = createContext(null);

export const useCheckOff = () => useContext(CheckOffContext);

// The check-off of a loaded shipment's open hand-off, for CheckOffContext.
export const useNewCheckOff = (shipmentId, handOffId) => {
  const workspace = useWorkspace();
  const checkOff = useMemo(
    () => createCheckOff(workspace, shipmentId, handOffId),
    [workspace, shipmentId, handOffId],
  );
  useEffect(() => checkOff.follow(), [checkOff]);
  return checkOff;
};

// `useSelected`, for the check-off in hand.
export const useChecked = select => {
  const checkOff = useCheckOff();
  return useSelected(() => select(checkOff));
};

// The job to draw from. `checkOff.job` changes in place, and is for handlers.
export const useCheckOffJob = () => useJob(useCheckOff().handOff.shipmentId);

// The open damage form, `{ itemId, form }` or null. It comes back after a restart.
export const useFindingDraft = handOff => {
  const { drafts } = useWorkspace();
  const key = findingDraftKey(handOff);
  const kept = useAsync(readDraft, [key]).data;
  const [edited, setFinding] = useState(undefined);
  const finding = edited === undefined ? (kept ?? null) : edited;
  const latest = useRef(finding);
  useEffect(() => {
    latest.current = finding;
  }, [finding]);

  const store = value => {
    latest.current = value;
    setFinding(value);
    return drafts.write(key, value);
  };

  return {
    finding,
    open: setFinding,
    // A photo may arrive after its form was discarded.
    change: value => {
      if (latest.current?.itemId === value.itemId) {
        // A full disk is reported when the form is saved.
        store(value).catch(() => {});
      }
    },
    keep: () => store(latest.current),
    close: () => store(null),
  };
};
