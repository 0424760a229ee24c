import { findLikelyPairs } from '../../../src/domain/orders/likelyPairs.js';

const order = (id, fields) => ({
  id,
  number: id,
  source: id.startsWith('L') ? 'local' : 'assigned',
  status: 'inventorying',
  customerName: 'Maria Schmidt',
  originAddress: '18 Alder Street, Denver, CO',
  destAddress: '902 Mesa Drive, Austin, TX',
  moveDate: '2027-01-06',
  phone: '',
  reference: '',
  ...fields,
});

const other = { customerName: 'Wei Chen', moveDate: '2027-06-01' };

test.each([
  ['its reference', { reference: 'ab 204471' }, other, 'reference'],
  ['the office’s reference', {}, { ...other, reference: 'L-1' }, 'reference'],
  ['the customer', {}, { customerName: 'Schmidt, Maria' }, 'customer'],
  ['surname and street', {}, { customerName: 'Hans Schmidt' }, 'customer'],
  ['nothing, months apart', {}, { moveDate: '2027-06-01' }, undefined],
  ['nothing, once deleted', {}, { deleted: true }, undefined],
  ['nothing, in training', { source: 'training' }, {}, undefined],
])('a local order is paired by %s', (_, local, office, reason) => {
  const pairs = findLikelyPairs([
    order('L-1', local),
    order('AB-204471', office),
    order('AB-9', { ...other, customerName: 'Omar Haddad' }),
  ]);
  expect(pairs.map(pair => [pair.office.id, pair.reason])).toEqual(
    reason ? [['AB-204471', reason]] : [],
  );
});
