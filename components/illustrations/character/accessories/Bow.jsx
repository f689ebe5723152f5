import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  loops: 'M0 0c-10-14-20-15-20 0s10 14 20 0c10-14 20-15 20 0S10 14 0 0z',
  creases: 'M-12 0h24',
  knot: buildEllipsesPath([[0, 0]], 4.5, 5.5),
};

export function Bow({ ornamentTransform }) {
  return (
    <G transform={ornamentTransform}>
      <Path d={PATHS.loops} fill={ACCENT_COLORS.mint} />
      <Stroke d={PATHS.creases} color={ACCENT_COLORS.teal} width={2} />
      <Path d={PATHS.knot} fill={ACCENT_COLORS.teal} />
    </G>
  );
}
