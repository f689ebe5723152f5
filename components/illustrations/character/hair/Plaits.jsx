import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: buildEllipsesPath([[100, 102]], 50, 52),
  plait: buildEllipsesPath(
    [
      [56, 135],
      [59, 148],
      [55, 161],
      [59, 174],
      [55, 187],
      [57, 199],
    ],
    9.5,
  ),
  plaitTip: 'M52 210h10l4 14q-9 4-18 0z',
  weave: 'M52 150q4 5 10 5M62 164q-4 5-10 5M52 177q4 5 10 5M61 190q-4 5-9 5',
  hairTie: 'M53 208h8',
  fringe: 'M54 113c-3-39 16-59 46-59s49 20 46 59c-10-20-34-21-46-41-12 20-36 21-46 41z',
  highlight: 'M66 82q8-14 22-18',
};

export function PlaitsBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.color} />;
}

export function PlaitsShoulders({ palette }) {
  return (
    <MirroredPair>
      <Path d={PATHS.plait} fill={palette.color} />
      <Path d={PATHS.plaitTip} fill={palette.color} />
      <Stroke d={PATHS.weave} color={palette.highlightColor} width={1.8} />
      <Stroke d={PATHS.hairTie} color={ACCENT_COLORS.coral} width={6} />
    </MirroredPair>
  );
}

export function PlaitsFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={3} />
    </>
  );
}
