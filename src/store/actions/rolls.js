import {
  changedRollEdits,
  deletedRollEdits,
  newRollEdits,
} from '../../domain/tags/manage.js';

export const addRoll = (workspace, fields) =>
  workspace.save(null, () => newRollEdits(workspace.user, fields));

// Saved apart from its shipment, which the phone need not download for this.
export const changeRoll = async (workspace, roll, fields) => {
  const job = await workspace.loadJob(roll.shipmentId);
  await workspace.save(null, () =>
    changedRollEdits(job, workspace.user, roll, fields),
  );
};

export const deleteRoll = (workspace, roll) =>
  workspace.save(null, () => deletedRollEdits(workspace.user, roll));
