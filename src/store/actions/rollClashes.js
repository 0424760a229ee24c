import {
  findLateTags,
  settleRollClash,
} from '../../domain/tags/rollClashes.js';

export const replaceClashingRoll = (workspace, shipmentId, rollId, fields) =>
  workspace.save(shipmentId, job => settleRollClash(job, rollId, fields));

export const relabelLateTags = (workspace, shipmentId) =>
  workspace.save(shipmentId, job => findLateTags(job).edits);
