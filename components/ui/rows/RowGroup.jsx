import { Card } from '@/components/ui/cards/Card';
import { DividedList } from '@/components/ui/layout/DividedList';

/** An unpadded card with a rule between its children. */
export function RowGroup({ children, ...props }) {
  return (
    <Card className="p-0" {...props}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
