import { G, Path } from 'react-native-svg';

import { AMBER, BLUE, NEAR_BLACK, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A sleeping crescent moon behind a cloud. */
export function MoonScene() {
  return (
    <G>
      <Path d="M77 31a27 27 0 1 0 30 36 22.5 22.5 0 0 1-30-36z" fill={AMBER.base} />
      <Stroke d="M59 58q3.5 3.5 7 0M67 70q5 4 10 1" color={NEAR_BLACK} width={2} />
      <Path d="M52 100a8 8 0 0 1 1-16 11 11 0 0 1 20 2l6 14z" fill={BLUE.light} />
      <Path d="M74 100a10 10 0 0 1 2-20 14 14 0 0 1 27 2 9 9 0 0 1 5 18z" fill={WHITE} />
      <Sparkle x={93} y={46} radius={6.5} color={WHITE} />
      <Sparkle x={108} y={55} radius={3.5} color={WHITE} />
      <Sparkle x={131} y={34} radius={7} color={AMBER.base} />
      <Sparkle x={27} y={60} radius={5} color={BLUE.base} />
    </G>
  );
}
