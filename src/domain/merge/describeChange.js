import {
  translateContents,
  translateItemName,
  translateRoomName,
} from '../catalog/translate.js';
import { translateDamage } from '../damage/describe.js';
import { kindNames, translateTitle } from '../documents/titles.js';
import { formatDate } from '../language/formats.js';
import { english, t } from '../language/index.js';
import { isContentType } from '../records/types.js';
import { translateColor, translateVoidReason } from '../tags/translate.js';

const subjects = {
  shipments: english('Order'),
  tagRolls: english('Tag roll'),
  items: english('Item'),
  tagVoids: english('Void tag'),
  damages: english('Damage'),
  photos: english('Photo'),
  handOffs: english('Hand-off'),
  checks: english('Hand-off check'),
  extras: english('Extra piece'),
  customerReports: english('Customer’s report'),
  customerLinks: english('Customer’s link'),
  dismissals: english('Dismissed notice'),
};

// The fields that a person enters. Ids and hashes would tell them nothing.
export const fieldNames = {
  customerName: english('Customer'),
  originAddress: english('Origin'),
  destAddress: english('Destination'),
  originCity: english('Origin city'),
  destCity: english('Destination city'),
  moveDate: english('Move date'),
  phone: english('Phone'),
  customerEmail: english('Customer e-mail'),
  reference: english('Reference'),
  rooms: english('Rooms'),
  assignedUserIds: english('Crew'),
  colour: english('Color'),
  prefix: english('Prefix'),
  startNo: english('First number'),
  endNo: english('Last number'),
  nextNo: english('Next number'),
  lotNo: english('Lot'),
  holderUserId: english('Held by'),
  tagLabel: english('Tag'),
  name: english('Name'),
  room: english('Room'),
  quantity: english('Quantity'),
  packedBy: english('Packed by'),
  carton: english('Carton'),
  contents: english('Contents'),
  highValue: english('High value'),
  makeModel: english('Make and model'),
  serial: english('Serial'),
  barcode: english('Barcode'),
  cubicFeet: english('Cubic feet'),
  declaredValue: english('Declared value'),
  caliber: english('Caliber'),
  odometer: english('Odometer'),
  keyCount: english('Keys handed over'),
  proGear: english('Professional gear'),
  proGearPounds: english('Weight in pounds'),
  disassembledBy: english('Taken apart by'),
  deletedReason: english('Reason for deleting'),
  reason: english('Reason'),
  event: english('Event'),
  fromParty: english('From'),
  toParty: english('To'),
  toCompany: english('Company'),
  result: english('Result'),
  shortBy: english('Short by'),
  description: english('Description'),
  reportedOn: english('Reported on'),
  reportedBy: english('Reported by'),
  words: english('In their words'),
  note: english('Note'),
  notes: english('Notes'),
  deleted: english('Deleted'),
};

const crewFields = ['assignedUserIds', 'holderUserId'];

const choiceNames = {
  carrier: english('carrier'),
  owner: english('owner'),
  member: english('member'),
  spouse: english('spouse'),
  present: english('present'),
  missing: english('missing'),
  damaged: english('damaged'),
  staying: english('staying'),
  pickup: english('pickup'),
  transfer: english('transfer'),
  delivery: english('delivery'),
};

const translateChoice = choice => t(choiceNames[choice] ?? choice);

// Fields that may hold a date, or the app's own English.
const translators = {
  name: translateItemName,
  room: translateRoomName,
  rooms: translateRoomName,
  contents: translateContents,
  colour: color => translateColor(color).toLowerCase(),
  reason: translateVoidReason,
  deletedReason: translateVoidReason,
  packedBy: translateChoice,
  disassembledBy: translateChoice,
  proGear: translateChoice,
  result: translateChoice,
  event: translateChoice,
  moveDate: formatDate,
  reportedOn: formatDate,
};

export const describeValue = (directory, name, value) => {
  const findCrewName = id => directory.get('crew', id)?.name;
  if (typeof value === 'boolean') {
    return value ? t('yes') : t('no');
  }
  const describe = crewFields.includes(name) ? findCrewName : translators[name];
  const values = [value ?? []].flat();
  return values.map(one => (describe ? describe(one) : one)).join(', ');
};

// A line for each entry. A new record lists every field, and its blanks were
// never typed.
export const describeFields = (directory, fields) => {
  const isNew = 'deleted' in fields && Object.keys(fields).length > 2;
  const lines = Object.entries(fields)
    .filter(([name, value]) => name in fieldNames && (value || !isNew))
    .map(([name, value]) => [name, describeValue(directory, name, value)])
    .filter(([, words]) => words || !isNew)
    .map(([name, words]) => `${t(fieldNames[name])}: ${words || t('cleared')}`);
  return [translateDamage(fields), ...lines].filter(Boolean);
};

const describeSitting = ({ documents, signatures }) => ({
  title: t('Signed paperwork'),
  details: [
    documents
      .map(({ title, kind }) => translateTitle(title ?? kindNames[kind]))
      .join(', '),
    t('Signed by {names}', {
      names: Array.from(new Set(signatures.map(one => one.signerName))).reduce(
        (first, second) => t('{first} and {second}', { first, second }),
      ),
    }),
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
    title: `${t(subjects[type])} ${which}`.trim(),
    details: describeFields(directory, fields),
  };
};
