import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  sleeve: 'M24 240c2-28 12-45 32-55q6 28-2 55z',
  sleeveStripe: 'M50 195q-14 16-16 45',
  collar: 'M80 178h40l-20 27z',
  neckline: 'M86 150h28v28l-14 18-14-18z',
  number: 'M93 215h15l-9 19',
  badge: buildEllipsesPath([[128, 212]], 6),
};

export function FootballShirt({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <MirroredPair>
        <Path d={PATHS.sleeve} fill={palette.shadeColor} />
        <Stroke d={PATHS.sleeveStripe} color={ACCENT_COLORS.white} width={4} />
      </MirroredPair>
      <Path d={PATHS.collar} fill={ACCENT_COLORS.white} />
      <Path d={PATHS.neckline} fill={neckColor} />
      <Stroke d={PATHS.number} color={ACCENT_COLORS.white} width={5} />
      <Path d={PATHS.badge} fill={ACCENT_COLORS.gold} />
    </>
  );
}
