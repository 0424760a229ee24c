import {
  blankForm,
  hasUnsavedWork,
  photoIdsIn,
} from '../../domain/inventory/itemForm.js';
import { listLineForms } from '../../domain/inventory/lineForms.js';
import { withLastKind } from '../../domain/inventory/sameAgain.js';

import { createTurns } from '../../domain/turns.js';
import { discardUnsavedPhotos } from './damagePhotos.js';
import {
  deleteItem,
  openForm,
  readPicks,
  restoreItems,
  saveItemChanges,
  saveNewItems,
  storeDraft,
  undoItems,
} from './items.js';

const listItemIds = batch => batch.items.map(item => item.id);

// The item in hand. Saves and draft writes take turns, and a change made while
// a save runs applies to the form that follows it, so no fast tap is lost and
// no saved form comes back as a draft.
export const createItemEditor = (workspace, shipmentId) => {
  const inTurn = createTurns();

  const photosTaken = new Set();
  let state = { form: null, picks: [], saved: [], undone: null };
  let storedForm = null;
  let waiting = 0;

  const set = changes => {
    state = { ...state, ...changes };
    photoIdsIn(state.form).forEach(id => photosTaken.add(id));
    workspace.changes.announce();
  };

  const exclusively = task => {
    waiting += 1;
    return inTurn(async () => {
      try {
        return await task();
      } finally {
        waiting -= 1;
      }
    });
  };

  const storeNow = async () => {
    const { form } = state;
    if (form !== storedForm) {
      await storeDraft(workspace, shipmentId, form);
      storedForm = form;
    }
  };

  const flush = () => inTurn(storeNow);

  const keepDraft = () =>
    flush().then(
      () => state.draftError && set({ draftError: null }),
      draftError => set({ draftError }),
    );

  // Takes fields, or a function from the form to the next form.
  const change = how => {
    const apply = () => {
      const { form } = state;
      set({
        form: typeof how === 'function' ? how(form) : { ...form, ...how },
        error: null,
      });
    };
    if (waiting > 0) {
      exclusively(apply);
    } else {
      apply();
    }
    keepDraft();
  };

  // A file that cannot be removed only wastes space.
  const freePhotos = async () => {
    const held = photoIdsIn(state.form);
    const ids = Array.from(photosTaken).filter(id => !held.includes(id));
    photosTaken.clear();
    held.forEach(id => photosTaken.add(id));
    if (ids.length > 0) {
      await discardUnsavedPhotos(workspace, shipmentId, ids).catch(() => {});
    }
  };

  const show = (form, more) => {
    storedForm = form;
    set({
      form,
      error: null,
      draftError: null,
      wasRestored: false,
      tagNotice: null,
      ...more,
    });
  };

  const open = itemId =>
    exclusively(async () => {
      const form = await openForm(workspace, shipmentId, itemId);
      const picks = await readPicks(workspace);
      // The form that is left keeps its photos in its draft.
      photosTaken.clear();
      show(form, { picks, wasRestored: hasUnsavedWork(form) });
    });

  // Another screen may have changed the item. A draft is left as it is.
  const refresh = () =>
    exclusively(async () => {
      const { form } = state;
      if (form?.itemId && !form.damageForm && !hasUnsavedWork(form)) {
        show(await openForm(workspace, shipmentId, form.itemId));
      }
    });

  const saveForms = async forms => {
    const [form] = forms;
    if (form.itemId) {
      await saveItemChanges(workspace, shipmentId, form);
      show(await openForm(workspace, shipmentId, form.itemId));
    } else {
      const next = await saveNewItems(
        workspace,
        shipmentId,
        forms,
        state.picks,
      );
      const saved = [...state.saved, next.batch];
      show(next.form, { picks: next.picks, saved, undone: null });
    }
    await freePhotos();
  };

  // Words still in the search field say what to save.
  const readSearchField = (job, form) =>
    form.query.trim() || form.linePhotos.length > 0
      ? listLineForms(job, form, workspace.catalog)
      : [form];

  const save = (listForms = readSearchField) =>
    exclusively(async () => {
      const forms = listForms(await workspace.loadJob(shipmentId), state.form);
      // A line such as "Den:" only changes the room.
      if (
        state.form.query.trim() &&
        !forms[0].name &&
        forms[0].damages.length === 0
      ) {
        set({ form: forms[0] });
        keepDraft();
        return;
      }
      try {
        await workspace.changes.together(() => saveForms(forms));
      } catch (error) {
        // One item opens in the card, where its error shows. A longer line stays.
        set({ form: forms.length === 1 ? forms[0] : state.form, error });
        keepDraft();
        throw error;
      }
    });

  const discard = () =>
    exclusively(async () => {
      const { form } = state;
      const clean = form.itemId
        ? { ...form, ...form.startedWith, damageForm: null }
        : blankForm({ ...form, room: form.roomIsGuess ? '' : form.room });
      await storeDraft(workspace, shipmentId, clean);
      show(clean);
      await freePhotos();
    });

  const undo = () =>
    exclusively(async () => {
      const undone = state.saved[state.saved.length - 1];
      await undoItems(
        workspace,
        shipmentId,
        listItemIds(undone),
        undone.rollPlaces,
      );
      set({
        saved: state.saved.slice(0, -1),
        undone,
        tagNotice: null,
        form: { ...state.form, last: undone.lastBefore, tag: undone.tag },
      });
      keepDraft();
    });

  const redo = () =>
    exclusively(async () => {
      const { undone, saved } = state;
      await restoreItems(workspace, shipmentId, listItemIds(undone));
      const form = { ...state.form, last: undone.lastAfter, tag: null };
      set({ saved: [...saved, undone], undone: null, form });
      keepDraft();
    });

  const remove = reason =>
    exclusively(async () => {
      const { itemId, startedWith } = state.form;
      await deleteItem(workspace, shipmentId, itemId, reason);
      show(
        { ...state.form, ...startedWith },
        {
          saved: state.saved.filter(
            batch => !listItemIds(batch).includes(itemId),
          ),
        },
      );
      await freePhotos();
    });

  return {
    read: () => state,

    open,
    refresh,
    change,
    flush,
    // `{ message, undo }` about a void or a retag, until the next save.
    showTagNotice: tagNotice => set({ tagNotice }),
    save: () => save(),
    saveSameAgain: () => save((job, form) => [withLastKind(job, form)]),
    discard,
    undo,
    redo,
    remove,
  };
};
