import { atom, useRecoilState } from 'recoil';
import {
  readCurrentShipmentId,
  rememberCurrentShipment,
} from './actions/currentShipment';
import { useAsync } from './useAsync';
import { useWorkspace } from './workspace';

// The shipment opened last, which the Scan and Paperwork tabs work on.
const currentShipmentState = atom({ key: 'currentShipment', default: null });

export const useCurrentShipmentId = () => useRecoilState(currentShipmentState);

// As `useCurrentShipmentId`, but it outlasts a restart.
export const useRememberedShipmentId = () => {
  const workspace = useWorkspace();
  const [chosenId, setChosenId] = useCurrentShipmentId();
  const { data: storedId } = useAsync(chosenId ? null : readCurrentShipmentId);
  const choose = shipmentId => {
    if (shipmentId !== chosenId) {
      setChosenId(shipmentId);
      rememberCurrentShipment(workspace, shipmentId);
    }
  };
  return [chosenId ?? storedId ?? null, choose];
};
