import { View } from 'react-native';

import { DiagramCaption } from '@/components/illustrations/diagrams/DiagramCaption';
import { DiagramTile } from '@/components/illustrations/diagrams/DiagramTile';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** Full-width row: `children` on a tile, beside the caption of `item`. */
export function DiagramRow({ item, hue, stepNumber, children }) {
  const tileSize = useIsCompactLayout() ? 64 : 84;
  return (
    <View className="w-full flex-row items-center gap-3">
      <DiagramTile hue={hue} size={tileSize}>
        {children}
      </DiagramTile>
      <View className="flex-1">
        <DiagramCaption item={item} stepNumber={stepNumber} />
      </View>
    </View>
  );
}
