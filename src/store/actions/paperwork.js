import {
  listOpenHandOffs,
  listUnsignedLateFindings,
} from '../../domain/custody/index.js';
import {
  nameHandOff,
  nameLateFindings,
} from '../../domain/documents/handOff/facts.js';
import {
  documentTitle,
  exceptionRecords,
  hasSignedInventory,
  kindNames,
} from '../../domain/documents/index.js';
import { listSignedDocuments } from '../../domain/documents/listing.js';
import { phrase } from '../../domain/documents/phrase.js';
import { listSignedRemarksByItem } from '../../domain/documents/remarks.js';
import {
  findSignedLines,
  hasSnapshots,
} from '../../domain/documents/signedLines.js';
import {
  areItemsLocked,
  compareItemIds,
} from '../../domain/records/signedDocuments.js';
import { readKeptSitting } from './sittingInProgress.js';
import { loadSnapshots } from './snapshots.js';

const listUnsigned = (job, changes) => {
  const withLateFindings = new Set(
    listUnsignedLateFindings(job).map(({ link }) => link.handOff),
  );
  return [
    !hasSignedInventory(job) &&
      job.contents.count('items') > 0 && {
        kind: 'inventory',
        title: kindNames.inventory,
        request: { purpose: 'inventory' },
      },
    ...listOpenHandOffs(job).map(handOff => ({
      kind: 'handoff_receipt',
      title: documentTitle('handoff_receipt', nameHandOff(handOff)),
      request: { purpose: 'handOff', handOffId: handOff.id },
    })),
    ...Array.from(withLateFindings, handOff => ({
      kind: 'exception',
      title: documentTitle('exception', nameLateFindings(handOff)),
      request: { purpose: 'lateFindings', handOffId: handOff.id },
    })),
    changes.length > 0 && {
      kind: 'exception',
      title: documentTitle('exception', phrase('changesSubject')),
      request: { purpose: 'changes' },
    },
  ].filter(Boolean);
};

// A shipment's signed `documents`, the `drafts` still to be signed, and the
// `changes` to items since they were signed for.
export const listPaperwork = async (workspace, job) => {
  const documents = listSignedDocuments(job);
  if (!job.downloaded) {
    return { documents, drafts: [], changes: [] };
  }
  const changes = exceptionRecords(job, await loadSnapshots(workspace, job));
  const drafts = [];
  for (const draft of listUnsigned(job, changes)) {
    const kept = await readKeptSitting(
      workspace,
      job.shipment.id,
      draft.request,
    );
    const isUnderWay = kept?.hashes && !kept.request.refusal;
    const state = isUnderWay ? 'awaiting_signature' : 'draft';
    drafts.push({
      ...draft,
      id: `${draft.kind}/${draft.request.handOffId}`,
      state,
    });
  }
  return { documents, drafts, changes };
};

// `{ added, removed }`, or null while the listed items are the signed ones.
export const compareSignedItems = async (workspace, shipmentId) => {
  const job = await workspace.loadJob(shipmentId);
  const snapshots = await loadSnapshots(workspace, job);
  return job.downloaded && areItemsLocked(job) && hasSnapshots(job, snapshots)
    ? compareItemIds(
        findSignedLines(job, snapshots),
        job.contents.all('items').map(({ id }) => id),
      )
    : null;
};

export const listItemRemarks = async (workspace, shipmentId, itemId) => {
  const job = await workspace.loadJob(shipmentId);
  const snapshots = await loadSnapshots(workspace, job);
  return listSignedRemarksByItem(job, snapshots).get(itemId) ?? [];
};
