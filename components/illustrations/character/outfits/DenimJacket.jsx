import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { MirroredPair } from '@/components/illustrations/character/Primitives';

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

export function DenimJacket({ palette, neckColour }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.colour} />
      <Path d={PATHS.shirt} fill={ACCENT_COLOURS.charcoal} />
      <Path d={NECK_PATH} fill={neckColour} />
      <MirroredPair>
        <Path d={PATHS.collar} fill={palette.shadeColour} />
        <Path d={PATHS.pocket} fill={palette.shadeColour} />
        <Path d={PATHS.buttons} fill={ACCENT_COLOURS.gold} />
      </MirroredPair>
    </>
  );
}
