import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  stripes: 'M39 201h122l5 7H34zM28 220h144l2 7H26z',
  neckband: 'M84 179c2 20 30 20 32 0',
};

export function StripedTop({ palette, neckColour }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.colour} />
      <Path d={PATHS.stripes} fill={ACCENT_COLOURS.cream} />
      <Path d={NECK_PATH} fill={neckColour} />
      <Stroke d={PATHS.neckband} colour={palette.shadeColour} width={6} />
    </>
  );
}
