import moment from 'moment';
import { groupBy, sumBy } from '../collections.js';
import {
  chainOfCustody,
  describeItemCustody,
  partyName,
} from '../custody/index.js';
import { compareText } from '../strings.js';
import { sortByTag } from '../tags/labels.js';
import { describeDamages, listFindings } from './findings.js';

// Each table has `columns`, from a header to how a row gives its cell, and
// `listRows(job, period)`. `combine` may then sum the rows of all jobs.

const CUSTOMER = 'Customers, before pickup';

const conditions = {
  good: 'No new damage',
  damaged: 'Newly damaged',
  short: 'Short',
  missing: 'Missing',
};

const yesOrNo = value => (value ? 'Yes' : 'No');
const namePacker = ({ packedBy }) =>
  packedBy === 'owner' ? 'Owner' : 'Carrier';
const sumCubicFeet = items =>
  Math.round(sumBy(items, item => item.quantity * item.cubicFeet) * 100) / 100;

const orderColumns = {
  'Order #': ({ shipment }) => shipment.number,
  'Move date': ({ shipment }) => shipment.moveDate,
  Customer: ({ shipment }) => shipment.customerName,
};

const items = {
  columns: {
    ...orderColumns,
    Tag: ({ item }) => item.tagLabel,
    Room: ({ item }) => item.room,
    Article: ({ item }) => item.name,
    Quantity: ({ item }) => item.quantity,
    'Cubic feet': ({ item }) => sumCubicFeet([item]),
    'Packed by': ({ item }) => namePacker(item),
    Carton: ({ item }) => yesOrNo(item.carton),
    Contents: ({ item }) => item.contents,
    Serial: ({ item }) => item.serial,
    'High value': ({ item }) => yesOrNo(item.highValue),
    'Declared value': ({ item }) => item.declaredValue,
    Holder: ({ custody }) => custody.holder,
    Place: ({ custody }) => custody.place,
    Condition: ({ custody }) => conditions[custody.condition],
    'Damage at origin': ({ damages }) =>
      describeDamages(damages.filter(damage => !damage.handOffId)),
    'Damage at hand-offs': ({ damages }) =>
      describeDamages(damages.filter(damage => damage.handOffId)),
  },
  listRows: job =>
    sortByTag(job.contents.all('items')).map(item => ({
      shipment: job.shipment,
      item,
      custody: describeItemCustody(job, item),
      damages: job.contents.where('damages', 'itemId', item.id),
    })),
};

const cartons = {
  columns: {
    ...orderColumns,
    Carton: ({ group }) => group[0].name,
    'Packed by': ({ group }) => namePacker(group[0]),
    Count: ({ group }) => sumBy(group, item => item.quantity),
    'Cubic feet': ({ group }) => sumCubicFeet(group),
  },
  listRows: ({ shipment, contents }) =>
    Array.from(
      groupBy(
        contents.all('items').filter(item => item.carton),
        item => `${item.name}/${item.packedBy}`,
      ),
    )
      .sort(([a], [b]) => compareText(a, b))
      .map(([, group]) => ({ shipment, group })),
};

const findDay = (at, { utcOffset = 0 }) =>
  moment.utc(at).add(utcOffset, 'minutes').format('YYYY-MM-DD');

const isInPeriod = (at, period) => {
  const day = findDay(at, period);
  return !(day < period.from || day > period.to);
};

const nameCustodian = ({ shipment }, name) =>
  name === shipment.customerName ? CUSTOMER : name;

const listFindingRows = (job, period) =>
  listFindings(job)
    .filter(({ at }) => isInPeriod(at, period))
    .map(finding => ({
      ...finding,
      shipment: job.shipment,
      day: findDay(finding.at, period),
      custodian: nameCustodian(job, finding.custodian),
    }));

const byCustodian = (a, b) => compareText(a.custodian, b.custodian);

const findings = {
  columns: {
    Custodian: row => row.custodian,
    Date: row => row.day,
    'Noticed at': row => row.step,
    Finding: ({ kind }) => (kind === 'loss' ? 'Loss' : 'New damage'),
    ...orderColumns,
    Tag: ({ item }) => item.tagLabel,
    Article: ({ item }) => item.name,
    Details: row => row.description,
    'Declared value': ({ item }) => item.declaredValue,
  },
  listRows: listFindingRows,
  combine: rows => rows.sort(byCustodian),
};

const countItems = (rows, kind) =>
  new Set(rows.filter(row => row.kind === kind).map(row => row.item.id)).size;

// Those who handed over without a finding are listed too, so that rates can be compared.
const custodians = {
  columns: {
    Custodian: row => row.custodian,
    Shipments: ({ rows }) => new Set(rows.map(row => row.shipment.id)).size,
    'Items handed over': ({ rows }) => sumBy(rows, row => row.handedCount ?? 0),
    'Items newly damaged': ({ rows }) => countItems(rows, 'damage'),
    'Items missing or short': ({ rows }) => countItems(rows, 'loss'),
    'Orders with findings': ({ rows }) =>
      [
        ...new Set(
          rows.filter(row => row.kind).map(row => row.shipment.number),
        ),
      ].join(', '),
  },
  listRows: (job, period) => [
    ...listFindingRows(job, period),
    ...chainOfCustody(job)
      .filter(({ at }) => isInPeriod(at, period))
      .map(({ from, itemCount }) => ({
        shipment: job.shipment,
        custodian: nameCustodian(job, partyName(from)),
        handedCount: itemCount,
      })),
  ],
  combine: all =>
    Array.from(
      groupBy(all, row => row.custodian),
      ([custodian, rows]) => ({ custodian, rows }),
    ).sort(byCustodian),
};

export const tablesByMoveDate = { items, cartons };
export const tablesByHandOffDate = { custodians, findings };
