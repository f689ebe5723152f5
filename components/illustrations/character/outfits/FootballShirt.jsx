import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { MirroredPair, Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  sleeve: 'M24 240c2-28 12-45 32-55q6 28-2 55z',
  sleeveStripe: 'M50 195q-14 16-16 45',
  collar: 'M80 178h40l-20 27z',
  neckline: 'M86 150h28v28l-14 18-14-18z',
  number: 'M93 215h15l-9 19',
  badge: buildEllipsesPath([[128, 212]], 6),
};

export function FootballShirt({ palette, neckColour }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.colour} />
      <MirroredPair>
        <Path d={PATHS.sleeve} fill={palette.shadeColour} />
        <Stroke d={PATHS.sleeveStripe} colour={ACCENT_COLOURS.white} width={4} />
      </MirroredPair>
      <Path d={PATHS.collar} fill={ACCENT_COLOURS.white} />
      <Path d={PATHS.neckline} fill={neckColour} />
      <Stroke d={PATHS.number} colour={ACCENT_COLOURS.white} width={5} />
      <Path d={PATHS.badge} fill={ACCENT_COLOURS.gold} />
    </>
  );
}
