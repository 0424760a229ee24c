import { useEffect, useState } from 'react';
import { useWorkspace } from './workspace';

// What only the server holds, as `{ data, error, reload }`. `fetchData` gets
// the workspace. Data stays on show while it is being reloaded.
export const useServerData = fetchData => {
  const workspace = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isLatest = true;
    fetchData(workspace).then(
      data => isLatest && setOutcome({ data }),
      error => isLatest && setOutcome({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [workspace, fetchData, attempt]);

  const reload = () => {
    setOutcome(({ data }) => ({ data }));
    setAttempt(count => count + 1);
  };
  return { ...outcome, reload };
};
