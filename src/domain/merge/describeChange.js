import { describeDamage } from '../damage/index.js';
import { kindNames } from '../documents/titles.js';
import { isContentType } from '../records/types.js';

const subjects = {
  shipments: 'Order',
  tagRolls: 'Tag roll',
  items: 'Item',
  tagVoids: 'Void tag',
  damages: 'Damage',
  photos: 'Photo',
  handOffs: 'Hand-off',
  checks: 'Hand-off check',
  extras: 'Extra piece',
  customerReports: 'Customer’s report',
  customerLinks: 'Customer’s link',
  dismissals: 'Dismissed notice',
};

// The fields that a person enters. Ids and hashes would tell them nothing.
export const fieldNames = {
  customerName: 'Customer',
  originAddress: 'Origin',
  destAddress: 'Destination',
  originCity: 'Origin city',
  destCity: 'Destination city',
  moveDate: 'Move date',
  phone: 'Phone',
  customerEmail: 'Customer e-mail',
  reference: 'Reference',
  rooms: 'Rooms',
  assignedUserIds: 'Crew',
  colour: 'Colour',
  prefix: 'Prefix',
  startNo: 'First number',
  endNo: 'Last number',
  nextNo: 'Next number',
  lotNo: 'Lot',
  holderUserId: 'Held by',
  tagLabel: 'Tag',
  name: 'Name',
  room: 'Room',
  quantity: 'Quantity',
  packedBy: 'Packed by',
  carton: 'Carton',
  contents: 'Contents',
  highValue: 'High value',
  makeModel: 'Make and model',
  serial: 'Serial',
  barcode: 'Barcode',
  cubicFeet: 'Cubic feet',
  declaredValue: 'Declared value',
  caliber: 'Caliber',
  odometer: 'Odometer',
  keyCount: 'Keys handed over',
  proGear: 'Professional gear',
  proGearPounds: 'Weight in pounds',
  disassembledBy: 'Taken apart by',
  deletedReason: 'Reason for deleting',
  reason: 'Reason',
  event: 'Event',
  fromParty: 'From',
  toParty: 'To',
  toCompany: 'Company',
  result: 'Result',
  shortBy: 'Short by',
  description: 'Description',
  reportedOn: 'Reported on',
  reportedBy: 'Reported by',
  words: 'In their words',
  note: 'Note',
  notes: 'Notes',
  deleted: 'Deleted',
};

const crewFields = ['assignedUserIds', 'holderUserId'];

export const describeValue = (directory, name, value) => {
  const nameOf = id => directory.get('crew', id)?.name;
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  const values = [value ?? []].flat();
  return (crewFields.includes(name) ? values.map(nameOf) : values).join(', ');
};

// A line for each entry. A new record lists every field, and its blanks were
// never typed.
export const describeFields = (directory, fields) => {
  const isNew = 'deleted' in fields && Object.keys(fields).length > 2;
  const lines = Object.entries(fields)
    .filter(([name, value]) => name in fieldNames && (value || !isNew))
    .map(([name, value]) => [name, describeValue(directory, name, value)])
    .filter(([, words]) => words || !isNew)
    .map(([name, words]) => `${fieldNames[name]}: ${words || 'cleared'}`);
  return [describeDamage(fields), ...lines].filter(Boolean);
};

const describeSitting = ({ documents, signatures }) => ({
  title: 'Signed paperwork',
  details: [
    documents.map(({ title, kind }) => title ?? kindNames[kind]).join(', '),
    `Signed by ${Array.from(new Set(signatures.map(one => one.signerName))).join(' and ')}`,
  ],
});

// `{ title, details }`: what a change was about, and a line for each entry.
export const describeChange = ({ directory, contents }, change) => {
  const { type, recordId, fields } = change;
  if (type === 'sittings') {
    return describeSitting(fields);
  }
  const stored = (isContentType(type) ? contents : directory)?.get(
    type,
    recordId,
  );
  const record = { ...stored, ...fields };
  const owner = contents?.get('damages', record.ownerId) ?? record;
  const item = contents?.get('items', owner.itemId ?? owner.ownerId);
  const which =
    (item ?? record).tagLabel ?? record.number ?? record.prefix ?? '';
  return {
    title: `${subjects[type]} ${which}`.trim(),
    details: describeFields(directory, fields),
  };
};
