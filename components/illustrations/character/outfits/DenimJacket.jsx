import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';

const PATHS = {
  shirt: 'M82 178h36l-2 62H84z',
  collar: 'M83 173l-20 10 8 19 15-9z',
  pocket: 'M50 213h24v9l-12 5-12-5z',
  buttons: buildEllipsesPath(
    [
      [62, 220],
      [80, 212],
      [80, 230],
    ],
    2.2,
  ),
};

export function DenimJacket({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={PATHS.shirt} fill={ACCENT_COLORS.charcoal} />
      <Path d={NECK_PATH} fill={neckColor} />
      <MirroredPair>
        <Path d={PATHS.collar} fill={palette.shadeColor} />
        <Path d={PATHS.pocket} fill={palette.shadeColor} />
        <Path d={PATHS.buttons} fill={ACCENT_COLORS.gold} />
      </MirroredPair>
    </>
  );
}
