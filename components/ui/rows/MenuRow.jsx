import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { IconTile } from '@/components/ui/icons/IconTile';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { mergeClassNames } from '@/lib/classNames';

/** A row with a chevron. It starts with a tile for `icon` and `hue`, or with the `leading` element. */
export function MenuRow({ title, subtitle, icon, hue, leading, className, ...props }) {
  return (
    <Touchable
      className={mergeClassNames(
        'min-h-[60px] flex-row items-center gap-3 rounded-card bg-card px-4 py-2.5',
        className,
      )}
      {...props}
    >
      {icon ? <IconTile icon={icon} hue={hue} /> : leading}
      <RowLabel title={title} subtitle={subtitle} />
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Touchable>
  );
}
