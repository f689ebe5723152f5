import { G, Path, Rect } from 'react-native-svg';

import { AMBER, GREEN, ORANGE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A plant in a pot. */
export function GrowthCover() {
  return (
    <G>
      <Stroke d="M80 78V36" color={GREEN.dark} width={3} />
      <Path d="M80 62C64 63 55 54 54 42c15-1 25 6 26 20z" fill={GREEN.base} />
      <Path d="M80 52c15 1 25-8 26-21-15-1-25 7-26 21z" fill={GREEN.dark} />
      <Path d="M80 38c-9-4-11-13-7-21 9 4 11 13 7 21z" fill={GREEN.light} />
      <Path d="M64 78h32l-4 22H68z" fill={ORANGE.base} />
      <Rect x={60} y={72} width={40} height={9} rx={3} fill={ORANGE.dark} />
      <Sparkle x={128} y={28} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={56} radius={5} color={GREEN.base} />
    </G>
  );
}
