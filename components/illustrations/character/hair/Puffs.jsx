import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { Fringe } from '@/components/illustrations/character/hair/Fringe';
import { buildScallopedPath } from '@/components/illustrations/character/pathData';
import { MirroredPair, Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  puff: buildScallopedPath([54, 62], 24, 11),
  fringe: 'M54 112C46 74 68 51 100 51s54 23 46 61h-3c-3-23-18-35-43-35S60 89 57 112z',
  hairTie: 'M59 72q4-8 12-13',
};

export function PuffsBack({ palette }) {
  return (
    <MirroredPair>
      <Path d={PATHS.puff} fill={palette.colour} />
    </MirroredPair>
  );
}

export function PuffsFront({ palette }) {
  return (
    <>
      <Fringe d={PATHS.fringe} colour={palette.colour} />
      <MirroredPair>
        <Stroke d={PATHS.hairTie} colour={ACCENT_COLOURS.coral} width={6} />
      </MirroredPair>
    </>
  );
}
