import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  bun: buildEllipsesPath([[100, 38]], 23, 20),
  bunHighlight: 'M87 35q4-9 14-9',
  hairTie: 'M86 51q14-5 28 0',
  fringe: 'M54 112C46 74 68 52 100 52s54 22 46 60h-3c-4-20-28-22-43-35-15 13-39 15-43 35z',
  highlight: 'M66 82q8-13 22-17',
};

export function BunBack({ palette }) {
  return (
    <>
      <Path d={PATHS.bun} fill={palette.color} />
      <Stroke d={PATHS.bunHighlight} color={palette.highlightColor} width={3} />
      <Stroke d={PATHS.hairTie} color={ACCENT_COLORS.coral} width={7} />
    </>
  );
}

export function BunFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={3} />
    </>
  );
}
