import { useState } from 'react';
import { readPosition } from '../device/location';
import { createSigningFlow } from './actions/signingFlow';
import { useAsync } from './useAsync';
import { useSelected, useWorkspace } from './workspace';

// `[state, flow]` of the sitting for `{ shipmentId, purpose, handOffId }`.
export const useSigningFlow = (job, target) => {
  const workspace = useWorkspace();
  const [flow] = useState(() => createSigningFlow(workspace, target));
  useAsync(flow.followJob, [], { refreshOn: job });
  return [useSelected(flow.read), flow];
};

const findPosition = () => readPosition();

// Asks for the position while the crew still holds the phone. A signature takes
// whatever has arrived by then, and never waits.
export const useLatestPosition = () => useAsync(findPosition).data ?? null;
