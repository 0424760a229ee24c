import { ben, createMove } from '../../server/demo/sample/move.js';
import {
  buildChecklist,
  currentHandOff,
  markRestPresent,
} from '../../src/domain/custody/index.js';
import {
  describeDocument,
  listParagraphs,
} from '../../src/domain/documents/content/index.js';
import { checkSitting } from '../../src/domain/documents/index.js';
import { sayInEnglish } from '../../src/domain/documents/speaker.js';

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

export const listOf = ({ job }) => buildChecklist(job, currentHandOff(job));

export const finish = move => {
  const handOffId = currentHandOff(move.job).id;
  move.save(markRestPresent(move.job, { handOffId }));
  return move.sign({ purpose: 'handOff', handOffId });
};

export const toCustomer = { kind: 'customer' };

const readAloud = snapshot =>
  describeDocument(snapshot)
    .flatMap(listParagraphs)
    .filter(({ text }) => text)
    .map(({ text }) => sayInEnglish(text))
    .join(' ');

// Signs a hand-off as the server would accept it, and gives the English text of
// each document by kind.
export const signAndRead = (move, request) => {
  const signed = move.sign(request);
  checkSitting(move.changes[move.changes.length - 1]);
  return Object.fromEntries(
    signed.map(({ document }) => [
      document.kind,
      readAloud(move.snapshots[document.contentHash]),
    ]),
  );
};

export const finishAndRead = (
  move,
  handOffId = currentHandOff(move.job).id,
) => {
  move.save(markRestPresent(move.job, { handOffId }));
  return signAndRead(move, { purpose: 'handOff', handOffId });
};
