import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { DiagramRow } from '@/components/illustrations/diagrams/DiagramRow';
import { AMBER, BLUE, GREEN, ORANGE, TEAL, WHITE } from '@/components/illustrations/palette';
import { CalendarPage } from '@/components/illustrations/parts/CalendarPage';
import { CropTop } from '@/components/illustrations/parts/CropTop';
import { Drop } from '@/components/illustrations/parts/Drop';
import { HairCurl } from '@/components/illustrations/parts/HairCurl';
import { Pants } from '@/components/illustrations/parts/Pants';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const STAGE_ILLUSTRATIONS = {
  'breast-buds': <CropTop transform="scale(1.1)" />,
  'pubic-hair': (
    <G>
      <HairCurl color={AMBER.dark} transform="translate(-20 4) scale(1.6)" />
      <HairCurl color={AMBER.dark} transform="translate(-1 -4) scale(1.6)" />
      <HairCurl color={AMBER.dark} transform="translate(18 4) scale(1.6)" />
    </G>
  ),
  'growth-spurt': (
    <G>
      <Rect x={-24} y={-30} width={21} height={60} rx={4} fill={GREEN.base} />
      <Stroke d="M-19-20h10M-19-10h5M-19 0h10M-19 10h5M-19 20h10" color={WHITE} width={2.5} />
      <Stroke d="M16 26v-50M7-15l9-10 9 10" color={ORANGE.base} width={5} />
    </G>
  ),
  discharge: (
    <G>
      <Pants color={BLUE.base} trimColor={WHITE} />
      <Drop x={0} y={1} height={16} color={WHITE} />
    </G>
  ),
  'first-period': <CalendarPage shades={TEAL} hasPeriod transform="translate(0 3)" />,
};

function TimelineMarker({ isFirst, isLast }) {
  return (
    <View className="items-center">
      <View className={isFirst ? 'flex-1' : 'w-0.5 flex-1 bg-border'} />
      <View className="h-3 w-3 rounded-full bg-purple" />
      <View className={isLast ? 'flex-1' : 'w-0.5 flex-1 bg-border'} />
    </View>
  );
}

export function PubertyTimelineDiagram({ items }) {
  return (
    <View>
      {items.map((item, index) => (
        <View key={item.id} className="flex-row gap-2">
          <TimelineMarker isFirst={index === 0} isLast={index === items.length - 1} />
          <View className="flex-1 py-1.5">
            <DiagramRow item={item} hue="teal">
              {STAGE_ILLUSTRATIONS[item.id]}
            </DiagramRow>
          </View>
        </View>
      ))}
    </View>
  );
}
