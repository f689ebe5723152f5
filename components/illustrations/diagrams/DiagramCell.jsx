import { View } from 'react-native';

import { DiagramCaption } from '@/components/illustrations/diagrams/DiagramCaption';
import { DiagramRow } from '@/components/illustrations/diagrams/DiagramRow';
import { DiagramTile } from '@/components/illustrations/diagrams/DiagramTile';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** Half-width grid cell: `children` on a tile, above the caption of `item`. A row when compact. */
export function DiagramCell({ item, hue, children }) {
  const isCompactLayout = useIsCompactLayout();
  if (isCompactLayout) {
    return (
      <DiagramRow item={item} hue={hue}>
        {children}
      </DiagramRow>
    );
  }
  return (
    <View className="basis-1/2 items-center gap-2 px-2.5">
      <DiagramTile hue={hue} size={96}>
        {children}
      </DiagramTile>
      <DiagramCaption item={item} isCentered />
    </View>
  );
}
