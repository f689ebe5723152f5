import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { MirroredPair, Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  band: 'M50 110C40 33 160 33 150 110',
  earCup: 'M52 104c-19 0-19 32 0 32z',
  cushion: 'M54 106v28',
};

export function Headphones() {
  return (
    <>
      <Stroke d={PATHS.band} colour={ACCENT_COLOURS.teal} width={7} />
      <MirroredPair>
        <Path d={PATHS.earCup} fill={ACCENT_COLOURS.mint} />
        <Stroke d={PATHS.cushion} colour={ACCENT_COLOURS.teal} width={9} />
      </MirroredPair>
    </>
  );
}
