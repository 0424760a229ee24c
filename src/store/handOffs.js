import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { createCheckOff } from './actions/checkOff';
import { findingDraftKey } from './actions/handOffs';
import { useWorkspace } from './workspace';

const DRAFT_DELAY_MS = 400;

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

// Renders again only when what `select(checkOff)` gives has changed.
export const useChecked = select => {
  const checkOff = useCheckOff();
  return useSyncExternalStore(checkOff.subscribe, () => select(checkOff));
};

// The open damage form, `{ itemId, form }` or null. It comes back after a restart.
export const useFindingDraft = handOff => {
  const { drafts } = useWorkspace();
  const key = findingDraftKey(handOff);
  const [finding, setFinding] = useState(null);
  const timer = useRef(null);

  useEffect(() => {
    drafts.read(key).then(
      saved => saved && setFinding(open => open ?? saved),
      // Only a closed database fails to be read, and its screens are leaving.
      () => {},
    );
  }, [drafts, key]);

  const store = value => {
    clearTimeout(timer.current);
    return drafts.write(key, value);
  };

  return {
    finding,
    open: setFinding,
    change: value => {
      setFinding(value);
      clearTimeout(timer.current);
      // A full disk is reported when the form is saved.
      timer.current = setTimeout(
        () => store(value).catch(() => {}),
        DRAFT_DELAY_MS,
      );
    },
    keep: () => store(finding),
    close: () => {
      setFinding(null);
      return store(null);
    },
  };
};
