import { useEffect, useRef, useState } from 'react';
import { readPosition } from '../device/location';
import { createSigningFlow, startingState } from './actions/signingFlow';
import { useWorkspace } from './workspace';

// `[state, flow]` of the sitting for `{ shipmentId, purpose, handOffId }`.
export const useSigningFlow = (job, target) => {
  const workspace = useWorkspace();
  const [state, setState] = useState(startingState);
  const [flow] = useState(() => createSigningFlow(workspace, target, setState));

  useEffect(() => {
    flow.followJob();
  }, [flow, job]);

  return [state, flow];
};

// Asks for the position while the crew still holds the phone. A signature takes
// whatever has arrived by then, and never waits.
export const useLatestPosition = () => {
  const position = useRef(null);
  useEffect(() => {
    readPosition().then(found => {
      position.current = found;
    });
  }, []);
  return () => position.current;
};
