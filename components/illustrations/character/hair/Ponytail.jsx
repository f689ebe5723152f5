import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  tail: 'M120 56c4-22 40-24 50 6 8 24-2 42 2 62 3 16-4 32-20 40 4-14-4-24-6-40z',
  tailHighlight: 'M150 50c14 12 10 36 9 54',
  hairTie: 'M125 53q10 4 16 13',
  fringe: 'M54 112C46 74 68 51 100 51s54 23 46 61h-3c-6-20-40-16-60-35-12 8-23 18-26 35z',
  highlight: 'M94 65q20 2 34 16',
};

export function PonytailBack({ palette }) {
  return (
    <>
      <Path d={PATHS.tail} fill={palette.color} />
      <Stroke d={PATHS.tailHighlight} color={palette.highlightColor} width={3} />
      <Stroke d={PATHS.hairTie} color={ACCENT_COLORS.coral} width={8} />
    </>
  );
}

export function PonytailFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={3} />
    </>
  );
}
