import { listUnsignedLateFindings } from '../../src/domain/custody/index.js';
import {
  exceptionRecords,
  lockingDocuments,
} from '../../src/domain/documents/index.js';
import { DAY } from '../../src/domain/durations.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';
import { createTurns } from '../../src/domain/turns.js';
import { createReader } from '../storage/records.js';
import { createJobLoader, loadSnapshots } from './jobs.js';

// What needs the office's attention and shows in no header: changes that nobody
// has signed for, and files that are still on a phone.

const PAGE = 1000;
const REVIEW_MS = 4000;
const FINISHED_JOBS_DAYS = 90;

const isUnderReview = ({ deleted, source, status, contentsAt }, now) =>
  !deleted &&
  source !== 'training' &&
  (!['delivered', 'closed'].includes(status) ||
    contentsAt / 1000 > now - FINISHED_JOBS_DAYS * DAY);

const countUploads = contents => ({
  photos: contents.all('photos').filter(photo => !photo.remoteKey).length,
  pdfs: contents.all('documents').filter(document => !document.pdfKey).length,
});

async function reviewShipment(backend, shipment, loadJob) {
  if (shipment.status === 'closed' || !shipment.signed) {
    const contents = createRecordSet();
    const reader = createReader(backend.db, shipment.orgId);
    for (const { type, record } of await reader.inFeed(shipment.id, [
      'photos',
      'documents',
    ])) {
      contents.put(type, record);
    }
    return countUploads(contents);
  }
  const job = await loadJob(shipment);
  // One damaged file must not hide the rest of the carrier's troubles.
  const snapshots = await loadSnapshots(backend, lockingDocuments(job)).catch(
    () => null,
  );
  return {
    ...countUploads(job.contents),
    ...(snapshots
      ? {
          unsignedChanges:
            exceptionRecords(job, snapshots).length +
            listUnsignedLateFindings(job).length,
        }
      : { isUnreadable: true }),
  };
}

/** Reviews the shipments that changed after `cursor`, for a few seconds at most. */
export async function reviewChangedShipments(
  backend,
  { orgId, cursor: since },
) {
  const reader = createReader(backend.db, orgId);
  const loadJob = await createJobLoader(backend, orgId);
  const deadline = performance.now() + REVIEW_MS;
  const reviews = [];
  let cursor = since;
  let page;
  do {
    page = await reader.directoryPage('shipments', cursor, PAGE);
    for (const { record, seq } of page) {
      if (record.contentsAt) {
        const facts = isUnderReview(record, backend.now())
          ? await reviewShipment(backend, record, loadJob)
          : {};
        reviews.push([record.id, facts]);
      }
      cursor = seq;
      if (performance.now() > deadline) {
        return { reviews, cursor, isComplete: false };
      }
    }
  } while (page.length === PAGE);
  return { reviews, cursor, isComplete: true };
}

/** Gives `listReviews(orgId)`, which remembers, and so reads only what is new. */
export function createReviews({ db }, workers) {
  const byOrganisation = new Map();

  const catchUp = async (orgId, known) => {
    const reader = createReader(db, orgId);
    const [next] = await reader.directoryPage('shipments', known.cursor, 1);
    if (!next) {
      return true;
    }
    const { reviews, cursor, isComplete } = await workers.run('review', {
      orgId,
      cursor: known.cursor,
    });
    for (const [shipmentId, facts] of reviews) {
      if (Object.values(facts).some(Boolean)) {
        known.found.set(shipmentId, { shipmentId, ...facts });
      } else {
        known.found.delete(shipmentId);
      }
    }
    known.cursor = cursor;
    return isComplete;
  };

  return async orgId => {
    if (!byOrganisation.has(orgId)) {
      byOrganisation.set(orgId, {
        cursor: 0,
        found: new Map(),
        inTurn: createTurns(),
      });
    }
    const known = byOrganisation.get(orgId);
    const isComplete = await known.inTurn(() => catchUp(orgId, known));
    return { reviews: [...known.found.values()], isComplete };
  };
}
