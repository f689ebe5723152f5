import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { IconTile } from '@/components/ui/icons/IconTile';
import { RowLabel } from '@/components/ui/rows/RowLabel';

/** An unframed row for a Card. It starts collapsed, and mounts `children` only while expanded. */
export function DisclosureRow({
  icon,
  hue,
  title,
  contentClassName = 'gap-3 px-4 pb-4',
  children,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2"
      >
        <IconTile icon={icon} hue={hue} />
        <RowLabel title={title} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted-foreground" size={18} />
      </Touchable>
      {isExpanded && <View className={contentClassName}>{children}</View>}
    </>
  );
}
