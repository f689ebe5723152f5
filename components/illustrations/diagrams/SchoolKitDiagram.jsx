import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { DiagramCell } from '@/components/illustrations/diagrams/DiagramCell';
import { BLUE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Pad } from '@/components/illustrations/parts/Pad';
import { Pants } from '@/components/illustrations/parts/Pants';
import { Pouch } from '@/components/illustrations/parts/Pouch';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { WrappedPad } from '@/components/illustrations/parts/WrappedPad';

const ITEM_ILLUSTRATIONS = {
  pouch: <Pouch transform="translate(0 19) scale(0.92)" />,
  pads: (
    <G>
      <Pad transform="translate(-12 -2) rotate(-12)" />
      <WrappedPad shades={TEAL} transform="translate(19 -3) rotate(14) scale(0.8)" />
      <WrappedPad shades={PURPLE} transform="translate(13 16) scale(0.9)" />
    </G>
  ),
  'spare-pants': <Pants color={TEAL.base} trimColor={WHITE} />,
  'small-bag': (
    <G>
      <Rect x={-25} y={-28} width={50} height={56} rx={6} fill={BLUE.light} />
      <Rect x={-25} y={-21} width={50} height={5} fill={BLUE.base} />
      <Rect x={8} y={-24} width={9} height={11} rx={2.5} fill={WHITE} />
      <Stroke d="M-15 6l12-12M-12 16L8-4" color={BLUE.pale} width={3.5} />
    </G>
  ),
};

export function SchoolKitDiagram({ items }) {
  return (
    <View className="flex-row flex-wrap gap-y-4">
      {items.map((item) => (
        <DiagramCell key={item.id} item={item} hue="amber">
          {ITEM_ILLUSTRATIONS[item.id]}
        </DiagramCell>
      ))}
    </View>
  );
}
