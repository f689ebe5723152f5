import { Definition } from '@/components/glossary/Definition';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';

export function DefinitionSheet({ entry, onClose }) {
  return (
    <BottomSheet title={entry.term} onClose={onClose}>
      <Card hue="teal">
        <Definition entry={entry} />
      </Card>
    </BottomSheet>
  );
}
