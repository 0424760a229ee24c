import { claimTag, continueFrom } from '../../domain/tags/lookup.js';
import { startRoll, takeRoll } from '../../domain/tags/picker.js';
import {
  restoreTag,
  retagItem,
  voidSkipped,
  voidTag,
} from '../../domain/tags/voids.js';

export const startNewRoll = (workspace, shipmentId, fields) =>
  workspace.save(shipmentId, job => startRoll(job, workspace.user, fields));

export const takeExistingRoll = (workspace, shipmentId, rollId) =>
  workspace.save(shipmentId, job => takeRoll(job, workspace.user, rollId));

// Saves the edits of a rule that gives `{ tag, edits }`, and gives its tag.
const saveForTag = async (workspace, shipmentId, decide) => {
  let decided;
  await workspace.save(shipmentId, job => {
    decided = decide(job);
    return decided.edits;
  });
  return decided.tag;
};

export const continueRollFrom = (workspace, shipmentId, code) =>
  saveForTag(workspace, shipmentId, job =>
    continueFrom(job, workspace.user, code),
  );

export const retag = (workspace, shipmentId, itemId, code) =>
  saveForTag(workspace, shipmentId, job => {
    const { tag, edits } = claimTag(job, workspace.user, code);
    const item = job.contents.get('items', itemId);
    return { tag, edits: [...edits, ...retagItem(job, item, tag)] };
  });

// Gives the id of the void, for `restoreVoidedTag`.
export const voidTagInHand = async (workspace, shipmentId, tag, reason) => {
  const [voided] = await workspace.save(shipmentId, job =>
    voidTag(job, tag, reason),
  );
  return voided.id;
};

export const voidSkippedTags = (workspace, shipmentId, tags, reason) =>
  workspace.save(shipmentId, job => voidSkipped(job, tags, reason));

export const restoreVoidedTag = (workspace, shipmentId, voidId) =>
  workspace.save(shipmentId, job =>
    restoreTag(job, job.contents.get('tagVoids', voidId)),
  );
