import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  hoodBack: 'M58 184c0-15 15-22 42-22s42 7 42 22l-42 14z',
  hoodFront: 'M58 180c8 19 26 24 42 24s34-5 42-24l-20-8c-4 12-12 18-22 18s-18-6-22-18z',
  drawstrings: 'M88 204v22M112 204v18',
};

export function Hoodie({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={PATHS.hoodBack} fill={palette.shadeColor} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Path d={PATHS.hoodFront} fill={palette.shadeColor} />
      <Stroke d={PATHS.drawstrings} color={ACCENT_COLORS.white} width={3.5} />
    </>
  );
}
