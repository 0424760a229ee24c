import { useEffect, useState } from 'react';
import { isShallowEqual } from '../utils/isShallowEqual';
import { useWorkspace } from './workspace';

const NO_ARGUMENTS = [];

// Runs `action(workspace, ...args)` and gives `{ data, error, reload }`. Both
// are undefined while it runs, and for a null action. Other arguments start
// afresh; after `reload`, or a new `refreshOn`, the data stays on show until
// the next has come. An answer that was overtaken is dropped.
export const useAsync = (action, args = NO_ARGUMENTS, { refreshOn } = {}) => {
  const workspace = useWorkspace();
  const [request, setRequest] = useState({ action, args });
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  const isCurrent =
    request.action === action && isShallowEqual(request.args, args);
  if (!isCurrent) {
    setRequest({ action, args });
  }

  useEffect(() => {
    let isLatest = true;
    request.action?.(workspace, ...request.args).then(
      data => isLatest && setOutcome({ request, data }),
      error => isLatest && setOutcome({ request, error }),
    );
    return () => {
      isLatest = false;
    };
  }, [workspace, request, attempt, refreshOn]);

  const reload = () => {
    setOutcome(last => ({ ...last, error: undefined }));
    setAttempt(count => count + 1);
  };

  const { data, error } =
    isCurrent && outcome.request === request ? outcome : {};
  return { data, error, reload };
};
