import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';

const PATHS = {
  leaves: 'M-22 2q8-11 22-2 14-9 22 2-10 8-22-1-12 9-22 1z',
  petals: buildEllipsesPath(
    [
      [0, -8],
      [7.6, -2.5],
      [4.7, 6.5],
      [-4.7, 6.5],
      [-7.6, -2.5],
    ],
    5.6,
  ),
  center: buildEllipsesPath([[0, 0]], 4.5),
};

export function Flower({ ornamentTransform }) {
  return (
    <G transform={ornamentTransform}>
      <Path d={PATHS.leaves} fill={ACCENT_COLORS.teal} />
      <Path d={PATHS.petals} fill={ACCENT_COLORS.white} />
      <Path d={PATHS.center} fill={ACCENT_COLORS.amber} />
    </G>
  );
}
