import { View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';

import { DiagramRow } from '@/components/illustrations/diagrams/DiagramRow';
import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Pad } from '@/components/illustrations/parts/Pad';
import { PantsGusset } from '@/components/illustrations/parts/PantsGusset';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const STEP_ILLUSTRATIONS = {
  unwrap: (
    <G>
      <Rect x={-27} y={2} width={40} height={20} rx={4} fill={AMBER.dark} />
      <Pad wingColor="none" transform="translate(-7 -5)" />
      <Path d="M-27 6l20 7 20-7v24q0 5-5 5h-30q-5 0-5-5z" fill={AMBER.base} />
      <Rect x={-11} y={17} width={8} height={10} rx={2} fill={WHITE} />
      <Stroke d="M25 2v-24M19-16l6-6 6 6" color={PURPLE.base} width={3} />
    </G>
  ),
  peel: (
    <G>
      <Rect x={-28} y={-8} width={40} height={16} rx={7} fill={WHITE} />
      <Rect x={-20} y={-31} width={24} height={62} rx={12} fill={WHITE} />
      <Rect x={-15} y={-24} width={14} height={48} rx={4} fill={PURPLE.pale} />
      <Path d="M-15 0h14v21q0 3-3 3h-8q-3 0-3-3z" fill={AMBER.base} />
      <Path d="M-15 1C-15-12-2-21 12-22l5 13C7-9-1-6-1 1z" fill={AMBER.light} />
      <Stroke d="M24-12q9 10 3 26M23 8l4 7 7-4" color={PURPLE.base} width={3} />
    </G>
  ),
  press: (
    <G>
      <PantsGusset />
      <Pad transform="scale(0.92)" />
    </G>
  ),
  fold: (
    <G>
      <PantsGusset />
      <Rect x={-13} y={-7} width={26} height={14} rx={2} fill={PURPLE.pale} />
      <Pad wingColor="none" transform="scale(0.92)" />
      <Stroke
        d="M-22-9c-16 0-16 15 3 15M-24 1l5 5-5 5M22-9c16 0 16 15-3 15M24 1l-5 5 5 5"
        color={PURPLE.base}
        width={3}
      />
    </G>
  ),
};

export function PadStepsDiagram({ items }) {
  return (
    <View className="gap-3">
      {items.map((item, index) => (
        <DiagramRow key={item.id} item={item} hue="purple" stepNumber={index + 1}>
          {STEP_ILLUSTRATIONS[item.id]}
        </DiagramRow>
      ))}
    </View>
  );
}
