import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function RestoreError({ message, pickerButton }) {
  useAnnouncement(message);
  return (
    <ScrollBody>
      <EmptyState scene="repair" title="Couldn’t use that file" message={message}>
        {pickerButton}
        <Text variant="caption" color="muted-foreground" className="mt-1 text-center">
          Nothing in Alcove has changed.
        </Text>
      </EmptyState>
    </ScrollBody>
  );
}
