import { G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, GREEN, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A bowl with bread, an apple and a carrot. */
export function FoodCover() {
  return (
    <G>
      <G transform="rotate(-18 62 70)">
        <Rect x={54} y={32} width={17} height={48} rx={8.5} fill={AMBER.base} />
        <Stroke d="M59 44l7-3M59 53l7-3M59 62l7-3" color={AMBER.pale} width={2.5} />
      </G>
      <G transform="rotate(16 98 70)">
        <Stroke d="M97 44V32M96 44l-6-9M98 44l6-9" color={GREEN.base} width={3.5} />
        <Path d="M89 49q0-6 8-6t8 6l-4 30h-8z" fill={ORANGE.base} />
        <Stroke d="M92 52h5M98 60h4" color={ORANGE.dark} width={2} />
      </G>
      <Path d="M80 50c-8-5-16 1-15 10s7 16 15 14c8 2 14-5 15-14s-7-15-15-10z" fill={GREEN.base} />
      <Stroke d="M80 51q0-5-2-8" color={AMBER.dark} width={2.5} />
      <Path d="M81 46q0-8 9-8 0 8-9 8z" fill={GREEN.light} />
      <Stroke d="M70 60q0-4 3-5" color={GREEN.pale} width={2} />
      <Rect x={66} y={94} width={28} height={6} rx={2} fill={BLUE.base} />
      <Path d="M45 70h70c0 16-13 26-27 26H72c-14 0-27-10-27-26z" fill={WHITE} />
      <Rect x={43} y={67} width={74} height={6} rx={3} fill={BLUE.base} />
      <Stroke d="M60 83q4-5 8 0t8 0 8 0 8 0 8 0" color={BLUE.light} width={2.5} />
      <Sparkle x={132} y={42} radius={6} color={AMBER.base} />
      <Sparkle x={27} y={54} radius={5} color={GREEN.base} />
    </G>
  );
}
