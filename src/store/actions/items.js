import {
  blankForm,
  completeDraft,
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
import { withName } from '../../domain/inventory/volume.js';
import { holdCode } from '../../domain/tags/scan.js';
import { saveUndoably } from './tags.js';

const PICKS = 'recentPicks';

const draftKey = (shipmentId, itemId) =>
  `item/${shipmentId}/${itemId ?? 'new'}`;

export const readPicks = async ({ drafts }) => (await drafts.read(PICKS)) ?? [];

export const openForm = async (workspace, shipmentId, itemId) => {
  const job = await workspace.loadJob(shipmentId);
  const draft = await workspace.drafts.read(draftKey(shipmentId, itemId));
  if (itemId) {
    return draft
      ? completeDraft(draft)
      : formOfItem(job, job.contents.get('items', itemId));
  }
  const form = withRoomFollowed(job, completeDraft(draft ?? blankForm()));
  // A sticker that was scanned and then left is no longer in hand.
  return hasUnsavedWork(form) ? form : { ...form, tag: null, strayTag: null };
};

// A blank new form is stored too, since it holds the room that stays set.
export const storeDraft = ({ drafts }, shipmentId, form) =>
  drafts.write(
    draftKey(shipmentId, form.itemId),
    form.itemId && !hasUnsavedWork(form) ? null : form,
  );

// Saves a form, or the several of one line. The draft gives way to the next
// blank form in the items' own transaction, so a kill leaves either the draft
// or the items, and never both.
export const saveNewItems = async (
  workspace,
  shipmentId,
  typed,
  picks = [],
) => {
  // A colleague may have renamed the room while the form was open.
  const renamed =
    workspace.directory.get('shipments', shipmentId)?.renamedRoom &&
    (await workspace.loadJob(shipmentId));
  const forms = [typed]
    .flat()
    .map(form => (renamed ? withRoomFollowed(renamed, form) : form));
  const itemId = newId();
  const next = {
    form: formAfterSaving(forms[forms.length - 1], itemId),
    picks: forms.reduce(withPick, picks),
  };
  const { edits, rollPlaces } = await saveUndoably(
    workspace,
    shipmentId,
    job => ({ edits: newItemEdits(job, workspace.user, forms, itemId) }),
    { drafts: { [draftKey(shipmentId)]: next.form, [PICKS]: next.picks } },
  );
  const items = edits
    .filter(edit => edit.type === 'items')
    .map(({ id, fields }) => ({ id, tagLabel: fields.tagLabel }));
  const [{ last: lastBefore, tag }] = forms;
  const name = forms.map(form => form.name).join('; ');
  return {
    ...next,
    batch: {
      name,
      items,
      lastBefore,
      lastAfter: next.form.last,
      tag,
      rollPlaces,
    },
  };
};

const saveEndingDraft = (workspace, shipmentId, itemId, decide) =>
  workspace.save(shipmentId, decide, {
    drafts: { [draftKey(shipmentId, itemId)]: null },
  });

// A new name brings its own volume, unless the form has seen to that.
const withVolumeFollowing = (form, catalog) => {
  const isUnchanged = field => form[field] === form.startedWith[field];
  return !isUnchanged('name') &&
    ['catalogItemId', 'cubicFeet'].every(isUnchanged) &&
    form.allParts.length === 0
    ? withName(form, form.name, catalog)
    : form;
};

export const saveItemChanges = (workspace, shipmentId, form) =>
  saveEndingDraft(workspace, shipmentId, form.itemId, job =>
    changedItemEdits(job, withVolumeFollowing(form, workspace.catalog)),
  );

export const deleteItem = (workspace, shipmentId, itemId, reason) =>
  saveEndingDraft(workspace, shipmentId, itemId, job =>
    deleteItemEdits(job, [itemId], reason),
  );

export const undoItems = (workspace, shipmentId, itemIds, rollPlaces) =>
  workspace.save(shipmentId, job => undoItemEdits(job, itemIds, rollPlaces));

export const restoreItems = (workspace, shipmentId, itemIds) =>
  workspace.save(shipmentId, job =>
    restoreItemEdits(job, workspace.user, itemIds),
  );

// What a code scanned for a new item sets on its form. Nothing is saved.
export const fieldsOfCode = async (workspace, shipmentId, code) =>
  holdCode(await workspace.loadJob(shipmentId), workspace.user, code);
