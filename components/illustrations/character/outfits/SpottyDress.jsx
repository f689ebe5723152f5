import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { NECK_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';

const PATHS = {
  sleeve: 'M62 184c-26-2-42 22-40 44l30 8z',
  arm: 'M27 224h28v16H25z',
  bodice: 'M52 240c2-20-2-40 4-54q10-6 24-8h40q14 2 24 8c6 14 2 34 4 54z',
  collar: 'M100 191c-4 16-34 14-29-12l14-3q2 13 15 15z',
  spots: buildEllipsesPath(
    [
      [62, 200],
      [64, 230],
      [75, 215],
      [88, 230],
      [100, 215],
      [112, 230],
      [125, 215],
      [136, 230],
      [138, 200],
    ],
    3.4,
  ),
};

export function SpottyDress({ palette, neckColor }) {
  return (
    <>
      <MirroredPair>
        <Path d={PATHS.arm} fill={palette.color} />
        <Path d={PATHS.sleeve} fill={palette.shadeColor} />
      </MirroredPair>
      <Path d={PATHS.bodice} fill={palette.color} />
      <Path d={PATHS.spots} fill={ACCENT_COLORS.cream} />
      <Path d={NECK_PATH} fill={neckColor} />
      <MirroredPair>
        <Path d={PATHS.collar} fill={ACCENT_COLORS.white} />
      </MirroredPair>
    </>
  );
}
