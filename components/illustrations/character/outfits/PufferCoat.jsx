import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  body: 'M20 240q-3-13 5-21-1-15 12-21 6-19 43-22h40q37 3 43 22 13 6 12 21 8 8 5 21z',
  quilting: 'M39 199q61 14 122 0M27 219q73 16 146 0',
  collar: 'M78 165q8 3 22 19 14-16 22-19 10 4 8 20-10 13-30 13t-30-13q-2-16 8-20z',
  zip: 'M100 186v54',
  zipPull: 'M100 212v6',
};

export function PufferCoat({ palette, neckColor }) {
  return (
    <>
      <Path d={PATHS.body} fill={palette.color} />
      <Stroke d={PATHS.quilting} color={palette.shadeColor} width={3} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Path d={PATHS.collar} fill={palette.shadeColor} />
      <Stroke d={PATHS.zip} color={ACCENT_COLORS.cream} width={2.5} />
      <Stroke d={PATHS.zipPull} color={ACCENT_COLORS.cream} width={6} />
    </>
  );
}
