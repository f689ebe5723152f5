import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { CheckIndicator } from '@/components/ui/indicators/CheckIndicator';
import { OverflowMenu } from '@/components/ui/overlays/OverflowMenu';
import { RowLabel } from '@/components/ui/rows/RowLabel';

/** A list item that toggles on press, with an overflow menu. Other props go to the checkbox. */
export function CheckableCard({ title, subtitle, isChecked, onToggle, menuItems, ...props }) {
  return (
    <Card className="flex-row items-center p-0">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        className="flex-1 flex-row items-center gap-3 py-4 pl-4"
        {...props}
      >
        <CheckIndicator isChecked={isChecked} />
        <RowLabel
          title={title}
          subtitle={subtitle}
          weight="medium"
          color={isChecked ? 'muted-foreground' : 'foreground'}
        />
      </Touchable>
      <OverflowMenu itemName={title} items={menuItems} />
    </Card>
  );
}
