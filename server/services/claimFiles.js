import { writeClaimFile } from '../../src/domain/documents/claimFile.js';
import { lockingDocuments } from '../../src/domain/documents/index.js';
import { photoKey } from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { createReader } from '../storage/records.js';
import { loadDirectory, loadJob, loadSnapshots } from './jobs.js';
import { renderReprint } from './reprints.js';

export const findShipment = async ({ db }, orgId, numberOrId) => {
  const reader = createReader(db, orgId);
  const found = [
    ...(await reader.lookUp('shipments', [numberOrId])),
    ...(await reader.find([{ type: 'shipments', id: numberOrId }])),
  ]
    .map(entry => entry.record)
    .filter(shipment => !shipment.deleted);
  const ids = [...new Set(found.map(({ id }) => id))];
  if (ids.length !== 1) {
    throw ids.length === 0
      ? ruleError('number_unknown', { number: numberOrId })
      : ruleError('number_shared', { ids: ids.join(', ') });
  }
  return found[0];
};

// The signing phone's file, or a reprint until that arrives.
export const readPdf = async (backend, document) =>
  document.pdfKey
    ? {
        bytes: await backend.media.read(document.orgId, document.pdfKey),
        reprint: false,
      }
    : { bytes: await renderReprint(backend, document), reprint: true };

export const exportClaimFile = async (backend, shipment, write) => {
  const { orgId } = shipment;
  const job = await loadJob(
    backend,
    shipment,
    await loadDirectory(backend, orgId),
  );
  return writeClaimFile(job, {
    write,
    snapshots: await loadSnapshots(backend, lockingDocuments(job)),
    now: new Date(backend.now()).toISOString(),
    readPdf: document => readPdf(backend, document),
    readPhoto: ({ remoteKey, hash }) =>
      remoteKey ? backend.media.read(orgId, photoKey(hash)) : null,
  });
};
