import fc from 'fast-check';
import { ana, ben } from '../../../server/demo/sample/move.js';
import {
  buildChecklist,
  currentHandOff,
  describeItemCustody,
  itemStatuses,
  listLateFindings,
  listOpenHandOffs,
  summarise,
} from '../../../src/domain/custody/index.js';
import { finishAndRead, house } from '../../support/custody.js';

// Hand-offs and marks in the shape that version 0.2.0 stored.

const TAGS = ['B1', 'B2', 'B3', 'B4'];
const parties = {
  customer: { kind: 'customer', name: 'Maria Schmidt', company: '', id: null },
  ana: { kind: 'crew', company: '', ...ana },
  ben: { kind: 'crew', company: '', ...ben },
  mesa: {
    kind: 'outside',
    name: 'Lee Park',
    company: 'Mesa Storage',
    id: null,
  },
};

const buildOlder = (at, event, from, to, more) => ({
  id: `older-${at}`,
  shipmentId: 'schmidt',
  event,
  fromParty: parties[from].name,
  fromUserId: parties[from].id,
  toKind: parties[to].kind,
  toParty: parties[to].name,
  toCompany: parties[to].company,
  toUserId: parties[to].id,
  previousId: at > 0 ? `older-${at - 1}` : null,
  followUp: false,
  state: 'signed',
  createdAt: '2026-06-08T10:00:00.000Z',
  // The clocks run backwards, which must not matter.
  completedAt: new Date(Date.parse('2026-06-09') - at * 1e6).toISOString(),
  checks: TAGS.map(itemId => ({ itemId, result: 'present', method: 'tapped' })),
  ...more,
});

const withRecords = (handOffs, checks = []) => {
  const move = house();
  handOffs.forEach(record => move.job.contents.put('handOffs', record));
  checks.forEach((check, at) =>
    move.job.contents.put('checks', {
      id: `mark-${at}`,
      shipmentId: 'schmidt',
      method: 'tapped',
      shortBy: 0,
      updatedBy: ben.id,
      createdAt: '2026-06-09T10:00:00.000Z',
      ...check,
    }),
  );
  return move;
};

test('signed ones give the holders and statuses that they always did', () => {
  const stage = fc.record({
    to: fc.constantFrom('ana', 'ben', 'mesa'),
    results: fc.array(
      fc.constantFrom('present', 'present', 'damaged', 'missing'),
      {
        minLength: 4,
        maxLength: 4,
      },
    ),
    shortBy: fc.nat(3),
    foundLater: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(stage, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      (stages, endsInDelivery) => {
        const handOffs = [];
        const latest = new Map();
        let holder = 'customer';
        let event;
        const sign = handOff => {
          handOffs.push(handOff);
          handOff.checks.forEach(check =>
            latest.set(check.itemId, { ...check, event }),
          );
        };
        stages.forEach(({ to, results, shortBy, foundLater }, at) => {
          const isLast = at > 0 && at === stages.length - 1;
          event = isLast && endsInDelivery ? 'delivery' : 'transfer';
          event = at === 0 ? 'pickup' : event;
          const receiver = event === 'delivery' ? 'customer' : to;
          const checks = TAGS.map((itemId, no) => ({
            itemId,
            result: results[no],
            method: 'tapped',
            ...(itemId === 'B4' && results[no] !== 'missing' && { shortBy }),
          })).filter(
            ({ itemId, result }) =>
              result !== 'missing' || latest.get(itemId)?.result !== 'missing',
          );
          sign(buildOlder(at, event, holder, receiver, { checks }));
          holder = receiver;
          const lost = TAGS.find(tag => latest.get(tag).result === 'missing');
          if (foundLater && lost) {
            sign(
              buildOlder(at + 1, event, 'ana', holder, {
                id: `found-${at}`,
                followUp: true,
                checks: [{ itemId: lost, result: 'present', method: 'tapped' }],
              }),
            );
          }
        });

        const { job } = withRecords(handOffs.reverse());
        expect(
          summarise(
            { status: 'draft' },
            { itemCount: 4, documents: [], handOffs },
          ),
        ).toMatchObject({
          status: event === 'delivery' ? 'delivered' : 'in_transit',
          custodianUserId: parties[holder].id,
          custodianName: parties[holder].name,
          contested: false,
        });
        for (const [itemId, check] of latest) {
          const item = job.contents.get('items', itemId);
          const isMissing = check.result === 'missing';
          const status = check.event === 'delivery' ? 'delivered' : 'present';
          expect(itemStatuses(handOffs).get(itemId)).toBe(
            isMissing ? 'missing' : status,
          );
          expect(
            describeItemCustody(job, item)
              .lots.filter(lot => lot.state !== 'missing')
              .map(lot => [lot.party.name, lot.count]),
          ).toEqual(
            isMissing
              ? []
              : [[parties[holder].name, item.quantity - (check.shortBy ?? 0)]],
          );
        }
      },
    ),
    { seed: 20, numRuns: 150 },
  );
});

const OPEN = { state: 'open', checks: [], completedAt: null };

test('an open one keeps its giver and its marks, and can be signed', () => {
  const pickup = buildOlder(0, 'pickup', 'customer', 'mesa');
  pickup.checks[3].shortBy = 1;
  const handOffId = 'older-1';
  const move = withRecords(
    [pickup, buildOlder(1, 'delivery', 'mesa', 'customer', OPEN)],
    [
      { handOffId, itemId: 'B1', result: 'present', method: 'bulk' },
      { handOffId, itemId: 'B1', result: 'missing' },
      { handOffId, itemId: 'B4', result: 'present', shortBy: 3 },
    ],
  );
  move.addItem('B5');
  expect(
    buildChecklist(move.job, currentHandOff(move.job)).lines,
  ).toMatchObject([
    { result: 'missing' },
    { result: null },
    { result: null },
    { handed: 3, lost: 2, shortBy: 3 },
    { result: null, expected: true },
  ]);
  expect(finishAndRead(move).handoff_receipt).toMatch(
    /Mesa Storage.*5 listed = 3 received \+ 1 partly short \+ 1 missing/,
  );
  expect(move.job.shipment.status).toBe('delivered');
  expect(listLateFindings(move.job)).toEqual([]);
});

test('an open receipt for found pieces still lists only those', () => {
  const pickup = buildOlder(0, 'pickup', 'customer', 'ben');
  pickup.checks[1].result = 'missing';
  const move = withRecords([
    pickup,
    buildOlder(1, 'pickup', 'ana', 'ben', { ...OPEN, followUp: true }),
  ]);
  move.check('B2');
  finishAndRead(move);
  expect(move.job.shipment).toMatchObject({
    missingCount: 0,
    custodianUserId: ben.id,
    contested: false,
  });
});

test('an open one that was overtaken stays closed, and rivals stay contested', () => {
  const handOffs = [
    buildOlder(0, 'pickup', 'customer', 'ana'),
    buildOlder(1, 'transfer', 'ana', 'ben'),
    buildOlder(2, 'transfer', 'ben', 'ana'),
    buildOlder(1, 'delivery', 'ana', 'customer', { ...OPEN, id: 'stale' }),
  ];
  expect(listOpenHandOffs(withRecords(handOffs).job)).toEqual([]);
  handOffs.push(buildOlder(1, 'transfer', 'ana', 'mesa', { id: 'rival' }));
  expect(
    summarise({ status: 'draft' }, { documents: [], handOffs }).contested,
  ).toBe(true);
});
