import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  shirt: 'M80 178h40l-6 62H86z',
  lapel: 'M80 177l-13 5-3 19 9 3-5 7 20 29h4z',
  collar: 'M85 172l15 17-12 11-9-22z',
  tie: 'M100 189l6 6-3 6 5 31-8 8-8-8 5-31-3-6z',
  tieStripes: 'M97 212l6-4M96 223l9-6M95 233l11-7',
  badge: 'M135 217h14v8q0 7-7 9-7-2-7-9z',
};

export function SchoolBlazer({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={PATHS.shirt} fill={ACCENT_COLORS.cream} />
      <Path d={NECK_PATH} fill={neckColor} />
      <MirroredPair>
        <Path d={PATHS.lapel} fill={palette.shadeColor} />
        <Path d={PATHS.collar} fill={ACCENT_COLORS.white} />
      </MirroredPair>
      <Path d={PATHS.tie} fill={ACCENT_COLORS.teal} />
      <Stroke d={PATHS.tieStripes} color={ACCENT_COLORS.gold} width={2} />
      <Path d={PATHS.badge} fill={ACCENT_COLORS.amber} />
    </>
  );
}
