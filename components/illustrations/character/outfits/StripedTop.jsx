import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  stripes: 'M39 201h122l5 7H34zM28 220h144l2 7H26z',
  neckband: 'M84 179c2 20 30 20 32 0',
};

export function StripedTop({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={PATHS.stripes} fill={ACCENT_COLORS.cream} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Stroke d={PATHS.neckband} color={palette.shadeColor} width={6} />
    </>
  );
}
