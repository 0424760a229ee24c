import { BYTE_ORDER_MARK, csvRows } from '../csv.js';
import { itemTimeline } from '../custody/history.js';
import { listLateFindings } from '../custody/lateFindings.js';
import { methodNames } from '../custody/methodNames.js';
import { crewName, partyName } from '../custody/parties.js';
import { damageShorthand, describeDamage } from '../damage/describe.js';
import { findLastEdit } from '../records/edits.js';
import { inEnglish } from './inEnglish.js';

const columns = {
  tag: 'Tag',
  name: 'Article',
  room: 'Room',
  quantity: 'Quantity',
  serial: 'Serial',
  title: 'Event',
  at: 'When (UTC)',
  by: 'By',
  from: 'From',
  to: 'To',
  result: 'Result',
  method: 'Checked',
  shortBy: 'Short by',
  codes: 'Damage codes',
  words: 'Damage',
  note: 'Damage note',
  custody: 'In the custody of',
  photos: 'Photos',
  before: 'As signed',
  after: 'Changed to',
  remark: 'Remark',
  handed: 'Handed over',
  found: 'Found',
  staying: 'Staying',
  place: 'Place',
  signedFor: 'Signed by both parties',
};

const sayYesOrNo = isSigned =>
  isSigned === undefined ? '' : (isSigned && 'Yes') || 'No';

const rowsOfStep = (step, ownPhotos, listFileNames) => {
  const shared = {
    ...step,
    from: step.from && partyName(step.from),
    to: step.to && partyName(step.to),
    method: methodNames[step.method],
    shortBy: step.shortBy || '',
    staying: step.stay?.count,
    signedFor: sayYesOrNo(step.isSigned),
  };
  const rows = step.damages.map(damage => ({
    ...shared,
    codes: damageShorthand(damage),
    words: describeDamage(damage),
    note: damage.note,
    photos: listFileNames(damage.id),
  }));
  return rows.length === 0 || ownPhotos
    ? [{ ...shared, photos: ownPhotos }, ...rows]
    : rows;
};

// The README gives the same hash beside the photo's file.
const nameValue = (text, photo) =>
  text && photo ? `Photo ${photo.hash.slice(0, 12)}` : text;

const rowOfChange = ({ label, isSigned, before, after, by, at, photos }) => ({
  title: `Changed after signing${isSigned ? '' : ', not signed for'}: ${label.toLowerCase()}`,
  before: nameValue(before, label === 'Photo' && photos?.[0]),
  after: nameValue(after, label === 'Photo' && photos?.[0]),
  by,
  at,
});

// An extra piece has no item, so no timeline would list it.
const listLateExtraRows = job =>
  listLateFindings(job)
    .filter(({ item }) => !item)
    .map(({ record, link, by, createdAt, isSigned }) => ({
      name: record.description,
      title: 'Extra piece logged on another phone, not on the receipt',
      at: createdAt,
      by,
      from: partyName(link.giver),
      to: partyName(link.receiver),
      signedFor: sayYesOrNo(isSigned),
    }));

const listItemRows = (job, item, { listFileNames, changes, remarks }) => {
  const { tagLabel: tag, name, room, quantity, serial } = item;
  const rows = itemTimeline(job, item.id).flatMap(step =>
    rowsOfStep(
      step,
      step.kind === 'listed' ? listFileNames(item.id) : '',
      listFileNames,
    ),
  );
  rows.push(...(changes.get(item.id) ?? []).map(rowOfChange));
  for (const { title, signedAt, author, text } of remarks.get(item.id) ?? []) {
    rows.push({
      title: `Remark (${title})`,
      at: signedAt,
      by: author.name,
      remark: text,
    });
  }
  if (item.deleted) {
    const { updatedAt: at, updatedBy } = findLastEdit(item, ['deleted']);
    rows.push({
      title: 'Deleted after signing',
      at,
      by: crewName(job, updatedBy),
    });
  }
  return rows.map(row => ({ ...row, tag, name, room, quantity, serial }));
};

const writeRows = listRows =>
  csvRows(
    inEnglish(listRows).map(row =>
      Object.keys(columns).map(column => row[column]),
    ),
  );

// One row for each step of each item's timeline, for each further damage, and
// for each of its `changes` and `remarks`.
// `listFileNames(ownerId)` names the photos of an item or a damage.
export const itemHistoryCsv = async (job, items, { pace, ...evidence }) => {
  let csv = BYTE_ORDER_MARK + csvRows([Object.values(columns)]);
  for (const item of items) {
    csv += writeRows(() => listItemRows(job, item, evidence));
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  return csv + writeRows(() => listLateExtraRows(job));
};
