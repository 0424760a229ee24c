import {
  blankForm,
  formAfterSaving,
  formOfItem,
  hasUnsavedWork,
  withRoomFollowed,
} from '../../domain/inventory/itemForm.js';
import {
  changedItemEdits,
  deleteItemEdits,
  newItemEdits,
  restoreItemEdits,
  undoItemEdits,
} from '../../domain/inventory/items.js';
import { withPick } from '../../domain/inventory/suggestions.js';
import { newId } from '../../domain/ids.js';
import { continueFrom, findByCode } from '../../domain/tags/lookup.js';
import { currentRoll } from '../../domain/tags/rolls.js';

const PICKS = 'recentPicks';

const draftKey = (shipmentId, itemId) =>
  `item/${shipmentId}/${itemId ?? 'new'}`;

export const readPicks = async ({ drafts }) => (await drafts.read(PICKS)) ?? [];

export const openForm = async (workspace, shipmentId, itemId) => {
  const job = await workspace.loadJob(shipmentId);
  const draft = await workspace.drafts.read(draftKey(shipmentId, itemId));
  return itemId
    ? (draft ?? formOfItem(job, job.contents.get('items', itemId)))
    : withRoomFollowed(job, draft ?? blankForm());
};

// A blank new form is stored too, since it holds the room that stays set.
export const storeDraft = ({ drafts }, shipmentId, form) =>
  drafts.write(
    draftKey(shipmentId, form.itemId),
    form.itemId && !hasUnsavedWork(form) ? null : form,
  );

// The draft gives way to the next blank form in the items' own transaction,
// so a kill leaves either the draft or the items, and never both.
export const saveNewItems = async (
  workspace,
  shipmentId,
  typed,
  picks = [],
) => {
  // A colleague may have renamed the room while the form was open.
  const form = workspace.directory.get('shipments', shipmentId)?.renamedRoom
    ? withRoomFollowed(await workspace.loadJob(shipmentId), typed)
    : typed;
  const itemId = newId();
  const next = {
    form: formAfterSaving(form, itemId),
    picks: withPick(picks, form),
  };
  const edits = await workspace.save(
    shipmentId,
    job => newItemEdits(job, workspace.user, form, itemId),
    { drafts: { [draftKey(shipmentId)]: next.form, [PICKS]: next.picks } },
  );
  const items = edits
    .filter(edit => edit.type === 'items')
    .map(({ id, fields }) => ({ id, tagLabel: fields.tagLabel }));
  return { ...next, batch: { name: form.name, items, lastBefore: form.last } };
};

const saveEndingDraft = (workspace, shipmentId, itemId, decide) =>
  workspace.save(shipmentId, decide, {
    drafts: { [draftKey(shipmentId, itemId)]: null },
  });

export const saveItemChanges = (workspace, shipmentId, form) =>
  saveEndingDraft(workspace, shipmentId, form.itemId, job =>
    changedItemEdits(job, form),
  );

export const deleteItem = (workspace, shipmentId, itemId) =>
  saveEndingDraft(workspace, shipmentId, itemId, job =>
    deleteItemEdits(job, [itemId]),
  );

export const undoItems = (workspace, shipmentId, itemIds) =>
  workspace.save(shipmentId, job =>
    undoItemEdits(job, workspace.user, itemIds),
  );

export const restoreItems = (workspace, shipmentId, itemIds) =>
  workspace.save(shipmentId, job => restoreItemEdits(job, itemIds));

// What a code scanned for a new item sets on its form. The user's own roll
// goes on from a free tag, and any other form of code becomes the barcode.
export const fieldsOfCode = async (workspace, shipmentId, code) => {
  let fields;
  await workspace.save(shipmentId, job => {
    const roll = currentRoll(job, workspace.user);
    const { barcode } = findByCode(job, code, roll);
    if (barcode !== undefined) {
      fields = { barcode };
      return [];
    }
    const { tag, edits } = continueFrom(job, workspace.user, code);
    fields = { tag: tag.tagRollId === roll?.id ? null : tag };
    return edits;
  });
  return fields;
};
