import { BYTE_ORDER_MARK, csvRows } from '../csv.js';
import { crewName } from '../custody/parties.js';
import { inCreationOrder } from '../records/lists.js';
import { compareText, twoDigits } from '../strings.js';
import { sortByTag } from '../tags/labels.js';

/** Every report, withdrawn ones too, as `{ report, items, photos, loggedBy }`. */
export const listCustomerReports = job =>
  inCreationOrder(job.contents.everything('customerReports'))
    .sort((a, b) => compareText(a.reportedOn, b.reportedOn))
    .map(report => ({
      report,
      items: sortByTag(
        report.itemIds.map(id => job.contents.get('items', id)).filter(Boolean),
      ),
      photos: inCreationOrder(
        job.contents.where('photos', 'ownerId', report.id),
      ),
      loggedBy: crewName(job, report.createdBy),
    }));

const HEADER = [
  'Report',
  'Reported on',
  'Reported by',
  'Tag',
  'Article',
  'In their words',
  'Their photos',
  'Logged by',
  'Logged at',
  'Withdrawn at',
];

/**
 * The customer's part of a claim file, in a folder of its own: `photos` as
 * `{ photo, name }`, and `table` as `{ name, text }`. Null when there is none.
 */
export function buildCustomerReportFiles(job) {
  const reports = listCustomerReports(job).map((entry, at) => ({
    ...entry,
    number: at + 1,
    files: entry.photos.map((photo, photoAt) => ({
      photo,
      name: `reported-after-delivery/report-${twoDigits(at + 1)}_${twoDigits(photoAt + 1)}.jpg`,
    })),
  }));
  if (reports.length === 0) {
    return null;
  }
  const rows = reports.flatMap(({ report, items, files, number, loggedBy }) =>
    (items.length > 0 ? items : [{ tagLabel: '', name: '' }]).map(item => [
      number,
      report.reportedOn,
      report.reportedBy,
      item.tagLabel,
      item.name,
      report.words,
      files.map(({ name }) => name).join(' '),
      loggedBy,
      report.createdAt,
      report.deleted ? report.updatedAt : '',
    ]),
  );
  return {
    photos: reports.flatMap(({ files }) => files),
    table: {
      name: 'reported-after-delivery/reports.csv',
      text: BYTE_ORDER_MARK + csvRows([HEADER, ...rows]),
    },
  };
}
