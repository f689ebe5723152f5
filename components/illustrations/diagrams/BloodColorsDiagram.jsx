import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { DiagramCaption } from '@/components/illustrations/diagrams/DiagramCaption';
import { DiagramTile } from '@/components/illustrations/diagrams/DiagramTile';
import { BLOOD_COLORS, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';

export function BloodColorsDiagram({ items }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-y-3">
      {items.map((item) => (
        <View key={item.id} className="basis-[33%] items-center gap-1.5">
          <DiagramTile hue="teal" size={68}>
            {/* The white disc keeps the darkest drops visible in the dark theme. */}
            <Circle r={33} fill={WHITE} />
            <Drop x={0} y={-1} height={46} color={BLOOD_COLORS[item.id]} />
          </DiagramTile>
          <DiagramCaption item={item} isCentered />
        </View>
      ))}
    </View>
  );
}
