import { pick } from '../../domain/collections.js';
import { draftSitting, prepareSitting } from '../../domain/documents/index.js';
import {
  listUnansweredRefusals,
  readRemarks,
  withAuthor,
  withRemark,
} from '../../domain/documents/remarks.js';
import { RuleError } from '../../domain/errors/index.js';
import { signable, sittingKey } from './signing.js';

// A sitting is kept as what it was made from, with the hashes of its texts: the
// texts themselves can outgrow a database row.

// What waits for the next attempt when a sitting is given up.
const LASTING = ['remarks', 'carriedReportIds', 'agent'];

// What a restart must also bring back. `entry` is the open signature.
export const PROGRESS = [
  ...LASTING,
  'signings',
  'entry',
  'refusalEntry',
  'languages',
  'isLocked',
];

const listHashes = ({ documents }) =>
  documents.map(document => document.contentHash ?? '').join('');

export const keepSitting = (workspace, shipmentId, state) => {
  const { id, user, now, request } = state.sitting;
  return workspace.drafts.write(sittingKey(shipmentId, request), {
    ...pick(state, PROGRESS),
    basis: { id, user, now },
    request: { ...request, remarks: undefined },
    hashes: listHashes(state.sitting),
  });
};

// The signatures go. The remarks, and what was chosen to be signed, stay.
export const abandonSitting = (workspace, shipmentId, state) =>
  workspace.drafts.write(sittingKey(shipmentId, state.request), {
    ...pick(state, LASTING),
    request: pick(state.request, ['purpose']),
  });

export const readKeptSitting = (workspace, shipmentId, request) =>
  workspace.drafts.read(sittingKey(shipmentId, request));

// The remarks so far, with those of each report of a party's refusal that has
// not been brought in yet. Release 0.2.0 kept a side in place of an author.
export const gatherRemarks = (job, snapshots, parties, kept) => {
  const { remarks = [], carriedReportIds = [] } = kept ?? {};
  const reports = listUnansweredRefusals(job, snapshots, parties).filter(
    ({ documentId }) => !carriedReportIds.includes(documentId),
  );
  const own = remarks.map(remark => withAuthor(job.shipment, remark, parties));
  return {
    remarks: [...reports.flatMap(readRemarks), ...own].reduce(withRemark, []),
    carriedReportIds: [
      ...carriedReportIds,
      ...reports.map(({ documentId }) => documentId),
    ],
  };
};

// What `request` would sign now, remarks and all, for a draft PDF.
export const prepareDraft = async (workspace, shipmentId, request) => {
  const { job, options } = await signable(workspace, shipmentId);
  const { parties } = draftSitting(job, request, options);
  const kept = await readKeptSitting(workspace, shipmentId, request);
  const { remarks } = gatherRemarks(job, options.snapshots, parties, kept);
  return prepareSitting(job, { ...request, remarks }, options);
};

// The frozen sitting again, or null if its texts would now be different.
export const refreezeSitting = async (workspace, shipmentId, kept) => {
  const { job, options } = await signable(workspace, shipmentId);
  try {
    const sitting = prepareSitting(
      job,
      { ...kept.request, remarks: kept.remarks },
      { ...options, ...kept.basis },
    );
    return listHashes(sitting) === kept.hashes ? sitting : null;
  } catch (error) {
    if (error instanceof RuleError) {
      return null;
    }
    throw error;
  }
};
