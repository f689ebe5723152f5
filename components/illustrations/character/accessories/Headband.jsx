import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';

const PATHS = {
  band: 'M53 110C48 78 68 58 100 58s52 20 47 52c-3-27-20-41-47-41S56 83 53 110z',
  spots: buildEllipsesPath(
    [
      [65, 77],
      [81, 66.5],
      [100, 63.5],
      [119, 66.5],
      [135, 77],
    ],
    2,
  ),
};

export function Headband() {
  return (
    <>
      <Path d={PATHS.band} fill={ACCENT_COLORS.mint} />
      <Path d={PATHS.spots} fill={ACCENT_COLORS.white} />
    </>
  );
}
