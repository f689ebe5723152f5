import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  rollNeck: 'M81 171q0-4 4-3 15 4 30 0 4-1 4 3l2 16c-8 11-34 11-42 0z',
  zigzag: 'M34 220l11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9',
  stitches: 'M45 227v3M67 227v3M89 227v3M111 227v3M133 227v3M155 227v3',
};

export function WoollyJumper({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Path d={PATHS.rollNeck} fill={palette.shadeColor} />
      <Stroke d={PATHS.zigzag} color={ACCENT_COLORS.cream} width={4.5} />
      <Stroke d={PATHS.stitches} color={ACCENT_COLORS.gold} width={5} />
    </>
  );
}
