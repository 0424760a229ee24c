import { writeClaimFile } from '../../src/domain/documents/claimFile.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { createReader } from '../storage/records.js';
import { readPdf } from './documents.js';
import { loadDirectory, loadJob, loadSnapshots } from './jobs.js';
import { findPhotoBytes } from './storedFiles.js';

export const findShipment = async ({ db }, orgId, numberOrId) => {
  const reader = createReader(db, orgId);
  const named = [
    ...(await reader.lookUp('shipments', [numberOrId])),
    ...(await reader.find([{ type: 'shipments', id: numberOrId }])),
  ].map(entry => entry.record);
  const joined = await reader.find(
    named
      .filter(shipment => shipment.joinedInto)
      .map(({ joinedInto: id }) => ({ type: 'shipments', id })),
  );
  const found = [...named, ...joined.map(entry => entry.record)].filter(
    shipment => !shipment.deleted,
  );
  const ids = [...new Set(found.map(({ id }) => id))];
  if (ids.length !== 1) {
    throw ids.length === 0
      ? ruleError('number_unknown', { number: numberOrId })
      : ruleError('number_shared', { ids: ids.join(', ') });
  }
  return found[0];
};

// A document whose PDF and snapshot are both lost is left out.
const unlessLost = error =>
  error.problem === 'snapshot_lost' ? null : Promise.reject(error);

export const exportClaimFile = async (backend, shipment, write) => {
  const { orgId } = shipment;
  const job = await loadJob(
    backend,
    shipment,
    await loadDirectory(backend, orgId),
  );
  return writeClaimFile(job, {
    write,
    snapshots:
      (await loadSnapshots(backend, job.contents.all('documents')).catch(
        unlessLost,
      )) ?? {},
    now: new Date(backend.now()).toISOString(),
    readPdf: document => readPdf(backend, document).catch(unlessLost),
    readPhoto: ({ id }) => findPhotoBytes(backend, orgId, id),
  });
};
