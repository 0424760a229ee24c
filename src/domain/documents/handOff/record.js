import { pick } from '../../collections.js';
import { listLinks } from '../../custody/chain.js';
import { followLinks } from '../../custody/holders.js';
import { withoutBlanks } from '../lines.js';
import { signedTerms } from './schema.js';

const LAST_OF_ITS_STEP = '9999-01-01T00:00:00.000Z';

const RESULTS = ['present', 'damaged', 'missing'];

const findReceipt = snapshots =>
  snapshots.find(({ kind }) => kind === 'handoff_receipt');

const listCells = ({ sheets }) => sheets.flatMap(sheet => sheet.cells);

const isChecked = cell => RESULTS.includes(cell.mark);

const buildCheck = ({ itemId, mark, method, shortBy, damageIds }) =>
  withoutBlanks({ itemId, result: mark, method, shortBy, damageIds });

// What version 2 adds: the units, and what stayed. See custody/moves.js.
const buildCountedFields = ({ handOff, sittingId, refusal }, sealedAt) => {
  const cells = listCells(handOff);
  return {
    ...pick(handOff, ['fromKind', 'fromCompany', 'storage', 'step', 'isLast']),
    sittingId,
    checks: cells.filter(isChecked).map(cell => ({
      ...buildCheck(cell),
      quantity: cell.quantity ?? 1,
      ...withoutBlanks(
        pick(cell, ['handed', 'found', 'lost', 'place', 'wasKept']),
      ),
    })),
    stays: cells
      .filter(cell => cell.staying)
      .map(({ itemId, quantity = 1, staying, stayReason, wasKept }) => ({
        itemId,
        quantity,
        count: staying,
        reason: stayReason,
        ...withoutBlanks({ wasKept }),
      })),
    extraIds: handOff.extras.map(({ id }) => id),
    unsigned: null,
    // The crew's report lets later hand-offs go ahead, but completes nothing.
    ...(refusal && {
      state: 'open',
      completedAt: null,
      unsigned: { reason: refusal.reason, name: refusal.name, at: sealedAt },
    }),
  };
};

// The hand-off record that a sitting's snapshots write, or null. For version 1
// it must stay exactly what phones have already queued.
export const buildSignedHandOff = (snapshots, completedAt) => {
  const snapshot =
    findReceipt(snapshots) ??
    snapshots.find(({ refusal, handOff }) => refusal && handOff?.step);
  if (!snapshot) {
    return null;
  }
  const { handOff, shipment } = snapshot;
  return {
    id: handOff.id,
    shipmentId: shipment.id,
    ...pick(handOff, signedTerms),
    state: 'signed',
    completedAt,
    ...(handOff.step
      ? buildCountedFields(snapshot, completedAt)
      : { checks: listCells(handOff).filter(isChecked).map(buildCheck) }),
  };
};

// Whether signing these facts would leave nothing to deliver.
export const isLastHandOff = (job, handOff) => {
  const others = job.contents
    .all('handOffs')
    .filter(({ id }) => id !== handOff.id);
  if (![handOff, ...others].some(({ event }) => event === 'delivery')) {
    return false;
  }
  const snapshot = { kind: 'handoff_receipt', shipment: job.shipment, handOff };
  const signed = buildSignedHandOff([snapshot], LAST_OF_ITS_STEP);
  return followLinks(listLinks([...others, signed])).isDelivered;
};

// What a document's record says of the late findings that it signs for.
export const listSignedLateFindings = ({ exceptions, refusal }) =>
  exceptions?.late && !refusal
    ? { lateFindingIds: exceptions.late.map(({ id }) => id) }
    : {};

const addsUp = cell => {
  const { quantity = 1, handed = 0, found = 0, lost = 0, staying = 0 } = cell;
  return (
    handed + lost + staying <= quantity &&
    found <= handed &&
    handed > 0 === (cell.mark === 'present' || cell.mark === 'damaged') &&
    (lost > 0 || cell.mark !== 'missing') &&
    staying > 0 === Boolean(cell.stayReason) &&
    (staying === 0 || Boolean(cell.itemId))
  );
};

const checkCounts = (handOff, requireThat) => {
  const cells = listCells(handOff).filter(cell => cell.mark !== 'void');
  requireThat(
    ['fromKind', 'fromCompany', 'storage', 'isLast'].every(
      name => name in handOff,
    ) && (handOff.fromKind === 'crew') === Boolean(handOff.fromUserId),
    'The hand-off does not say who gives',
  );
  requireThat(
    cells.every(addsUp) &&
      new Set(cells.map(cell => cell.itemId)).size === cells.length,
    'The quantities of an item do not add up',
  );
};

// What the server asks of a sitting's hand-off.
export const checkHandOff = (snapshots, requireThat) => {
  snapshots
    .filter(({ handOff }) => handOff?.step)
    .forEach(({ handOff }) => checkCounts(handOff, requireThat));
  const receipt = findReceipt(snapshots);
  if (!receipt) {
    return;
  }
  const cells = listCells(receipt.handOff);
  const hasMark = wanted => cells.some(({ mark }) => mark === wanted);
  requireThat(
    receipt.handOffId === receipt.handOff.id,
    'The receipt names another hand-off',
  );
  requireThat(!hasMark('unchecked'), 'An item was not checked');
  requireThat(
    !(
      hasMark('missing') ||
      hasMark('damaged') ||
      cells.some(one => one.lost)
    ) || snapshots.some(({ kind }) => kind === 'exception'),
    'Missing or damaged items need an exception report',
  );
};
