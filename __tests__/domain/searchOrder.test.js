import { createShipmentIndex } from '../../src/domain/search/index.js';
import { sampleShipments } from '../support/sampleShipments.js';

const today = '2027-01-06';
const move = (id, more) => ({
  id,
  number: id,
  customerName: 'Pat Lee',
  originAddress: '9 Elm Rd, Denver, CO 80205',
  destAddress: '4 Pine Ave, Waco, TX',
  status: 'draft',
  moveDate: today,
  assignedUserIds: [],
  ...more,
});
const find = (index, query, options) =>
  index.search(query, { today, ...options }).map(hit => hit.shipment.id);

test('equal matches are the user’s own, then those under way, then the nearest', () => {
  const inOrder = [
    move('own-today', { assignedUserIds: ['ana'] }),
    move('own-on-the-road', {
      custodianUserId: 'ana',
      status: 'in_transit',
      moveDate: '2027-01-02',
    }),
    move('own-next-month', { createdBy: 'ana', moveDate: '2027-02-06' }),
    move('today'),
    move('stored', { status: 'in_transit', moveDate: '2026-06-01' }),
    move('tomorrow', { moveDate: '2027-01-07' }),
    move('yesterday', { status: 'delivered', moveDate: '2027-01-05' }),
    move('next-year', { moveDate: '2028-01-06' }),
  ];
  for (const shipments of [inOrder, [...inOrder].reverse()]) {
    const index = createShipmentIndex(shipments, { userId: 'ana' });
    expect(find(index, 'Denver')).toEqual(inOrder.map(({ id }) => id));
  }
});

test('a better match still comes before the user’s own', () => {
  const index = createShipmentIndex(
    [
      move('own', { createdBy: 'ana' }),
      move('named', { customerName: 'John Denver', moveDate: '2020-01-01' }),
    ],
    { userId: 'ana' },
  );
  expect(find(index, 'Denver')).toEqual(['named', 'own']);
});

test('the order follows the date past midnight', () => {
  const index = createShipmentIndex([
    move('first'),
    move('second', { moveDate: '2027-01-07' }),
  ]);
  expect(find(index, 'Denver')).toEqual(['first', 'second']);
  expect(find(index, 'Denver', { today: '2027-01-07' })).toEqual([
    'second',
    'first',
  ]);
});

test.each([
  '+1 269 555',
  '+1 (269) 555-0142',
  '+12695550142',
  '1-269-555',
  '+1 269',
  '269 555 0142',
])('%s finds the phone number however it was stored', query => {
  const index = createShipmentIndex([
    move('plain', { phone: '(269) 555-0142' }),
    move('international', { phone: '+1 269 555 0142' }),
    move('other', { phone: '(303) 555-0199' }),
  ]);
  expect(find(index, query).sort()).toEqual(['international', 'plain']);
});

test.each(['Smidt', 'Shmidt', 'Schmit'])(
  '%s finds Schmidt ahead of a crowd of Smiths',
  query => {
    const crowd = sampleShipments(200).map(one => ({
      ...one,
      customerName: 'John Smith',
    }));
    const index = createShipmentIndex([
      move('wanted', { customerName: 'Anna Schmidt' }),
      ...crowd,
    ]);
    expect(find(index, query)[0]).toBe('wanted');
  },
);
