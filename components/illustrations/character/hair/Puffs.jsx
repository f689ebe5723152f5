import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { buildScallopedPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  puff: buildScallopedPath([54, 62], 24, 11),
  fringe: 'M54 112C46 74 68 51 100 51s54 23 46 61h-3c-3-23-18-35-43-35S60 89 57 112z',
  hairTie: 'M59 72q4-8 12-13',
};

export function PuffsBack({ palette }) {
  return (
    <MirroredPair>
      <Path d={PATHS.puff} fill={palette.color} />
    </MirroredPair>
  );
}

export function PuffsFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <MirroredPair>
        <Stroke d={PATHS.hairTie} color={ACCENT_COLORS.coral} width={6} />
      </MirroredPair>
    </>
  );
}
