import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  hoop: buildEllipsesPath([[53, 135]], 5.5, 6.5),
  bead: buildEllipsesPath([[53, 143]], 4.2),
};

export function Earrings() {
  return (
    <MirroredPair>
      <Stroke d={PATHS.hoop} color={ACCENT_COLORS.amber} width={3.2} />
      <Path d={PATHS.bead} fill={ACCENT_COLORS.teal} />
    </MirroredPair>
  );
}
