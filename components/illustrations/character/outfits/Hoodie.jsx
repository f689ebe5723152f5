import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  hoodBack: 'M58 184c0-15 15-22 42-22s42 7 42 22l-42 14z',
  hoodFront: 'M58 180c8 19 26 24 42 24s34-5 42-24l-20-8c-4 12-12 18-22 18s-18-6-22-18z',
  drawstrings: 'M88 204v22M112 204v18',
};

export function Hoodie({ palette, neckColour }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.colour} />
      <Path d={PATHS.hoodBack} fill={palette.shadeColour} />
      <Path d={NECK_PATH} fill={neckColour} />
      <Path d={PATHS.hoodFront} fill={palette.shadeColour} />
      <Stroke d={PATHS.drawstrings} colour={ACCENT_COLOURS.white} width={3.5} />
    </>
  );
}
