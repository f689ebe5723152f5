import { Circle, G, Path } from 'react-native-svg';

import { AMBER, BLUE, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** The sun behind a rain cloud. */
export function FeelingsCover() {
  return (
    <G>
      <Stroke d="M96 16v6M118 25l-4 4M126 46h-6M74 25l4 4" color={AMBER.base} width={3.5} />
      <Circle cx={96} cy={46} r={17} fill={AMBER.base} />
      <Path d="M54 76a13 13 0 0 1 1-26 19 19 0 0 1 36 3 12 12 0 0 1 3 23z" fill={WHITE} />
      <Stroke d="M60 83l-3 8M75 83l-3 8M90 83l-3 8" color={BLUE.base} width={3.5} />
      <Sparkle x={28} y={34} radius={6} color={BLUE.base} />
    </G>
  );
}
