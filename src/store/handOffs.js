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
  const latest = useRef(finding);
  latest.current = finding;

  useEffect(() => {
    drafts.read(key).then(
      saved => saved && setFinding(open => open ?? saved),
      // Only a closed database fails to be read, and its screens are leaving.
      () => {},
    );
  }, [drafts, key]);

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
