import moment from 'moment';
import {
  getPathFromState,
  getStateFromPath,
} from '../../src/navigation/addresses.js';
import { listAttention } from '../../src/domain/office/attention.js';
import { listSilentCrew } from '../../src/domain/office/silentCrew.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';

const today = '2027-01-06';

const order = (id, fields) => ({
  id,
  number: id,
  source: 'assigned',
  status: 'delivered',
  customerName: `Customer ${id}`,
  originAddress: `${id} Elm St`,
  destAddress: `${id} Oak St`,
  moveDate: '2027-01-04',
  assignedUserIds: [],
  contentsAt: 0,
  ...fields,
});

const listReasons = (shipment, more = {}) => {
  const directory = createRecordSet({
    shipments: [shipment],
    loadLinks: more.links ?? [],
  });
  return listAttention({ directory, today, ...more }).all.map(
    row => row.reason,
  );
};

test.each([
  [{}, []],
  [{ missingCount: 22, damagedCount: 1 }, ['missing', 'damaged']],
  [{ contested: true }, ['signedTwice']],
  [{ status: 'inventorying' }, ['overdue']],
  [{ status: 'draft', moveDate: today }, []],
  [{ status: 'inventorying', unsignedEvent: 'pickup' }, ['unsignedHandOff']],
  [{ missingCount: 1, status: 'closed' }, []],
  [{ missingCount: 1, source: 'training' }, []],
  [{ missingCount: 1, deleted: true }, []],
])('a shipment with %j needs attention for %j', (fields, reasons) => {
  expect(listReasons(order('a', fields))).toEqual(reasons);
});

test('closing settles unsigned changes, but not files that are still on a phone', () => {
  const reviews = [{ shipmentId: 'a', pdfs: 1, unsignedChanges: 2 }];
  expect(listReasons(order('a'), { reviews })).toEqual([
    'unsignedChanges',
    'uploads',
  ]);
  expect(listReasons(order('a', { status: 'closed' }), { reviews })).toEqual([
    'uploads',
  ]);
});

test.each([
  [{ state: 'linked' }, []],
  [{ state: 'stale' }, ['load']],
  [{ state: 'error' }, ['load']],
  [{ state: 'stale', deleted: true }, []],
])('a link that is %j needs attention for %j', (link, reasons) => {
  expect(listReasons(order('a'), { links: [{ id: 'a', ...link }] })).toEqual(
    reasons,
  );
});

test.each([
  [
    'the night before today’s job',
    '2027-01-05 22:00',
    { moveDate: today, status: 'draft' },
    true,
  ],
  [
    'on the morning of today’s job',
    '2027-01-06 07:00',
    { moveDate: today, status: 'draft' },
    false,
  ],
  [
    'before a job to come',
    '2027-01-01 07:00',
    { moveDate: '2027-01-07' },
    false,
  ],
  [
    'on the morning of a job that went on till four',
    '2027-01-04 07:00',
    { lastWork: '2027-01-04 16:00' },
    true,
  ],
  [
    'as that job ended',
    '2027-01-04 15:59',
    { lastWork: '2027-01-04 16:00' },
    false,
  ],
  [
    'after packing day, while the van went on',
    '2027-01-05 08:00',
    { lastWork: '2027-01-06 09:00' },
    false,
  ],
  [
    'before a job that has been closed',
    '2027-01-01 07:00',
    { status: 'closed' },
    false,
  ],
])(
  'a phone that last synced %s',
  (_, syncedAt, { lastWork, ...fields }, isSilent) => {
    const contentsAt = lastWork ? moment(lastWork).valueOf() * 1000 : 0;
    const shipment = order('a', {
      assignedUserIds: ['ana'],
      contentsAt,
      ...fields,
    });
    const crew = new Map([
      ['ana', { syncedAt: moment(syncedAt).toISOString() }],
    ]);
    expect(listSilentCrew(shipment, crew, today)).toHaveLength(
      Number(isSilent),
    );
  },
);

test.each([
  ['/', '/'],
  ['/app/paperwork/', '/app/paperwork'],
  ['/app/shipments/a-1?from=mail', '/app/shipments/a-1'],
  ['/app/shipments/a/documents/d', '/app/shipments/a/documents/d'],
  ['/app/crew', '/app/crew'],
  ['/app/shipments/%2e%2e', '/'],
  ['/app/nothing', '/'],
])('the address %s shows %s', (address, shown) => {
  expect(getPathFromState(getStateFromPath(address))).toBe(shown);
});
