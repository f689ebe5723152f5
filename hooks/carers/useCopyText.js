import { showErrorToast, showToast } from '@/components/ui/feedback/toast';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns `copyText(text)`, which writes to the clipboard and shows the outcome in a toast. */
export function useCopyText() {
  const { clipboard } = useAdapters();
  const [copyText] = useAsyncAction(
    async (text) => {
      await clipboard.copyText(text);
      showToast('Copied');
    },
    { onError: () => showErrorToast('Couldn’t copy, try again') },
  );
  return copyText;
}
