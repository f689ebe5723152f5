import { Card } from '@/components/ui/cards/Card';
import { Text } from '@/components/ui/text/Text';

export function NoteCard({ note }) {
  return (
    <Card accessible className="py-2.5">
      <Text variant="caption" color="muted-foreground">
        {note.date}
      </Text>
      <Text>{note.text}</Text>
    </Card>
  );
}
