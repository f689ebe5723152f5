import { G, Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  loops: 'M0 0c-10-14-20-15-20 0s10 14 20 0c10-14 20-15 20 0S10 14 0 0z',
  creases: 'M-12 0h24',
  knot: buildEllipsesPath([[0, 0]], 4.5, 5.5),
};

export function Bow({ ornamentTransform }) {
  return (
    <G transform={ornamentTransform}>
      <Path d={PATHS.loops} fill={ACCENT_COLOURS.mint} />
      <Stroke d={PATHS.creases} colour={ACCENT_COLOURS.teal} width={2} />
      <Path d={PATHS.knot} fill={ACCENT_COLOURS.teal} />
    </G>
  );
}
