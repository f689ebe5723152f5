import { View } from 'react-native';

import { DiagramCaption } from '@/components/illustrations/diagrams/DiagramCaption';
import { DiagramTile } from '@/components/illustrations/diagrams/DiagramTile';

/** Half-width column of a row: `children` on a tile, above the caption of `item`. */
export function DiagramColumn({ item, hue, children }) {
  return (
    <View className="basis-1/2 items-center gap-2 px-1">
      <DiagramTile hue={hue} size={96}>
        {children}
      </DiagramTile>
      <DiagramCaption item={item} isCentered />
    </View>
  );
}
