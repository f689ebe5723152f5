import { Platform } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const BROWSER_HISTORY_DIALOG = {
  title: 'Open this website?',
  description:
    'It may show in the browser’s history, where other people who use this phone could see it. Alcove can’t clear that history.',
  confirmLabel: 'Open website',
};

const OFFLINE_DIALOG = {
  title: 'Can’t open this website',
  description: 'You’re offline — this link needs the internet.',
  confirmLabel: 'Try anyway',
  cancelLabel: 'Not now',
};

/** Returns a handler that opens `url` in the in-app browser, or shows the offline message. */
export function useOpenSupportLink(url) {
  const { links } = useAdapters();
  const requestConfirmation = useConfirmation();

  const [openSupportLink] = useAsyncAction(async () => {
    // An Android Custom Tab shares its history with the browser.
    if (Platform.OS === 'android' && !(await requestConfirmation(BROWSER_HISTORY_DIALOG))) {
      return;
    }
    let result = await links.openLink(url);
    // The connectivity check can report a connected Android device as offline.
    while (result === 'offline' && (await requestConfirmation(OFFLINE_DIALOG))) {
      result = await links.openLink(url, { skipConnectivityCheck: true });
    }
  });
  return openSupportLink;
}
