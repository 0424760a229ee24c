import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { catalogOf } from './actions/catalog';
import { createItemEditor } from './actions/itemEditor';
import { useWorkspace } from './workspace';

// `[editor, state]`. The state's form is null until that of `itemId` is read.
export const useItemEditor = (shipmentId, itemId = null) => {
  const workspace = useWorkspace();
  const editor = useMemo(
    () => createItemEditor(workspace, shipmentId),
    [workspace, shipmentId],
  );
  const state = useSyncExternalStore(editor.subscribe, editor.read);
  const [, fail] = useState();

  useEffect(() => {
    editor.open(itemId).catch(error =>
      fail(() => {
        throw error;
      }),
    );
  }, [editor, itemId]);

  return [editor, state.form?.itemId === itemId ? state : { form: null }];
};

// The search index is built after the first paint, ahead of the first letter.
export const useCatalog = () => {
  const catalog = catalogOf(useWorkspace());
  useEffect(() => {
    const timer = setTimeout(() => catalog.search(''), 0);
    return () => clearTimeout(timer);
  }, [catalog]);
  return catalog;
};
