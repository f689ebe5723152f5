import { showErrorToast, showToast } from '@/components/ui/feedback/toast';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns a handler that asks for confirmation, awaits `onDelete` and shows the outcome in a toast. */
export function useDeleteAction({
  title,
  description = 'You can’t undo this.',
  successMessage,
  onDelete,
}) {
  const requestConfirmation = useConfirmation();

  const [confirmAndDelete] = useAsyncAction(
    async () => {
      const options = { title, description, confirmLabel: 'Delete', isDestructive: true };
      if (await requestConfirmation(options)) {
        await onDelete();
        showToast(successMessage);
      }
    },
    { onError: () => showErrorToast('Couldn’t delete, try again') },
  );
  return confirmAndDelete;
}
