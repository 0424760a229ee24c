import { atom, useRecoilState } from 'recoil';

// The shipment opened last, which the Scan and Paperwork tabs work on.
const currentShipmentState = atom({ key: 'currentShipment', default: null });

export const useCurrentShipmentId = () => useRecoilState(currentShipmentState);
