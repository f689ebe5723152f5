import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirmation } from '@/context/ConfirmationContext';

/**
 * While `hasUnsavedChanges`, asks before the route closes by button, gesture or Android back.
 * While `isSaving`, the route stays open with no question, so that it can show the outcome.
 * `dialogOptions` overrides the wording of the confirmation.
 */
export function useDiscardGuard(hasUnsavedChanges, { isSaving = false, dialogOptions }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges || isSaving, async ({ data }) => {
    if (isSaving) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Leave without saving?',
      description: 'Your changes will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      ...dialogOptions,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
