import { noteRollPlaces } from '../../domain/tags/returns.js';
import { startRoll, takeRoll } from '../../domain/tags/picker.js';
import { rollEdit } from '../../domain/tags/rolls.js';
import {
  restoreTag,
  retagByCode,
  undoRetag,
  voidSkipped,
  voidTag,
} from '../../domain/tags/voids.js';

export const startNewRoll = (workspace, shipmentId, fields, options) =>
  workspace.save(shipmentId, job =>
    startRoll(job, workspace.user, fields, options),
  );

export const takeExistingRoll = (workspace, shipmentId, rollId, options) =>
  workspace.save(shipmentId, job =>
    takeRoll(job, workspace.user, rollId, options),
  );

export const saveStickerCodes = (workspace, shipmentId, roll, stickerCodes) =>
  workspace.save(shipmentId, () => [rollEdit(roll, { stickerCodes })]);

// Saves the `edits` that `decide` gives, and adds the `rollPlaces` that an undo
// goes back to.
export const saveUndoably = async (workspace, shipmentId, decide, options) => {
  let decided;
  await workspace.save(
    shipmentId,
    job => {
      const outcome = decide(job);
      decided = { ...outcome, rollPlaces: noteRollPlaces(job, outcome.edits) };
      return outcome.edits;
    },
    options,
  );
  return decided;
};

// Gives the new tag, with `undo`.
export const retag = async (workspace, shipmentId, itemId, code) => {
  const { tag, before, rollPlaces } = await saveUndoably(
    workspace,
    shipmentId,
    job => {
      const item = job.contents.get('items', itemId);
      return { before: item, ...retagByCode(job, workspace.user, item, code) };
    },
  );
  const undo = () =>
    workspace.save(shipmentId, job => undoRetag(job, before, rollPlaces));
  return { ...tag, undo };
};

export const restoreVoidedTag = (workspace, shipmentId, voidId, rollPlaces) =>
  workspace.save(shipmentId, job =>
    restoreTag(job, job.contents.get('tagVoids', voidId), rollPlaces),
  );

// Gives `{ voidId, rollPlaces }`, for `restoreVoidedTag`.
export const voidTagInHand = async (workspace, shipmentId, tag, reason) => {
  const { edits, rollPlaces } = await saveUndoably(
    workspace,
    shipmentId,
    job => ({
      edits: voidTag(job, workspace.user, tag, reason),
    }),
  );
  return { voidId: edits[0].id, rollPlaces };
};

export const voidSkippedTags = (workspace, shipmentId, tags, reason) =>
  workspace.save(shipmentId, job => voidSkipped(job, tags, reason));
