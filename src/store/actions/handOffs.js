import { carryMarksOver } from '../../domain/custody/carryOver.js';
import {
  buildChecklist,
  signingBlock,
} from '../../domain/custody/checklist.js';
import { lineOfCode } from '../../domain/custody/checkOff/codes.js';
import * as checks from '../../domain/custody/checks.js';
import * as extras from '../../domain/custody/extraEdits.js';
import * as handOffs from '../../domain/custody/handOffs.js';
import * as places from '../../domain/custody/places.js';
import * as starting from '../../domain/custody/starting.js';
import { requireDownloaded } from './downloaded.js';

const saveDownloaded = (workspace, shipmentId, decide, options) =>
  workspace.save(shipmentId, job => decide(requireDownloaded(job)), options);

// Gives the hand-off's record, which the other actions take.
export const beginHandOff = async (workspace, shipmentId, request) => {
  const [{ id }] = await saveDownloaded(workspace, shipmentId, job =>
    starting.startHandOff(job, request, workspace.user),
  );
  return (await workspace.loadJob(shipmentId)).contents.get('handOffs', id);
};

// Each takes `(workspace, handOff, fields)`, with the fields of its rule.
const saveBy = rule => (workspace, handOff, fields) =>
  saveDownloaded(workspace, handOff.shipmentId, job =>
    rule(job, { ...fields, handOffId: handOff.id }, workspace.user),
  );

export const checkItem = saveBy(checks.checkItem);
export const uncheckItem = saveBy(checks.uncheckItem);
export const settleDisagreement = saveBy(checks.settleDisagreement);
export const checkTheRest = saveBy(checks.markRestPresent);
export const leaveTheRest = saveBy(checks.markRestStaying);
export const carryOver = saveBy(carryMarksOver);
export const addExtra = saveBy(extras.addExtra);
export const matchExtra = saveBy(extras.matchExtra);
export const removeExtra = saveBy(extras.removeExtra);
export const leaveExtra = saveBy(extras.leaveExtra);
export const changeReceiver = saveBy(starting.changeReceiver);
export const cancelHandOff = saveBy(handOffs.cancelHandOff);

export const regroupItems = (workspace, shipmentId, request) =>
  saveDownloaded(workspace, shipmentId, job =>
    places.regroupItems(job, request),
  );

// Gives the line as it was before, so that a repeat can be pointed out.
export const checkByCode = async (workspace, handOff, { code, ...mark }) => {
  let line;
  await saveDownloaded(workspace, handOff.shipmentId, job => {
    line = lineOfCode(job, handOff, code);
    const fields = { ...mark, handOffId: handOff.id, itemId: line.item.id };
    return checks.checkItem(job, fields, workspace.user);
  });
  return line;
};

export const findingDraftKey = handOff => `finding/${handOff.id}`;

// `damages` replaces `before`, which is what the form started with.
export const saveFindings = (workspace, handOff, fields) =>
  saveDownloaded(
    workspace,
    handOff.shipmentId,
    job =>
      checks.findingEdits(
        job,
        { ...fields, handOffId: handOff.id },
        workspace.user,
      ),
    { drafts: { [findingDraftKey(handOff)]: null } },
  );

// Waits for the taps that are still being saved.
export const whyUnsignable = async (workspace, { id, shipmentId }) => {
  const job = await workspace.loadJob(shipmentId);
  const handOff = handOffs.requireOpen(job, id);
  return signingBlock(handOff, buildChecklist(job, handOff).counts);
};
