import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  lenses: buildEllipsesPath(
    [
      [81, 119],
      [119, 119],
    ],
    13.5,
    12.5,
  ),
  bridgeAndArms: 'M95 116q5-4 10 0M67 116l-10-3M133 116l10-3',
};

export function Glasses() {
  return (
    <>
      <Path
        d={PATHS.lenses}
        fill={ACCENT_COLORS.white}
        fillOpacity={0.1}
        stroke={ACCENT_COLORS.teal}
        strokeWidth={3}
      />
      <Stroke d={PATHS.bridgeAndArms} color={ACCENT_COLORS.teal} width={3} />
    </>
  );
}
