import { Circle, G, Path } from 'react-native-svg';

import { AMBER, GREEN, ORANGE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A path that winds up a hill to a flag. */
export function PathScene() {
  return (
    <G>
      <Circle cx={60} cy={43} r={9} fill={AMBER.base} />
      <Path d="M38 100V70q16-16 40-2v32z" fill={GREEN.light} />
      <Path d="M38 100V84c16-8 28-30 50-30 14 0 24 8 34 18v28z" fill={GREEN.base} />
      <Path
        d="M56 100c4-14 36-13 34-20-1-4-16-4-15-12 1-6 11-8 12-14h4c0 8-9 10-9 13 0 4 20 3 20 14 0 9-16 11-18 19z"
        fill={AMBER.pale}
      />
      <Path d="M89 29l19 7-19 7z" fill={ORANGE.base} />
      <Stroke d="M89 28v26" color={ORANGE.dark} width={2.5} />
      <Stroke d="M108 92l-2-4M111 92l2-5M58 83l-2-4M61 83l2-5" color={GREEN.dark} width={2} />
      <Sparkle x={130} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={GREEN.base} />
    </G>
  );
}
