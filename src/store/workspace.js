import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { atomFamily, useRecoilCallback, useRecoilValue } from 'recoil';
import { watchForeground, watchNetwork } from '../device/network';

// Screens keep their workspace until they are gone, even after a sign-out.
export const WorkspaceContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);

// Records live in the workspace, where a write costs the same however large
// the job. Recoil holds a count of the writes to each topic, which is what
// screens watch, such as 'directory', 'queue', 'media' or a shipment's id.
const revisionState = atomFamily({ key: 'revision', default: 0 });

// A covered screen does no work for changes until it is shown again.
export const useRevision = topic => {
  const isFocused = useIsFocused();
  const revision = useRecoilValue(revisionState(isFocused ? topic : 'covered'));
  const shown = useRef(revision);
  if (isFocused) {
    shown.current = revision;
  }
  return shown.current;
};

// The organisation's records, in a wrapper that is new after each change.
export const useDirectory = () => {
  const { directory } = useWorkspace();
  const revision = useRevision('directory');
  return useMemo(() => ({ ...directory, revision }), [directory, revision]);
};

export const useUser = () => {
  useRevision('crew');
  return useWorkspace().user;
};

const topicsOf = (news, replica) => {
  const types = new Set(news.directory.map(({ type }) => type));
  return [
    // Only a shipment in memory can be on a screen, and a pull may name 5,000.
    ...Array.from(news.shipmentIds).filter(id => replica.loadedJob(id)),
    ...['queue', 'media', 'holdings'].filter(topic => news[topic]),
    ...(types.size > 0 ? ['directory'] : []),
    ...(types.has('crew') || types.has('organisations') ? ['crew'] : []),
  ];
};

// Mounted once for a signed-in user.
export const useWorkspaceLifecycle = (workspace, backgroundWork) => {
  const revise = useRecoilCallback(
    ({ set }) =>
      topics =>
        topics.forEach(topic => set(revisionState(topic), count => count + 1)),
    [],
  );

  useEffect(() => {
    const { replica, sync } = workspace;
    const stops = [
      replica.subscribe(
        news => news.loading || revise(topicsOf(news, replica)),
      ),
      sync.subscribe(() => revise(['sync'])),
      watchNetwork(online => online && sync.soon()),
      watchForeground(sync.soon),
      ...backgroundWork.map(start => start(workspace, revise)),
    ];
    workspace.directoryLoaded.then(
      () => revise(['directory']),
      () => {},
    );
    return () => stops.forEach(stop => stop?.());
  }, [workspace, backgroundWork, revise]);
};
