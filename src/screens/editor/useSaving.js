import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { hideToast, useAction } from '../../components';
import { buzz } from '../../device/haptics';
import { hasUnsavedWork } from '../../domain/inventory/itemForm';
import { findNeighbours } from '../../domain/inventory/items';
import { pause } from '../../domain/pace';
import { currentRoll, nextTag } from '../../domain/tags/rolls';
import { useUser, useWorkspace } from '../../store/workspace';

const DOUBLE_TAP_MS = 350;
const ECHO_MS = 800;

const useSaving = ({ job, editor, photos, turnTo, onSaved, onNeedsRoll }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const user = useUser();
  const savedAt = useRef(-Infinity);
  const isBlank = () => !hasUnsavedWork(editor.read().form);

  // Gives false when a roll is needed first. The item in hand is kept.
  const saveBy = async (save, { keepsKeyboard } = {}) => {
    await photos.settled();
    if (!keepsKeyboard) {
      Keyboard.dismiss();
    }
    try {
      await save();
    } catch (error) {
      buzz('error');
      if (error.code !== 'roll_ended' && error.code !== 'no_roll') {
        throw error;
      }
      onNeedsRoll();
      return false;
    }
    savedAt.current = Date.now();
    hideToast();
    buzz('saved');
    return true;
  };

  const goOn = async how => {
    onSaved(how);
    const saved = await workspace.loadJob(job.shipment.id);
    if (!nextTag(saved, currentRoll(saved, user))) {
      onNeedsRoll();
    }
  };

  const saveAndClose = async () => {
    await photos.settled();
    const hasNothingLeft = isBlank() && editor.read().saved.length > 0;
    if (hasNothingLeft || (await saveBy(editor.save))) {
      navigation.goBack();
    }
  };

  const saveAndNext = async () => {
    // A change made during the last save is applied first.
    await editor.flush().catch(() => {});
    const { itemId, query } = editor.read().form;
    // After a line, the keyboard stays up for the next.
    const wasLine = !itemId && query !== '';
    // The second half of a double tap meets a blank form, which is no mistake.
    const isEcho = isBlank() && Date.now() - savedAt.current < ECHO_MS;
    if (!isEcho && (await saveBy(editor.save, { keepsKeyboard: wasLine }))) {
      return itemId
        ? turnTo(findNeighbours(job, itemId).next)
        : goOn({ wasLine });
    }
  };

  // A tile is disabled until its promise settles, which outlasts a double tap.
  const sameAgain = () =>
    Promise.all([
      saveBy(editor.saveSameAgain).then(saved => saved && goOn({})),
      pause(DOUBLE_TAP_MS),
    ]);

  // Undo's button is a new one after each use, so the guard is kept here.
  const [undo] = useAction(editor.undo, { restMs: DOUBLE_TAP_MS });

  return { saveAndClose, saveAndNext, sameAgain, undo };
};

export default useSaving;
