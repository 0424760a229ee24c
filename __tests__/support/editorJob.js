import { createOrder } from '../../src/store/actions/orders.js';
import { startNewRoll } from '../../src/store/actions/tags.js';

export const sampleOrder = {
  source: 'local',
  customerName: 'Maria Schmidt',
  originAddress: '18 Alder St, Denver, CO',
  destAddress: '902 Mesa Dr, Austin, TX',
  moveDate: '2027-01-06',
};

export const startBlueRoll = (workspace, shipmentId, roll) =>
  startNewRoll(workspace, shipmentId, {
    colour: 'blue',
    prefix: 'B',
    startNo: 1,
    endNo: 100,
    lotNo: '',
    ...roll,
  });

// A new order with a roll on it. Gives the order's id.
export const startJob = async (workspace, roll) => {
  const shipmentId = await createOrder(workspace, sampleOrder);
  await startBlueRoll(workspace, shipmentId, roll);
  return shipmentId;
};
