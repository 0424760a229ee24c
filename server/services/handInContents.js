import { describeHandedInWork } from '../../src/domain/office/handedInWork.js';
import { createReader } from '../storage/records.js';
import { createJobLoader } from './jobs.js';

const listRows = ({ db }, table, column, handInId) =>
  db.selectFrom(table).select(column).where('handInId', '=', handInId);

/** What a hand-in holds, by shipment, so that an admin knows what they decide. */
export async function describeHandIn(backend, orgId, handInId, locale) {
  const reader = createReader(backend.db, orgId);
  const changes = await listRows(backend, 'handInChanges', 'data', handInId)
    .orderBy('position')
    .execute();
  const pdfs = await listRows(
    backend,
    'handInPdfs',
    'documentId',
    handInId,
  ).execute();
  return describeHandedInWork({
    changes: changes.map(row => JSON.parse(row.data)),
    pdfIds: pdfs.map(row => row.documentId),
    locale,
    findRecords: reader.find,
    loadJob: await createJobLoader(backend, orgId),
  });
}
