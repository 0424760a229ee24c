import { lineOfCode } from '../../domain/custody/checkOff/codes.js';
import { requireOpen } from '../../domain/custody/handOffs.js';
import {
  addExtra,
  cancelHandOff,
  checklistOf,
  findingEdits,
  markLine,
  markRestPresent,
  matchExtra,
  removeExtra,
  signingBlock,
  startFoundLater,
  startHandOff,
  unmarkLine,
} from '../../domain/custody/index.js';
import { requireDownloaded } from './downloaded.js';

const saveDownloaded = (workspace, shipmentId, decide, options) =>
  workspace.save(shipmentId, job => decide(requireDownloaded(job)), options);

const begin = async (workspace, shipmentId, decide) => {
  const [{ id }] = await saveDownloaded(workspace, shipmentId, decide);
  return (await workspace.loadJob(shipmentId)).contents.get('handOffs', id);
};

// Both give the hand-off's record, which the other actions take.
export const beginHandOff = (workspace, shipmentId, { event, to }) =>
  begin(workspace, shipmentId, job =>
    startHandOff(job, { event, to }, workspace.user),
  );

export const beginFoundLater = (workspace, shipmentId) =>
  begin(workspace, shipmentId, job => startFoundLater(job, workspace.user));

const saveBy = rule => (workspace, handOff, fields) =>
  saveDownloaded(workspace, handOff.shipmentId, job =>
    rule(job, { ...fields, handOffId: handOff.id }),
  );

// { itemId, result?, method?, shortBy? }
export const checkPiece = saveBy(markLine);
// { itemId }
export const uncheckPiece = saveBy(unmarkLine);
// { room? }
export const checkTheRest = saveBy(markRestPresent);
// { description }
export const logExtra = saveBy(addExtra);
// { extraId, itemId }, where a null `itemId` undoes the match.
export const matchExtraTo = saveBy(matchExtra);
export const dropExtra = saveBy((job, { extraId }) =>
  removeExtra(job, extraId),
);
export const abandonHandOff = saveBy((job, { handOffId }) =>
  cancelHandOff(job, handOffId),
);

// Gives the line as it was before, so that a repeat can be pointed out.
export const checkByCode = async (workspace, handOff, { code, method }) => {
  let line;
  await saveDownloaded(workspace, handOff.shipmentId, job => {
    line = lineOfCode(job, handOff, code);
    return markLine(job, {
      handOffId: handOff.id,
      itemId: line.item.id,
      method,
    });
  });
  return line;
};

export const findingDraftKey = handOff => `finding/${handOff.id}`;

// `damages` replaces `before`, which is what the form started with.
export const saveFindings = (workspace, handOff, { itemId, damages, before }) =>
  saveDownloaded(
    workspace,
    handOff.shipmentId,
    job =>
      findingEdits(job, { handOffId: handOff.id, itemId, damages, before }),
    { drafts: { [findingDraftKey(handOff)]: null } },
  );

// Waits for the taps that are still being saved.
export const whyUnsignable = async (workspace, { id, shipmentId }) => {
  const job = await workspace.loadJob(shipmentId);
  const handOff = requireOpen(job, id);
  return signingBlock(handOff, checklistOf(job, handOff).counts);
};
