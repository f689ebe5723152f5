import { Definition } from '@/components/glossary/Definition';
import { Card } from '@/components/ui/cards/Card';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';

export function DefinitionSheet({ entry, onClose }) {
  return (
    <BottomSheet title={entry.term} onClose={onClose}>
      <Card hue="teal">
        <Definition entry={entry} />
      </Card>
    </BottomSheet>
  );
}
