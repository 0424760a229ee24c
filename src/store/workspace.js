import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { watchForeground, watchNetwork } from '../device/network';
import { isShallowEqual } from '../utils/isShallowEqual';
import { selectDirectory, selectUser } from './selectors';

// Screens keep their workspace until they are gone, even after a sign-out.
export const WorkspaceContext = createContext(null);

// For passing to actions. What a screen shows comes from `useSelected`.
export const useWorkspace = () => useContext(WorkspaceContext);

// Gives `select(workspace)`, and draws again only when that has changed. An
// array or plain object counts as unchanged while its members are.
export const useSelected = select => {
  const workspace = useWorkspace();
  const navigation = useContext(NavigationContext);
  const { changes } = workspace;

  // A covered screen does no work for changes until it is shown again.
  const subscribe = useCallback(
    check => {
      const stops = [
        changes.subscribe(() => navigation?.isFocused() !== false && check()),
        navigation?.addListener('focus', check),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [changes, navigation],
  );

  return useSyncExternalStoreWithSelector(
    subscribe,
    changes.countAnnouncements,
    null,
    () => select(workspace),
    isShallowEqual,
  );
};

export const useDirectory = () => useSelected(selectDirectory);

export const useUser = () => useSelected(selectUser);

// Mounted once for a signed-in user.
export const useWorkspaceLifecycle = (workspace, backgroundWork) => {
  useEffect(() => {
    const { sync } = workspace;
    const stops = [
      watchNetwork(online => online && sync.soon()),
      watchForeground(sync.soon),
      ...backgroundWork.map(start => start(workspace)),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [workspace, backgroundWork]);
};
