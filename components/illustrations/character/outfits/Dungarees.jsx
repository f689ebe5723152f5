import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';

const PATHS = {
  bib: 'M62 183l13-4 5 31h40l5-31 13 4-4 57H66z',
  pocket: 'M87 220h26v8c0 12-26 12-26 0z',
  buttons: buildEllipsesPath(
    [
      [74, 216],
      [126, 216],
    ],
    3.5,
  ),
};

export function Dungarees({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={ACCENT_COLORS.mint} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Path d={PATHS.bib} fill={palette.color} />
      <Path d={PATHS.pocket} fill={palette.shadeColor} />
      <Path d={PATHS.buttons} fill={ACCENT_COLORS.amber} />
    </>
  );
}
