import { termsOf } from '../../custody/handOffs.js';
import { withoutBlanks } from '../lines.js';

const RESULTS = ['present', 'damaged', 'missing'];

const findReceipt = snapshots =>
  snapshots.find(({ kind }) => kind === 'handoff_receipt');

const listCells = ({ sheets }) => sheets.flatMap(sheet => sheet.cells);

// The hand-off record that a sitting's snapshots write, or null. For version 1
// it must stay exactly what phones have already queued.
export const buildSignedHandOff = (snapshots, completedAt) => {
  const receipt = findReceipt(snapshots);
  if (!receipt) {
    return null;
  }
  const { handOff, shipment } = receipt;
  return {
    id: handOff.id,
    shipmentId: shipment.id,
    ...termsOf(handOff),
    state: 'signed',
    completedAt,
    checks: listCells(handOff)
      .filter(cell => RESULTS.includes(cell.mark))
      .map(({ itemId, mark, method, shortBy, damageIds }) =>
        withoutBlanks({ itemId, result: mark, method, shortBy, damageIds }),
      ),
  };
};

// What the server asks of a sitting's hand-off.
export const checkHandOff = (snapshots, requireThat) => {
  const receipt = findReceipt(snapshots);
  if (!receipt) {
    return;
  }
  const marks = new Set(listCells(receipt.handOff).map(cell => cell.mark));
  requireThat(
    receipt.handOffId === receipt.handOff.id,
    'The receipt names another hand-off',
  );
  requireThat(!marks.has('unchecked'), 'An item was not checked');
  requireThat(
    !(marks.has('missing') || marks.has('damaged')) ||
      snapshots.some(({ kind }) => kind === 'exception'),
    'Missing or damaged items need an exception report',
  );
};
