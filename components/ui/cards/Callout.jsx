import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/cards/Card';
import { IconHeading } from '@/components/ui/text/IconHeading';

/** `action` is an optional `{ label, onPress }`. */
export function Callout({ hue, icon, title, action, children }) {
  return (
    <Card hue={hue} className="gap-2">
      <IconHeading color={hue} icon={icon} title={title} />
      {children}
      {action && <Button variant="inset" className="mt-1" {...action} />}
    </Card>
  );
}
