import { prepareSitting } from '../../domain/documents/index.js';
import { RuleError } from '../../domain/errors/index.js';
import { signable, sittingKey } from './signing.js';

// A sitting is kept as what it was made from, with the hashes of its texts: the
// texts themselves can outgrow a database row.

const hashesOf = ({ documents }) =>
  documents.map(document => document.contentHash ?? '').join('');

// `progress` holds the remarks, the signings and `entry`, the open signature.
export const keepSitting = (workspace, shipmentId, sitting, progress) => {
  const { id, user, now, request } = sitting;
  return workspace.drafts.write(sittingKey(shipmentId, request), {
    ...progress,
    basis: { id, user, now },
    request: { ...request, remarks: undefined },
    hashes: hashesOf(sitting),
  });
};

// The signatures go. The remarks wait for the next attempt.
export const abandonSitting = (workspace, shipmentId, request, remarks) =>
  workspace.drafts.write(
    sittingKey(shipmentId, request),
    remarks.length > 0 ? { remarks } : null,
  );

export const readKeptSitting = (workspace, shipmentId, request) =>
  workspace.drafts.read(sittingKey(shipmentId, request));

// The frozen sitting again, or null if its texts would now be different.
export const refreezeSitting = async (workspace, shipmentId, kept) => {
  const { job, options } = await signable(workspace, shipmentId);
  try {
    const sitting = prepareSitting(
      job,
      { ...kept.request, remarks: kept.remarks },
      { ...options, ...kept.basis },
    );
    return hashesOf(sitting) === kept.hashes ? sitting : null;
  } catch (error) {
    if (error instanceof RuleError) {
      return null;
    }
    throw error;
  }
};
