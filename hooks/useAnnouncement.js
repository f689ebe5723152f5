import { useEffect } from 'react';

import { announceMessage } from '@/components/ui/announcements';

/** Announces `message` to the screen reader whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
