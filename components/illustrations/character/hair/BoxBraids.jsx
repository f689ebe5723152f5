import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: 'M100 49c-36 0-54 23-56 59l-7 82h126l-7-82c-2-36-20-59-56-59z',
  braids:
    'M94 52C60 50 46 76 44 108S38 165 36 198M54 100c-4 34-6 70-7 108M60 120q-2 48-2 96M68 140q2 34 1 66',
  beads: buildEllipsesPath(
    [
      [36, 200],
      [47, 210],
      [58, 218],
      [69, 208],
    ],
    4.6,
  ),
  fringe: 'M53 112c-4-40 17-62 47-60 30-2 51 20 47 60h-3c-5-20-26-24-44-36-18 12-39 16-44 36z',
  crownBraids: 'M95 72C78 82 60 86 54 106M95 62C74 64 60 74 54 90',
};

export function BoxBraidsBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.shadeColor} />;
}

export function BoxBraidsShoulders({ palette }) {
  return (
    <MirroredPair>
      <Stroke d={PATHS.braids} color={palette.color} width={9} />
      <Stroke
        d={PATHS.braids}
        color={palette.highlightColor}
        width={5}
        strokeDasharray="1.6 4.4"
        strokeLinecap="butt"
      />
      <Path d={PATHS.beads} fill={ACCENT_COLORS.cream} />
    </MirroredPair>
  );
}

export function BoxBraidsFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <MirroredPair>
        <Stroke
          d={PATHS.crownBraids}
          color={palette.highlightColor}
          width={5}
          strokeDasharray="1.6 4.4"
          strokeLinecap="butt"
        />
      </MirroredPair>
    </>
  );
}
