import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  band: 'M50 110C40 33 160 33 150 110',
  earCup: 'M52 104c-19 0-19 32 0 32z',
  cushion: 'M54 106v28',
};

export function Headphones() {
  return (
    <>
      <Stroke d={PATHS.band} color={ACCENT_COLORS.teal} width={7} />
      <MirroredPair>
        <Path d={PATHS.earCup} fill={ACCENT_COLORS.mint} />
        <Stroke d={PATHS.cushion} color={ACCENT_COLORS.teal} width={9} />
      </MirroredPair>
    </>
  );
}
