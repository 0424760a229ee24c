import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { hasUnsavedWork } from '../../domain/inventory/itemForm';
import { t } from '../../domain/language';

// Nothing typed is dropped without a question. `dialog` is a DiscardDialog's props.
const useLeaving = (editor, form) => {
  const navigation = useNavigation();
  const [pending, setPending] = useState(null);

  // The editor is asked, not the last render, which a save may have overtaken.
  const afterAsking = go =>
    hasUnsavedWork(editor.read().form) ? setPending({ go }) : go();

  usePreventRemove(hasUnsavedWork(form), ({ data }) =>
    afterAsking(() => navigation.dispatch(data.action)),
  );

  // A new item waits as a draft while saved ones are looked at.
  const turnTo = item => {
    const go = () =>
      navigation.setParams({ itemId: item?.id, scanned: undefined });
    return form.itemId ? afterAsking(go) : go();
  };

  const dialog = {
    visible: pending !== null,
    title: form.itemId ? t('Discard your changes?') : t('Discard this item?'),
    message: form.itemId
      ? t('The item stays as it was last saved.')
      : t('It has not been saved.'),
    onConfirm: editor.discard,
    onDone: pending?.go,
    onClose: () => setPending(null),
  };

  return { turnTo, dialog };
};

export default useLeaving;
