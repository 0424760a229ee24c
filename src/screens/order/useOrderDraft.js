import { useEffect } from 'react';
import { keepOrderDraft } from '../../store/actions/orderDrafts';
import { useWorkspace } from '../../store/workspace';

// Keeps what is typed through a restart. Gives the function that forgets it.
const useOrderDraft = (shipmentId, before, { values, dirty }) => {
  const workspace = useWorkspace();

  useEffect(() => {
    keepOrderDraft(workspace, shipmentId, dirty ? { before, values } : null);
  }, [workspace, shipmentId, before, values, dirty]);

  return () => keepOrderDraft(workspace, shipmentId, null);
};

export default useOrderDraft;
