import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useConfirmation } from '@/components/ui';

export const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
  isWrite: false,
};

/** Asks before the screen or the browser tab is left with unsaved text. Render the returned node. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  question = DISCARD_QUESTION,
): ReactNode {
  const navigation = useNavigation();
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    requestConfirmation({ ...question, onConfirm: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', preventUnload);
    return () => removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  return confirmationSheet;
}
