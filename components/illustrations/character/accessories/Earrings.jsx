import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { MirroredPair, Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  hoop: buildEllipsesPath([[53, 135]], 5.5, 6.5),
  bead: buildEllipsesPath([[53, 143]], 4.2),
};

export function Earrings() {
  return (
    <MirroredPair>
      <Stroke d={PATHS.hoop} colour={ACCENT_COLOURS.amber} width={3.2} />
      <Path d={PATHS.bead} fill={ACCENT_COLOURS.teal} />
    </MirroredPair>
  );
}
