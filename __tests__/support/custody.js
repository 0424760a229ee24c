import { ben, createMove } from '../../server/demo/sample/move.js';
import {
  checklistOf,
  currentHandOff,
  markRestPresent,
} from '../../src/domain/custody/index.js';

export const toBen = { kind: 'crew', userId: ben.id };

export const toWarehouse = {
  kind: 'outside',
  name: 'Lee Park',
  company: 'Mesa Storage',
};

export const house = () => {
  const move = createMove();
  ['B1', 'B2', 'B3'].forEach(tag => move.addItem(tag));
  move.addItem('B4', { quantity: 6, room: 'Garage' });
  return move;
};

export const loaded = () => {
  const move = house();
  move.sign({ purpose: 'inventoryAndPickup' });
  return move;
};

export const listOf = ({ job }) => checklistOf(job, currentHandOff(job));

export const finish = move => {
  const handOffId = currentHandOff(move.job).id;
  move.save(markRestPresent(move.job, { handOffId }));
  return move.sign({ purpose: 'handOff', handOffId });
};
