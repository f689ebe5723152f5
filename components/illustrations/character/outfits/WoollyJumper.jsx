import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  rollNeck: 'M81 171q0-4 4-3 15 4 30 0 4-1 4 3l2 16c-8 11-34 11-42 0z',
  zigzag: 'M34 220l11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9 11-9 11 9',
  stitches: 'M45 227v3M67 227v3M89 227v3M111 227v3M133 227v3M155 227v3',
};

export function WoollyJumper({ palette, neckColour }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.colour} />
      <Path d={NECK_PATH} fill={neckColour} />
      <Path d={PATHS.rollNeck} fill={palette.shadeColour} />
      <Stroke d={PATHS.zigzag} colour={ACCENT_COLOURS.cream} width={4.5} />
      <Stroke d={PATHS.stitches} colour={ACCENT_COLOURS.gold} width={5} />
    </>
  );
}
