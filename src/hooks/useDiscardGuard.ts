// Asks before a screen with unsaved edits is closed, however that comes about.

import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useDialog } from '../context/DialogContext';

/** Marks a move that follows a save, so that no form on the way asks. */
export function afterSaving(action: NavigationAction): NavigationAction {
  return Object.assign({ isSaved: true }, action);
}

/** Returns how to close the screen without the question, after a save. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const ask = useDialog();

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);
    if ('isSaved' in action) return leave();
    ask({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      actions: [{ label: 'Discard', variant: 'danger', onPress: leave }],
      cancelLabel: 'Keep editing',
    });
  });

  return useCallback(
    () => navigation.dispatch(afterSaving(CommonActions.goBack())),
    [navigation]
  );
}
