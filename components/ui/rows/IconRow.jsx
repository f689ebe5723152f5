import { View } from 'react-native';

import { IconTile } from '@/components/ui/icons/IconTile';
import { RowLabel } from '@/components/ui/rows/RowLabel';

/** An unframed, read-only row for a Card. */
export function IconRow({ icon, hue, title, subtitle }) {
  return (
    <View accessible className="flex-row gap-3 px-4 py-2.5">
      <IconTile icon={icon} hue={hue} />
      <RowLabel title={title} subtitle={subtitle} />
    </View>
  );
}
