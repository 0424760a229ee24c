import { useEffect, useMemo } from 'react';
import { readLine } from '../domain/inventory/lineForms';
import { createItemEditor } from './actions/itemEditor';
import { useAsync } from './useAsync';
import { useSelected, useWorkspace } from './workspace';

const UNREAD = { form: null };

const openItem = (workspace, editor, itemId) => editor.open(itemId);

// `[editor, state]`. The state's form is null until that of `itemId` is read.
export const useItemEditor = (shipmentId, itemId = null) => {
  const workspace = useWorkspace();
  const editor = useMemo(
    () => createItemEditor(workspace, shipmentId),
    [workspace, shipmentId],
  );
  const state = useSelected(editor.read);
  const { error } = useAsync(openItem, [editor, itemId]);
  if (error) {
    throw error;
  }
  return [editor, state.form?.itemId === itemId ? state : UNREAD];
};

// The indexes of both languages are built after the first paint, ahead of the first letter.
export const useCatalog = () => {
  const catalog = useSelected(workspace => workspace.catalog);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => readLine('sofa y mesa', catalog), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [catalog]);
  return catalog;
};
